import Mapbox from '@rnmapbox/maps';
import type { OfflineRegion } from '../../domain/map/offlineRegions';
import type { OfflinePackManager } from '../../ports/OfflinePackManager';
import { STYLE_URLS } from './styleUrls';

// Progress is polled, because @rnmapbox/maps drops an event that arrives before
// createPack resolves, and sends none for a region that completes at once.
const POLL_INTERVAL_MS = 400;

interface RegionDownload {
  name: string;
  styleURL: string;
  region: OfflineRegion;
  onProgress(progress: number): void;
  signal: AbortSignal;
}

/** Resolves with the region's size in bytes. */
async function downloadRegion({
  name,
  styleURL,
  region: { bounds, minZoom, maxZoom },
  onProgress,
  signal,
}: RegionDownload): Promise<number> {
  let errorMessage: string | undefined;
  try {
    await Mapbox.offlineManager.createPack(
      {
        name,
        styleURL,
        minZoom,
        maxZoom,
        bounds: [
          [bounds.east, bounds.north],
          [bounds.west, bounds.south],
        ],
      },
      () => {},
      (_pack, error) => {
        errorMessage = error.message;
      },
    );
    const pack = await Mapbox.offlineManager.getPack(name);
    while (errorMessage === undefined && !signal.aborted) {
      // Rejects, or requires 0 resources, until Mapbox has listed the region.
      const status = await pack?.status().catch(() => undefined);
      if (status && status.requiredResourceCount > 0) {
        const progress =
          status.completedResourceCount / status.requiredResourceCount;
        onProgress(progress);
        if (progress >= 1) {
          return status.completedResourceSize;
        }
      }
      await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    throw new Error(`Region ${name} stopped: ${errorMessage ?? 'aborted'}`);
  } finally {
    Mapbox.offlineManager.unsubscribe(name);
  }
}

/** A pack is a set of Mapbox regions named "pack/theme/index". */
export function createMapboxPackManager(
  initializeMapbox: () => Promise<void>,
): OfflinePackManager {
  async function deletePack(name: string) {
    await initializeMapbox();
    for (const region of await Mapbox.offlineManager.getPacks()) {
      if (region.name?.startsWith(`${name}/`)) {
        await Mapbox.offlineManager.deletePack(region.name);
      }
    }
  }

  return {
    deletePack,
    async downloadPack({ name, regions, onProgress, signal }) {
      await deletePack(name);
      let byteCount = 0;
      for (const [index, region] of regions.entries()) {
        byteCount += await downloadRegion({
          name: `${name}/light/${index}`,
          styleURL: STYLE_URLS.light,
          region,
          onProgress: progress =>
            onProgress((index + progress) / regions.length),
          signal,
        });
        // The dark style reads the same tiles, so this adds only its style pack.
        await downloadRegion({
          name: `${name}/dark/${index}`,
          styleURL: STYLE_URLS.dark,
          region,
          onProgress: () => {},
          signal,
        });
      }
      return byteCount;
    },
  };
}
