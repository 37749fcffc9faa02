import { act, screen } from '@testing-library/react-native';
import { getDistanceMeters } from '../../../src/domain/distance';
import type { Province } from '../../../src/domain/types';
import { en } from '../../../src/i18n/en';
import { buildPlace, buildSnapshot } from '../../factories/directory';
import { layOutMaps } from '../../helpers/map';
import { pressButton } from '../../helpers/pressButton';
import { renderApp } from '../../helpers/renderApp';
import { pickValue, typeInto } from '../../helpers/submissionForm';
import { CEBU_INN, PLACES } from './openMap';

const SPOT = { lat: 10.3012345, lng: 123.9012345 };

async function openPicker(province: Province) {
  const { device, navigate } = await renderApp({
    snapshot: buildSnapshot(PLACES),
  });
  await navigate('SubmissionForm');
  await pickValue('Province', province);
  await pressButton('Place the pin on the map');
  await layOutMaps();
  return device.map;
}

async function placePin() {
  const map = await openPicker('Cebu');
  act(() => map.props?.onCameraChange({ center: SPOT, zoom: 17 }));
  await pressButton('Use this spot');
  await layOutMaps();
  return map;
}

it('starts on the places of the chosen province', async () => {
  const map = await openPicker('Cebu');
  expect(getDistanceMeters(map.props!.camera.center, CEBU_INN)).toBeLessThan(
    500,
  );
});

it('shows the whole directory for a province without places', async () => {
  const map = await openPicker('Abra');
  expect(map.props?.points).toHaveLength(PLACES.length);
});

it('names a listed place that the user presses', async () => {
  await openPicker('Cebu');
  await pressButton(CEBU_INN.name);
  expect(screen.getByText('Already listed: Sugbo Inn')).toBeOnTheScreen();
});

it('asks the user to zoom in before it accepts a pin', async () => {
  await openPicker('Abra');
  expect(
    screen.getByText('Zoom in closer to place the pin exactly.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use this spot' })).toBeDisabled();
});

it('takes the centre of the map, rounded to a metre', async () => {
  const map = await placePin();
  expect(map.props?.selectedPoint).toMatchObject({
    lat: 10.30123,
    lng: 123.90123,
  });
});

it('starts on the pin when it is moved', async () => {
  const map = await placePin();

  await pressButton('Move pin');
  await layOutMaps();

  expect(map.cameraMoves.at(-1)).toEqual({
    center: { lat: 10.30123, lng: 123.90123 },
    zoom: 16,
  });
});

it('removes the pin', async () => {
  await placePin();
  await pressButton('Remove pin');
  expect(
    screen.getByRole('button', { name: 'Place the pin on the map' }),
  ).toBeOnTheScreen();
});

it('places no pin when closed', async () => {
  await openPicker('Cebu');
  await pressButton('Close');
  expect(screen.queryByRole('button', { name: 'Remove pin' })).toBeNull();
});

it('starts on the typed city, however it is spelled', async () => {
  const place = buildPlace({ city: 'Parañaque', lat: 14.48, lng: 121.02 });
  const { device, navigate } = await renderApp({
    snapshot: buildSnapshot([...PLACES, place]),
  });
  await navigate('SubmissionForm');
  await pickValue('Province', 'Metro Manila');
  await typeInto(en.contribute.fields.city, 'paranaque city');

  await pressButton('Place the pin on the map');
  await layOutMaps();

  expect(
    getDistanceMeters(device.map.props!.camera.center, place),
  ).toBeLessThan(500);
});

it('gives the pin no category until one is chosen', async () => {
  const map = await placePin();
  expect(map.props?.selectedPoint).toHaveProperty('category', undefined);
});
