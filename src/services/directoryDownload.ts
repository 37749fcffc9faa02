import { z } from 'zod';
import type { ApiClient } from '../api/client';
import type { Snapshot } from '../domain/types';

export type DirectoryApi = Pick<
  ApiClient,
  'getDirectoryVersion' | 'getSnapshot'
>;

const versionSchema = z.object({
  version: z.int().positive(),
  publishedAt: z.iso.datetime({ offset: true }),
  placeCount: z.int().positive(),
});

/**
 * Resolves to null when the server has nothing newer than `savedVersion`. Rejects
 * for a malformed envelope; SQL constraints validate the rows during the import.
 */
export async function downloadNewerSnapshot(
  api: DirectoryApi,
  savedVersion?: number,
): Promise<Snapshot | null> {
  if (savedVersion !== undefined) {
    const { version } = versionSchema.parse(await api.getDirectoryVersion());
    if (version <= savedVersion) {
      return null;
    }
  }
  const snapshot = await api.getSnapshot();
  const { version, placeCount } = versionSchema.parse(snapshot.meta);
  if (savedVersion !== undefined && version <= savedVersion) {
    throw new Error(
      `Snapshot version ${version} is not above saved version ${savedVersion}`,
    );
  }
  if (!Array.isArray(snapshot.places) || !Array.isArray(snapshot.iqamahTimes)) {
    throw new Error('Snapshot lacks the places or iqamahTimes array');
  }
  if (snapshot.places.length !== placeCount) {
    throw new Error(
      `Snapshot has ${snapshot.places.length} places, but placeCount is ${placeCount}`,
    );
  }
  return snapshot;
}
