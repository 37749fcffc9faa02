import { AppState } from 'react-native';
import type { ForegroundMonitor } from '../ports/ForegroundMonitor';

export const appStateMonitor: ForegroundMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
