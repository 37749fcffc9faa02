import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import type { Place } from '../../../src/domain/types';
import { buildPlace } from '../../factories/directory';
import { pressNearMe } from '../../helpers/browse';
import { pressButton } from '../../helpers/pressButton';
import { advanceTimers } from '../../helpers/renderApp';
import { CEBU_INN, MARAWI_MOSQUE, openMap } from './openMap';

const INN_PIN = { name: 'Sugbo Inn, Place to stay' };

function openOfflineMap(places: Place[]) {
  return openMap({ places, loadOutcome: 'refused' });
}

async function performGesture(testId: string, start: object, end: object) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ]),
  );
  await advanceTimers();
}

function getScaleText(): string {
  return screen.getByLabelText(/^Map scale/).props.children;
}

it('splits a cluster into pins on a press', async () => {
  const neighbour = buildPlace({ lat: 10.32, lng: 123.89 });
  await openOfflineMap([CEBU_INN, neighbour, MARAWI_MOSQUE]);

  await pressButton('Group of 2 places');

  expect(screen.getByRole('button', INN_PIN)).toBeOnTheScreen();
});

it('lists all places at the same spot', async () => {
  const stalls = Array.from({ length: 8 }, () => buildPlace());
  await openOfflineMap(stalls);

  await pressButton('Group of 8 places');

  expect(screen.getByText('8 places at this spot')).toBeOnTheScreen();
  expect(screen.getAllByTestId('place-row')).toHaveLength(8);
});

it('shows the mini card of a pressed pin', async () => {
  await openOfflineMap([CEBU_INN]);

  await pressButton(INN_PIN.name);

  expect(screen.getByText('Cebu City, Cebu')).toBeOnTheScreen();
});

it('zooms with the buttons', async () => {
  await openOfflineMap([CEBU_INN]);
  expect(getScaleText()).toBe('200 m');

  await pressButton('Zoom in');

  expect(getScaleText()).toBe('100 m');
});

it('zooms with a pinch', async () => {
  await openOfflineMap([CEBU_INN]);
  const focus = { focalX: 195, focalY: 260 };

  await performGesture(
    'map-pinch',
    { ...focus, scale: 1 },
    { ...focus, scale: 0.1 },
  );

  expect(getScaleText()).toBe('2 km');
});

it('zooms in on a double tap', async () => {
  await openOfflineMap([CEBU_INN]);

  await performGesture(
    'map-double-tap',
    { x: 195, y: 260 },
    { x: 195, y: 260 },
  );

  expect(getScaleText()).toBe('100 m');
});

it('drops the markers that a drag moves out of view', async () => {
  await openOfflineMap([CEBU_INN]);

  await performGesture('map-pan', { translationX: 0 }, { translationX: 600 });

  expect(screen.queryByRole('button', INN_PIN)).toBeNull();
});

it('closes the mini card on a tap on the background', async () => {
  await openOfflineMap([CEBU_INN]);
  await pressButton(INN_PIN.name);

  await performGesture('map-tap', {}, {});

  expect(screen.queryByTestId('place-row')).toBeNull();
});

it('shows the user’s position while Near me is on', async () => {
  const { device } = await openOfflineMap([CEBU_INN, MARAWI_MOSQUE]);
  device.positionProvider.setPosition({ lat: 9, lng: 124 });

  await pressNearMe();
  expect(screen.getByLabelText('You are here')).toBeOnTheScreen();

  await pressNearMe();
  expect(screen.queryByLabelText('You are here')).toBeNull();
});
