import { z } from 'zod';
import { CATEGORIES } from '../domain/types';
import type { KeyValueStorage } from '../ports/KeyValueStorage';
import type { DirectoryRepository } from '../storage/directory/directoryRepository';
import { createStoredList } from '../storage/storedRecord';

// Holds enough to list a place after it has left the directory.
const savedPlaceSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: z.enum(CATEGORIES),
  city: z.string(),
  province: z.string(),
});

export type SavedPlace = z.infer<typeof savedPlaceSchema>;

function removeDuplicates(savedPlaces: SavedPlace[]): SavedPlace[] {
  return [...new Map(savedPlaces.map(place => [place.id, place])).values()];
}

interface Dependencies {
  storage: KeyValueStorage;
  repository: Pick<DirectoryRepository, 'getPlace'>;
}

export function createSavedPlacesService({
  storage,
  repository,
}: Dependencies) {
  const record = createStoredList(storage, 'savedPlaces', savedPlaceSchema);

  return {
    store: record.store,
    load: record.read,

    async savePlace(place: SavedPlace): Promise<void> {
      await record.update(savedPlaces =>
        removeDuplicates([...savedPlaces, savedPlaceSchema.parse(place)]),
      );
    },

    async removePlace(placeId: string): Promise<void> {
      await record.update(savedPlaces =>
        savedPlaces.filter(({ id }) => id !== placeId),
      );
    },

    /** Follows merged ids and refreshes stored names. Keeps places that are gone. */
    async syncWithDirectory(): Promise<void> {
      const currentPlaces = new Map<string, SavedPlace>();
      for (const { id } of await record.read()) {
        const place = await repository.getPlace(id);
        if (place) {
          currentPlaces.set(id, savedPlaceSchema.parse(place));
        }
      }
      await record.update(savedPlaces =>
        currentPlaces.size === 0
          ? savedPlaces
          : removeDuplicates(
              savedPlaces.map(place => currentPlaces.get(place.id) ?? place),
            ),
      );
    },

    deleteAll: record.clear,
  };
}
