import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { createServices } from '../../src/services/createServices';
import { buildPlace, buildSnapshot } from '../factories/directory';
import { getRowNames, getRowTexts, typeSearch } from '../helpers/browse';
import { createTestDevice, type TestDevice } from '../helpers/createTestDevice';
import { pressButton } from '../helpers/pressButton';
import { advanceTimers, launchApp, renderApp } from '../helpers/renderApp';

const snapshot = buildSnapshot([buildPlace({ name: 'Beef House' })]);

async function launchWithoutDirectory() {
  const device = createTestDevice({ snapshot });
  await createServices(device).preferences.completeOnboarding();
  device.network.setOnline(false);
  return launchApp(device);
}

async function returnAfterTwoDays(device: TestDevice) {
  device.clock.advance(2 * millisecondsInDay);
  await act(async () => device.foreground.enterForeground());
  await advanceTimers(20_000);
}

test('shows only the download prompt before the first download', async () => {
  await launchWithoutDirectory();

  expect(
    screen.getByText('Connect once to download the directory'),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('switch', { name: 'Near me' }),
  ).not.toBeOnTheScreen();
});

test('downloads by itself when the network returns', async () => {
  const { device } = await launchWithoutDirectory();

  await act(async () => device.network.setOnline(true));
  await advanceTimers();

  expect(getRowNames()).toEqual(['Beef House']);
});

test.each(['failing', 'slow', 'offline'] as const)(
  'keeps the list and names its date when the server is %s',
  async mode => {
    const { device } = await renderApp({ snapshot });
    device.server.mode = mode;

    await returnAfterTwoDays(device);

    expect(
      screen.getByText('Using saved directory (8 Jan 2027)'),
    ).toBeOnTheScreen();
    expect(getRowNames()).toEqual(['Beef House']);
  },
);

test('shows the places of an update', async () => {
  const { device } = await renderApp({ snapshot });
  device.server.snapshot = buildSnapshot([buildPlace({ name: 'Fish Stall' })], {
    version: 2,
  });

  await returnAfterTwoDays(device);

  expect(getRowNames()).toEqual(['Fish Stall']);
});

test('recovers from a failed query with Retry', async () => {
  const { device } = await renderApp({ snapshot });
  const query = jest
    .spyOn(device.database, 'query')
    .mockRejectedValue(new Error('disk I/O error'));
  await typeSearch('beef');
  expect(screen.getByText('Couldn’t load the places')).toBeOnTheScreen();
  query.mockRestore();

  await pressButton('Retry');

  expect(getRowNames()).toEqual(['Beef House']);
});

test('loads the next page at the end of the list', async () => {
  const places = Array.from({ length: 40 }, (_item, index) =>
    buildPlace({ name: `Kitchen ${10 + index}` }),
  );
  await renderApp({ snapshot: buildSnapshot(places) });
  const list = screen.UNSAFE_getByType(FlashList);
  expect(list.props.data).toEqual(places.slice(0, 30));

  fireEvent(list, 'endReached');
  await advanceTimers();

  expect(list.props.data).toEqual(places);
});

it('marks a food row whose source makes no halal claim', async () => {
  await renderApp({
    snapshot: buildSnapshot([
      buildPlace({ name: 'Claimed', badges: ['halal_options'] }),
      buildPlace({ name: 'Unclaimed', badges: ['muslim_owned'] }),
    ]),
  });

  expect(getRowTexts().map(texts => texts.includes('No halal claim'))).toEqual([
    false,
    true,
  ]);
});
