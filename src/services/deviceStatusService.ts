import { millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '../ports/Clock';
import type { ForegroundMonitor } from '../ports/ForegroundMonitor';
import type { NetworkMonitor } from '../ports/NetworkMonitor';

interface Dependencies {
  clock: Clock;
  foreground: ForegroundMonitor;
  network: NetworkMonitor;
}

/** Publishes the time and the connection state for screens to render. */
export function createDeviceStatusService({
  clock,
  foreground,
  network,
}: Dependencies) {
  const store = createStore(() => ({ now: clock.now(), isOnline: true }));
  const setOnline = (isOnline: boolean) => store.setState({ isOnline });
  const refreshTime = () => store.setState({ now: clock.now() });

  /** Keeps `store` current until the returned function is called. */
  function startUpdates(): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refreshEachMinute() {
      clearTimeout(timer);
      refreshTime();
      const delay = millisecondsInMinute - (clock.now() % millisecondsInMinute);
      timer = setTimeout(refreshEachMinute, delay);
    }

    refreshEachMinute();
    network.isOnline().then(setOnline);
    const unsubscribeNetwork = network.subscribe(setOnline);
    const unsubscribeForeground = foreground.subscribe(refreshEachMinute);
    return () => {
      clearTimeout(timer);
      unsubscribeNetwork();
      unsubscribeForeground();
    };
  }

  return { store, refreshTime, startUpdates };
}
