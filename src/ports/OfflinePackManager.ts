import type { OfflineRegion } from '../domain/map/offlineRegions';

export interface PackDownload {
  name: string;
  regions: OfflineRegion[];
  /** Receives the completed share, from 0 to 1. */
  onProgress(progress: number): void;
  signal: AbortSignal;
}

/** Stores base map tiles on the device, for the light and the dark style. */
export interface OfflinePackManager {
  /**
   * Replaces the pack called `name` and resolves with its size in bytes. Rejects
   * when the download fails or `signal` aborts.
   */
  downloadPack(download: PackDownload): Promise<number>;
  /** Also removes a partial download. An unknown `name` is not an error. */
  deletePack(name: string): Promise<void>;
}
