import type { ApiClient } from '../api/client';
import type { Clock } from './Clock';
import type { DeviceInfo } from './DeviceInfo';
import type { ForegroundMonitor } from './ForegroundMonitor';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LinkOpener } from './LinkOpener';
import type { NetworkMonitor } from './NetworkMonitor';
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
  network: NetworkMonitor;
  storage: KeyValueStorage;
  textSharer: TextSharer;
}
