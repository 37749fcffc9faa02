import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../ports/NetworkMonitor';

// An unknown state counts as online, so that a request is still attempted.
const isConnected = (state: NetInfoState) => state.isConnected !== false;

/** Call once: configuring NetInfo again removes its listeners. */
export function createNetInfoMonitor(): NetworkMonitor {
  // The reachability probe would contact a Google host every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // NetInfo.fetch returns a cached state, which goes stale in the background.
    isOnline: async () => isConnected(await NetInfo.refresh()),

    subscribe(listener) {
      let wasOnline: boolean | undefined;
      // NetInfo also emits for a refresh or a change of signal strength.
      return NetInfo.addEventListener(state => {
        const isOnline = isConnected(state);
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
