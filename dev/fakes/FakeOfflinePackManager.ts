import type { OfflineRegion } from '../../src/domain/map/offlineRegions';
import type { NetworkMonitor } from '../../src/ports/NetworkMonitor';
import type {
  OfflinePackManager,
  PackDownload,
} from '../../src/ports/OfflinePackManager';

const STEP_COUNT = 10;
const STEP_DURATION_MS = 300;
const BYTES_PER_REGION = 4_200_000;

/** Downloads no tiles. A pack takes three seconds, and fails when offline. */
export class FakeOfflinePackManager implements OfflinePackManager {
  readonly packs = new Map<string, OfflineRegion[]>();

  constructor(private readonly network: NetworkMonitor) {}

  async downloadPack({
    name,
    regions,
    onProgress,
    signal,
  }: PackDownload): Promise<number> {
    this.packs.set(name, regions);
    for (let step = 1; step <= STEP_COUNT; step += 1) {
      await new Promise<void>(resolve => {
        setTimeout(resolve, STEP_DURATION_MS);
        signal.addEventListener('abort', () => resolve());
      });
      if (signal.aborted || !(await this.network.isOnline())) {
        throw new Error(`Download of pack ${name} stopped at step ${step}`);
      }
      onProgress(step / STEP_COUNT);
    }
    return regions.length * BYTES_PER_REGION;
  }

  async deletePack(name: string): Promise<void> {
    this.packs.delete(name);
  }
}
