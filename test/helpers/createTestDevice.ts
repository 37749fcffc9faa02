import { FakeApiServer } from '../../dev/fakes/FakeApiServer';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeForegroundMonitor } from '../../dev/fakes/FakeForegroundMonitor';
import { FakeNetworkMonitor } from '../../dev/fakes/FakeNetworkMonitor';
import { FakeNotificationPermission } from '../../dev/fakes/FakeNotificationPermission';
import { FakeOfflinePackManager } from '../../dev/fakes/FakeOfflinePackManager';
import { FakePositionProvider } from '../../dev/fakes/FakePositionProvider';
import { FakeReminderScheduler } from '../../dev/fakes/FakeReminderScheduler';
import { standInSnapshot } from '../../dev/fakes/standInSnapshot';
import { createApiClient } from '../../src/api/client';
import type { Snapshot } from '../../src/domain/types';
import type { Ports } from '../../src/ports/Ports';
import { BetterSqliteDatabase } from '../fakes/BetterSqliteDatabase';
import { FakeKeyValueStorage } from '../fakes/FakeKeyValueStorage';
import { FakeLinkOpener } from '../fakes/FakeLinkOpener';
import { createFakeMap } from '../fakes/FakeMapView';
import { FakeTextSharer } from '../fakes/FakeTextSharer';
import { parseManilaTime } from './time';

export interface DeviceOptions {
  /** What the fake server publishes. */
  snapshot?: Snapshot;
  /** "YYYY-MM-DD HH:mm" in Asia/Manila. */
  time?: string;
  languageCodes?: string[];
  platform?: 'ios' | 'android';
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** Creates the ports of one phone. Its storage outlives a launch of the app. */
export function createTestDevice({
  snapshot = standInSnapshot,
  time = '2027-01-11 18:42',
  languageCodes = ['en'],
  platform,
}: DeviceOptions = {}) {
  const clock = new FakeClock(parseManilaTime(time));
  const network = new FakeNetworkMonitor();
  const server = new FakeApiServer(snapshot);
  const map = createFakeMap();
  const ports = {
    api: createApiClient('https://api.example.ph', async request => {
      if (!(await network.isOnline())) {
        throw new TypeError('Network request failed');
      }
      return server.fetch(request);
    }),
    clock,
    database: new BetterSqliteDatabase(),
    deviceInfo: { appVersion: '1.0.0', getLanguageCodes: () => languageCodes },
    foreground: new FakeForegroundMonitor(),
    haptics: { playSelection() {} },
    linkOpener: new FakeLinkOpener(),
    MapView: map.MapView,
    network,
    notificationPermission: new FakeNotificationPermission(),
    offlinePackManager: new FakeOfflinePackManager(network),
    positionProvider: new FakePositionProvider(),
    scheduler: new FakeReminderScheduler(clock, platform),
    storage: new FakeKeyValueStorage(),
    textSharer: new FakeTextSharer(),
  } satisfies Ports;
  return { ...ports, map, server };
}
