import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  exceedsTilePackLimit,
  findCoveringTiles,
  planOfflineRegions,
} from '../domain/map/offlineRegions';
import { PROVINCES, type Coordinates, type Province } from '../domain/types';
import type { KeyValueStorage } from '../ports/KeyValueStorage';
import type { OfflinePackManager } from '../ports/OfflinePackManager';
import { createStoredList } from '../storage/storedRecord';

const storedPackSchema = z.object({
  province: z.enum(PROVINCES),
  tiles: z.array(z.number()),
  /** Absent until the download completes. */
  byteCount: z.number().optional(),
});

type StoredPack = z.infer<typeof storedPackSchema>;

export interface OfflinePack extends StoredPack {
  status: 'downloading' | 'complete' | 'failed';
  /** From 0 to 1 while downloading. */
  progress: number;
}

type DownloadOutcome = 'complete' | 'failed' | 'cancelled' | 'limitReached';

interface OfflineMapsService {
  /** False in a build without a map provider. */
  isAvailable: boolean;
  store: StoreApi<{ packs: OfflinePack[] }>;
  /** Reads the stored packs. An interrupted download appears as failed. */
  load(): Promise<void>;
  downloadProvince(province: Province): Promise<DownloadOutcome>;
  /** Also cancels a running download. */
  deleteProvince(province: Province): Promise<void>;
  deleteAll(): Promise<void>;
}

interface Dependencies {
  storage: KeyValueStorage;
  offlinePackManager: OfflinePackManager | undefined;
  findPositions(province: Province): Promise<Coordinates[]>;
}

interface RunningDownload {
  controller: AbortController;
  outcome: Promise<DownloadOutcome>;
  progress: number;
}

export function createOfflineMapsService({
  storage,
  offlinePackManager,
  findPositions,
}: Dependencies): OfflineMapsService {
  const record = createStoredList(storage, 'offlinePacks', storedPackSchema);
  const store = createStore(() => ({ packs: [] as OfflinePack[] }));
  const downloads = new Map<Province, RunningDownload>();

  function publishPacks() {
    const packs = record.store.getState().map((pack): OfflinePack => {
      const download = downloads.get(pack.province);
      if (download) {
        return { ...pack, status: 'downloading', progress: download.progress };
      }
      return pack.byteCount === undefined
        ? { ...pack, status: 'failed', progress: 0 }
        : { ...pack, status: 'complete', progress: 1 };
    });
    store.setState({ packs });
  }
  record.store.subscribe(publishPacks);

  /** Returns false, and stores nothing, when `pack` would exceed the limit. */
  async function savePack(pack: StoredPack): Promise<boolean> {
    const savedPacks = await record.update(packs => {
      const nextPacks = packs
        .filter(({ province }) => province !== pack.province)
        .concat(pack)
        .sort((first, second) => first.province.localeCompare(second.province));
      const tiles = nextPacks.flatMap(nextPack => nextPack.tiles);
      return exceedsTilePackLimit(tiles) ? packs : nextPacks;
    });
    return savedPacks.includes(pack);
  }

  function setProgress(province: Province, progress: number) {
    const download = downloads.get(province);
    if (download) {
      download.progress = progress;
      publishPacks();
    }
  }

  async function runDownload(
    province: Province,
    signal: AbortSignal,
  ): Promise<DownloadOutcome> {
    const tiles = findCoveringTiles(await findPositions(province));
    if (!offlinePackManager || tiles.length === 0) {
      return 'failed';
    }
    // Stored first, so that a partial download can be deleted after a crash.
    if (!(await savePack({ province, tiles }))) {
      return 'limitReached';
    }
    const byteCount = await offlinePackManager.downloadPack({
      name: province,
      regions: planOfflineRegions(tiles),
      onProgress: progress => setProgress(province, progress),
      signal,
    });
    await savePack({ province, tiles, byteCount });
    return 'complete';
  }

  function downloadProvince(province: Province): Promise<DownloadOutcome> {
    const runningDownload = downloads.get(province);
    if (runningDownload) {
      return runningDownload.outcome;
    }
    const controller = new AbortController();
    const outcome = runDownload(province, controller.signal)
      .catch(() => (controller.signal.aborted ? 'cancelled' : 'failed'))
      .finally(() => {
        downloads.delete(province);
        publishPacks();
      });
    downloads.set(province, { controller, outcome, progress: 0 });
    return outcome;
  }

  async function deleteProvince(province: Province) {
    const download = downloads.get(province);
    download?.controller.abort();
    await download?.outcome;
    await offlinePackManager?.deletePack(province);
    await record.update(packs =>
      packs.filter(pack => pack.province !== province),
    );
  }

  return {
    isAvailable: offlinePackManager !== undefined,
    store,
    async load() {
      await record.read();
    },
    downloadProvince,
    deleteProvince,
    async deleteAll() {
      const storedProvinces = (await record.read()).map(pack => pack.province);
      const provinces = new Set([...storedProvinces, ...downloads.keys()]);
      await Promise.all([...provinces].map(deleteProvince));
      await record.clear();
    },
  };
}
