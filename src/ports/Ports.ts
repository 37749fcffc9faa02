import type { ApiClient } from '../api/client';
import type { Clock } from './Clock';
import type { DeviceInfo } from './DeviceInfo';
import type { ForegroundMonitor } from './ForegroundMonitor';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LinkOpener } from './LinkOpener';
import type { MapView } from './MapView';
import type { NetworkMonitor } from './NetworkMonitor';
import type { NotificationPermission } from './NotificationPermission';
import type { OfflinePackManager } from './OfflinePackManager';
import type { PositionProvider } from './PositionProvider';
import type { ReminderScheduler } from './ReminderScheduler';
import type { SqlDatabase } from './SqlDatabase';
import type { TextSharer } from './TextSharer';

/** Everything that the app needs from outside. An entry point hands it in. */
export interface Ports {
  api: ApiClient;
  clock: Clock;
  database: SqlDatabase;
  deviceInfo: DeviceInfo;
  foreground: ForegroundMonitor;
  haptics: Haptics;
  linkOpener: LinkOpener;
  MapView: MapView;
  network: NetworkMonitor;
  notificationPermission: NotificationPermission;
  /** Undefined in a build without a Mapbox token. */
  offlinePackManager: OfflinePackManager | undefined;
  positionProvider: PositionProvider;
  scheduler: ReminderScheduler;
  storage: KeyValueStorage;
  textSharer: TextSharer;
}
