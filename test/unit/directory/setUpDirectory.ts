import { FakeApiServer } from '../../../dev/fakes/FakeApiServer';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeNetworkMonitor } from '../../../dev/fakes/FakeNetworkMonitor';
import { createApiClient } from '../../../src/api/client';
import type { Place, Snapshot } from '../../../src/domain/types';
import { createDirectoryService } from '../../../src/services/directoryService';
import type { DirectoryRepository } from '../../../src/storage/directory/directoryRepository';
import { BetterSqliteDatabase } from '../../fakes/BetterSqliteDatabase';
import { parseManilaTime } from '../../helpers/time';

/** Downloads `snapshot` into real SQLite. `launch` starts another process. */
export async function setUpDirectory(
  snapshot: Snapshot,
  database = new BetterSqliteDatabase(),
) {
  const server = new FakeApiServer(snapshot);
  const clock = new FakeClock(parseManilaTime('2027-01-15 09:00'));
  const network = new FakeNetworkMonitor();
  const api = createApiClient('https://api.test', server.fetch);
  const reportError = jest.fn();
  const launch = () =>
    createDirectoryService({ database, api, clock, network, reportError });
  const directory = launch();
  expect(await directory.checkForUpdate()).toBe('updated');
  const { repository } = directory;
  return { directory, repository, launch, database, server, clock, network };
}

export async function listAllPlaces(
  repository: DirectoryRepository,
  text?: string,
): Promise<Place[]> {
  return (await repository.findPlaces({ text }, { offset: 0, limit: 1000 }))
    .places;
}
