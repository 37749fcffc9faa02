import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  getVisibleBounds,
  isWithinBounds,
  toScreenPoint,
} from '../../../src/domain/map/projection';
import { buildSnapshot } from '../../factories/directory';
import { MAP_SIZE } from '../../helpers/map';
import { pressButton, pressControl } from '../../helpers/pressButton';
import { advanceTimers } from '../../helpers/renderApp';
import { CEBU_INN, MARAWI_MOSQUE, openMap, QUIAPO_KITCHEN } from './openMap';

it('shows only the pins that match the filters', async () => {
  await openMap();

  await pressControl('radio', 'Mosques');

  expect(
    screen.getByRole('button', { name: MARAWI_MOSQUE.name }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: CEBU_INN.name })).toBeNull();
});

it('fits the camera to the filtered places, also after the user moved it', async () => {
  const { device } = await openMap();
  await pressButton('Zoom in');

  await pressControl('radio', 'Stay');

  const bounds = getVisibleBounds({
    camera: device.map.props!.camera,
    size: MAP_SIZE,
  });
  expect(isWithinBounds(CEBU_INN, bounds)).toBe(true);
  expect(isWithinBounds(MARAWI_MOSQUE, bounds)).toBe(false);
});

it('opens Detail from the mini card of a pin', async () => {
  const { navigationRef } = await openMap();
  await pressButton(QUIAPO_KITCHEN.name);

  fireEvent.press(screen.getByTestId('place-row'));
  await advanceTimers();

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'PlaceDetail',
    params: { placeId: QUIAPO_KITCHEN.id },
  });
});

it('closes the mini card on a press on the background', async () => {
  const { device } = await openMap();
  await pressButton(QUIAPO_KITCHEN.name);

  act(() => device.map.props?.onSelect([]));

  expect(screen.queryByTestId('place-row')).toBeNull();
});

it('closes the mini card when the filters change', async () => {
  await openMap();
  await pressButton(QUIAPO_KITCHEN.name);

  await pressControl('radio', 'Food');

  expect(screen.queryByTestId('place-row')).toBeNull();
});

it('pans a pressed pin out from under its mini card', async () => {
  const { device } = await openMap();

  await pressButton(MARAWI_MOSQUE.name);
  fireEvent(screen.getByTestId('mini-cards'), 'layout', {
    nativeEvent: { layout: { y: 300 } },
  });

  const viewport = { camera: device.map.props!.camera, size: MAP_SIZE };
  expect(toScreenPoint(MARAWI_MOSQUE, viewport).y).toBeCloseTo(272);
});

it('keeps the points and callbacks of the map view while the camera moves', async () => {
  const { device } = await openMap();
  const { points, onSelect, onCameraChange } = device.map.props!;

  await pressButton('Zoom in');

  expect(device.map.props?.points).toBe(points);
  expect(device.map.props?.onSelect).toBe(onSelect);
  expect(device.map.props?.onCameraChange).toBe(onCameraChange);
});

it('does not move the camera for Near me', async () => {
  const { device } = await openMap();
  device.positionProvider.setPosition({ lat: 14.6, lng: 120.98 });
  const earlierMoves = [...device.map.cameraMoves];

  fireEvent.press(screen.getByRole('switch', { name: 'Near me' }));
  await advanceTimers();

  expect(screen.getByRole('switch', { name: 'Near me' })).toBeChecked();
  expect(device.map.cameraMoves).toEqual(earlierMoves);
});

it('keeps the user’s camera when the directory updates', async () => {
  const { device, services } = await openMap();
  await pressButton('Zoom in');
  const earlierMoves = [...device.map.cameraMoves];

  device.server.snapshot = buildSnapshot([CEBU_INN], { version: 2 });
  services.directory.checkForUpdate({ force: true });
  await advanceTimers();

  expect(device.map.props?.points).toHaveLength(1);
  expect(device.map.cameraMoves).toEqual(earlierMoves);
});

it('zooms out to the coast for a single result without tiles', async () => {
  const { device } = await openMap();
  act(() => device.network.setOnline(false));

  await pressControl('radio', 'Mosques');

  expect(device.map.props?.camera.zoom).toBeLessThanOrEqual(11);
});
