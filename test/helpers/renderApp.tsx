import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { RootStackParamList } from '../../src/navigation/types';
import type { Ports } from '../../src/ports/Ports';
import { createServices } from '../../src/services/createServices';
import { createTestDevice, type DeviceOptions } from './createTestDevice';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Each round renders the results of the previous one, which may start queries. */
const RENDER_ROUND_COUNT = 4;

/**
 * Runs the timers of the next `milliseconds` and renders their results. The
 * default covers the search debounce and a screen transition.
 */
export async function advanceTimers(milliseconds = 1000): Promise<void> {
  for (let round = 0; round < RENDER_ROUND_COUNT; round += 1) {
    await act(() =>
      jest.advanceTimersByTimeAsync(milliseconds / RENDER_ROUND_COUNT),
    );
  }
}

/**
 * Starts the app on `device` as it is, under Jest's fake timers. To restart the
 * app, call `unmount` and launch it on the same device again.
 */
export async function launchApp<Device extends Ports>(device: Device) {
  jest.useFakeTimers();
  const services = createServices(device);
  const navigationRef = createNavigationContainerRef<RootStackParamList>();
  const { unmount } = render(
    <App
      services={services}
      navigationRef={navigationRef}
      initialMetrics={WINDOW_METRICS}
    />,
  );
  await advanceTimers();

  async function navigate<Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ) {
    await act(async () =>
      navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }),
    );
    await advanceTimers();
  }

  return { device, navigate, navigationRef, services, unmount };
}

/** Starts the app on Browse, on a device that has downloaded the directory. */
export async function renderApp(options?: DeviceOptions) {
  // The import yields through timers, which an earlier launch may have faked.
  jest.useRealTimers();
  const device = createTestDevice(options);
  const { directory, preferences } = createServices(device);
  await preferences.completeOnboarding();
  await directory.checkForUpdate();
  return launchApp(device);
}
