import { createNavigationContainerRef } from '@react-navigation/native';
import { createStore } from 'zustand/vanilla';
import packageJson from '../../package.json';
import { createApiClient, type HttpFetch } from '../../src/api/client';
import { OfflineMapView } from '../../src/features/map/offline/OfflineMapView';
import type { RootStackParamList } from '../../src/navigation/types';
import { createServices } from '../../src/services/createServices';
import { runBackgroundRefresh } from '../../src/services/lifecycle';
import { FakeApiServer } from '../fakes/FakeApiServer';
import { FakeClock } from '../fakes/FakeClock';
import { FakeForegroundMonitor } from '../fakes/FakeForegroundMonitor';
import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';
import { FakeNotificationPermission } from '../fakes/FakeNotificationPermission';
import { FakeOfflinePackManager } from '../fakes/FakeOfflinePackManager';
import { FakeReminderScheduler } from '../fakes/FakeReminderScheduler';
import { standInSnapshot } from '../fakes/standInSnapshot';
import {
  browserStorage,
  createBrowserDatabase,
  createLoggingPorts,
} from './browserPorts';
import { getPreviewPosition } from './previewPosition';
import type { PreviewSettings } from './settings';

export type Preview = ReturnType<typeof createPreview>;

declare global {
  interface Window {
    /** For the preview's controls, the screenshots and the end-to-end tests. */
    preview: Preview;
  }
}

/** Builds the app's services on browser stand-ins that follow `settings`. */
export function createPreview(initialSettings: PreviewSettings) {
  const settings = createStore(() => initialSettings);
  const events = createStore<string[]>(() => []);
  const clock = new FakeClock();
  const network = new FakeNetworkMonitor();
  const fakes = {
    api: new FakeApiServer(standInSnapshot),
    clock,
    foreground: new FakeForegroundMonitor(),
    network,
    notificationPermission: new FakeNotificationPermission(),
    offlinePackManager: new FakeOfflinePackManager(network),
    scheduler: new FakeReminderScheduler(clock),
  };

  function applySettings() {
    const { alerts, api, network: connection, time } = settings.getState();
    fakes.api.mode = api === 'server' ? 'ok' : api;
    fakes.notificationPermission.restrictions =
      alerts === 'allowed' ? [] : [alerts];
    clock.setTime(time ? Date.parse(`${time}+08:00`) : undefined);
    network.setOnline(
      connection === 'browser' ? navigator.onLine : connection === 'online',
    );
  }

  const sendRequest: HttpFetch = async request => {
    if (!(await network.isOnline())) {
      throw new TypeError('Network request failed');
    }
    return settings.getState().api === 'server'
      ? fetch(request)
      : fakes.api.fetch(request);
  };

  applySettings();
  const services = createServices({
    ...fakes,
    ...createLoggingPorts(event =>
      events.setState(previous => [event, ...previous], true),
    ),
    api: createApiClient(`${location.origin}/api`, sendRequest),
    database: createBrowserDatabase(),
    deviceInfo: {
      appVersion: packageJson.version,
      getLanguageCodes: () =>
        navigator.languages.map(tag => new Intl.Locale(tag).language),
    },
    haptics: { playSelection() {} },
    MapView: OfflineMapView,
    offlinePackManager:
      initialSettings.mapPacks === 'available'
        ? fakes.offlinePackManager
        : undefined,
    positionProvider: {
      getPosition: () => getPreviewPosition(settings.getState().position),
    },
    storage: browserStorage,
  });

  settings.subscribe(applySettings);
  clock.subscribe(services.deviceStatus.refreshTime);
  window.addEventListener('online', applySettings);
  window.addEventListener('offline', applySettings);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) {
      fakes.foreground.enterForeground();
    }
  });

  return {
    events,
    fakes,
    navigationRef: createNavigationContainerRef<RootStackParamList>(),
    runBackgroundRefresh: () => runBackgroundRefresh(services),
    services,
    settings,
  };
}
