import { millisecondsInDay } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DirectoryMeta } from '../domain/directory';
import type { Snapshot } from '../domain/types';
import type { Clock } from '../ports/Clock';
import type { ErrorReporter } from '../ports/ErrorReporter';
import type { NetworkMonitor } from '../ports/NetworkMonitor';
import type { SqlDatabase, SqlValue } from '../ports/SqlDatabase';
import {
  createDirectoryRepository,
  type DirectoryRepository,
} from '../storage/directory/directoryRepository';
import { migrateSchema } from '../storage/directory/schema';
import {
  ensureSearchIndex,
  readCheckTime,
  readMeta,
  replaceSnapshot,
  writeCheckTime,
} from '../storage/directory/snapshotStorage';
import {
  isCorruptionError,
  isStorageError,
} from '../storage/directory/sqliteErrors';
import { downloadNewerSnapshot, type DirectoryApi } from './directoryDownload';
import { shareRun } from './shareRun';

type UpdateFailure = 'offline' | 'failed' | 'storage_full';
export type UpdateOutcome =
  | 'updated'
  | 'up_to_date'
  | 'not_due'
  | UpdateFailure;

interface DirectoryState {
  /** `empty` precedes the first download, and follows the loss of a corrupt file. */
  status: 'loading' | 'empty' | 'ready';
  meta: DirectoryMeta | null;
  isUpdating: boolean;
  /** Why the latest update check failed. */
  failure: UpdateFailure | null;
}

export interface DirectoryService {
  store: StoreApi<DirectoryState>;
  /** Its calls wait for `open`. */
  repository: DirectoryRepository;
  /** Loads the saved directory once. Never rejects. */
  open(): Promise<void>;
  /** Without `force`, a saved directory is checked once in 24 hours. Never rejects. */
  checkForUpdate(options?: { force?: boolean }): Promise<UpdateOutcome>;
}

interface Dependencies {
  database: SqlDatabase;
  api: DirectoryApi;
  clock: Clock;
  network: NetworkMonitor;
  reportError: ErrorReporter;
}

function getFailure(error: unknown): UpdateFailure {
  return isStorageError(error) ? 'storage_full' : 'failed';
}

export function createDirectoryService({
  database,
  api,
  clock,
  network,
  reportError,
}: Dependencies): DirectoryService {
  const store = createStore<DirectoryState>(() => ({
    status: 'loading',
    meta: null,
    isUpdating: false,
    failure: null,
  }));
  let opening: Promise<void> | undefined;

  async function loadDirectory(): Promise<void> {
    await migrateSchema(database);
    const meta = await readMeta(database);
    if (meta) {
      // The list works without the index, so a failed rebuild is not fatal.
      await ensureSearchIndex(database).catch(reportError);
    }
    store.setState({ status: meta ? 'ready' : 'empty', meta, failure: null });
  }

  const discardFile = shareRun(async () => {
    store.setState({ status: 'empty', meta: null });
    await database.deleteFile();
    await migrateSchema(database);
  });

  function open(): Promise<void> {
    opening ??= loadDirectory()
      .catch(error => {
        if (!isCorruptionError(error)) {
          throw error;
        }
        reportError(error);
        return discardFile();
      })
      .catch(error => {
        reportError(error);
        store.setState({ status: 'empty', failure: getFailure(error) });
        // The next call tries again.
        opening = undefined;
      });
    return opening;
  }

  async function importSnapshot(snapshot: Snapshot): Promise<void> {
    try {
      await replaceSnapshot(database, snapshot, clock.now());
    } catch (error) {
      reportError(error);
      if (!isCorruptionError(error)) {
        throw error;
      }
      await discardFile();
      await replaceSnapshot(database, snapshot, clock.now());
    }
  }

  async function updateDirectory(): Promise<UpdateOutcome> {
    if (!(await network.isOnline())) {
      return 'offline';
    }
    const snapshot = await downloadNewerSnapshot(
      api,
      store.getState().meta?.version,
    );
    if (!snapshot) {
      await writeCheckTime(database, clock.now());
      return 'up_to_date';
    }
    await importSnapshot(snapshot);
    store.setState({ status: 'ready', meta: await readMeta(database) });
    return 'updated';
  }

  const runUpdate = shareRun(async () => {
    store.setState({ isUpdating: true });
    const outcome = await updateDirectory().catch(getFailure);
    const isFailure =
      outcome === 'offline' ||
      outcome === 'failed' ||
      outcome === 'storage_full';
    store.setState({ isUpdating: false, failure: isFailure ? outcome : null });
    return outcome;
  });

  async function isCheckDue(): Promise<boolean> {
    const checkTime = await readCheckTime(database).catch(() => undefined);
    const elapsedMs = clock.now() - (checkTime ?? -Infinity);
    // A negative value means that the clock was set back since the last check.
    return elapsedMs < 0 || elapsedMs > millisecondsInDay;
  }

  async function query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]> {
    await open();
    try {
      return await database.query<Row>(sql, params);
    } catch (error) {
      if (isCorruptionError(error) && store.getState().status === 'ready') {
        reportError(error);
        discardFile().then(runUpdate, reportError);
      }
      throw error;
    }
  }

  return {
    store,
    repository: createDirectoryRepository({ query }),
    open,
    async checkForUpdate({ force = false } = {}) {
      await open();
      if (!opening) {
        // The file could not be opened, so there is nowhere to download to.
        return store.getState().failure ?? 'failed';
      }
      const isEmpty = store.getState().status === 'empty';
      return force || isEmpty || (await isCheckDue()) ? runUpdate() : 'not_due';
    },
  };
}
