// Defines crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { appStateMonitor } from './src/adapters/appStateMonitor';
import { asyncKeyValueStorage } from './src/adapters/asyncKeyValueStorage';
import { registerBackgroundRefresh } from './src/adapters/backgroundFetch';
import { readBuildConfig } from './src/adapters/buildConfig';
import { createGeolocationPositionProvider } from './src/adapters/geolocationPositionProvider';
import { installGlobalErrorHandler } from './src/adapters/globalErrorHandler';
import { createMapPorts } from './src/adapters/mapbox/createMapPorts';
import { createNetInfoMonitor } from './src/adapters/netInfoMonitor';
import { createNitroSqlDatabase } from './src/adapters/nitroSqlDatabase';
import { notifeeNotificationPermission } from './src/adapters/notifeeNotificationPermission';
import { createNotifeeReminderScheduler } from './src/adapters/notifeeReminderScheduler';
import { systemClock } from './src/adapters/systemClock';
import { systemDeviceInfo } from './src/adapters/systemDeviceInfo';
import { systemHaptics } from './src/adapters/systemHaptics';
import { systemLinkOpener } from './src/adapters/systemLinkOpener';
import { systemTextSharer } from './src/adapters/systemTextSharer';
import { createApiClient } from './src/api/client';
import { App } from './src/App';
import { createServices } from './src/services/createServices';
import { refreshOffline, runBackgroundRefresh } from './src/services/lifecycle';

const { apiBaseUrl, mapboxAccessToken } = readBuildConfig();

const services = createServices({
  ...createMapPorts(mapboxAccessToken),
  api: createApiClient(apiBaseUrl, fetch),
  clock: systemClock,
  database: createNitroSqlDatabase(),
  deviceInfo: systemDeviceInfo,
  foreground: appStateMonitor,
  haptics: systemHaptics,
  linkOpener: systemLinkOpener,
  network: createNetInfoMonitor(),
  notificationPermission: notifeeNotificationPermission,
  positionProvider: createGeolocationPositionProvider(),
  scheduler: createNotifeeReminderScheduler(handleAlertDelivery),
  storage: asyncKeyValueStorage,
  textSharer: systemTextSharer,
});

/** @returns {Promise<void>} */
function handleAlertDelivery() {
  return refreshOffline(services);
}

function Root() {
  return <App services={services} />;
}

installGlobalErrorHandler(services.reportError);
registerBackgroundRefresh(() => runBackgroundRefresh(services));
AppRegistry.registerComponent(appName, () => Root);
