import { act, screen, within } from '@testing-library/react-native';
import { layOutMaps } from '../../helpers/map';
import { pressButton } from '../../helpers/pressButton';
import { advanceTimers } from '../../helpers/renderApp';
import { CEBU_INN, openMap } from './openMap';

type App = Awaited<ReturnType<typeof openMap>>;

const NOTICE = 'Map tiles unavailable offline';

async function setOnline({ device }: App, isOnline: boolean) {
  act(() => device.network.setOnline(isOnline));
  await advanceTimers();
}

async function moveToCebu({ device }: App) {
  act(() => device.map.props?.onCameraChange({ center: CEBU_INN, zoom: 13 }));
  await advanceTimers();
}

async function failTiles({ device }: App) {
  act(() => device.map.props?.onLoadFailure?.('tiles'));
  await advanceTimers();
}

function expectProviderMap() {
  expect(screen.getByTestId('fake-map')).toBeOnTheScreen();
  expect(screen.queryByText(NOTICE)).toBeNull();
}

function expectOfflineMap() {
  expect(screen.queryByTestId('fake-map')).toBeNull();
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Sugbo Inn, Place to stay' }),
  ).toBeOnTheScreen();
}

it('keeps the provider’s map once it has loaded', async () => {
  await openMap();
  await advanceTimers(30_000);
  expectProviderMap();
});

it('draws the pins without tiles when the provider refuses', async () => {
  await openMap({ loadOutcome: 'refused' });
  expectOfflineMap();
});

it('draws the pins without tiles when the style does not load in 10 s', async () => {
  await openMap({ loadOutcome: 'pending' });
  await advanceTimers(8000);
  expect(screen.getByLabelText('Loading the map')).toBeOnTheScreen();

  await advanceTimers(2000);

  expectOfflineMap();
});

it('waits only 3 s while offline', async () => {
  const app = await openMap({ loadOutcome: 'pending' });
  await setOnline(app, false);
  await advanceTimers(3000);
  expectOfflineMap();
});

it('tries the provider again when the network returns', async () => {
  const app = await openMap({ loadOutcome: 'refused' });
  await setOnline(app, false);

  app.device.map.loadOutcome = 'loaded';
  await setOnline(app, true);

  expectProviderMap();
});

it('tries the provider again on request', async () => {
  const { device } = await openMap({ loadOutcome: 'refused' });

  device.map.loadOutcome = 'loaded';
  await pressButton('Load the map again');

  expectProviderMap();
});

it('keeps the camera when tiles fail', async () => {
  const app = await openMap();
  await moveToCebu(app);

  await failTiles(app);

  expectOfflineMap();
  expect(screen.getByLabelText('Map scale: 500 m')).toBeOnTheScreen();
});

it('keeps the provider’s map over a downloaded area while offline', async () => {
  const app = await openMap();
  app.services.offlineMaps.downloadProvince('Cebu');
  await advanceTimers(4000);
  await moveToCebu(app);

  await setOnline(app, false);
  await failTiles(app);

  expectProviderMap();
});

it('returns to the provider’s map when the camera enters a downloaded area', async () => {
  const app = await openMap({ places: [CEBU_INN] });
  app.services.offlineMaps.downloadProvince('Cebu');
  await advanceTimers(4000);
  await setOnline(app, false);
  act(() =>
    app.device.map.props?.onCameraChange({
      center: { lat: 11, lng: 124 },
      zoom: 7,
    }),
  );
  await failTiles(app);
  expectOfflineMap();

  await moveToCebu(app);

  expectProviderMap();
});

it('names the town in a mini map without tiles', async () => {
  const { navigate } = await openMap({ loadOutcome: 'refused' });

  await navigate('PlaceDetail', { placeId: CEBU_INN.id });
  await layOutMaps();

  const miniMap = within(screen.getByTestId('map-frame'));
  expect(
    miniMap.getByText('Cebu City', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
