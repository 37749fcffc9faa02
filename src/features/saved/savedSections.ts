import type { Place } from '../../domain/types';
import type { SavedPlace } from '../../services/savedPlacesService';

export interface SavedEntry {
  savedPlace: SavedPlace;
  /** Absent when the directory does not have the place. */
  place?: Place;
}

interface SavedSection {
  province: string;
  data: SavedEntry[];
}

/** Sorts the provinces by name, and the places in each by name. */
export function groupByProvince(entries: SavedEntry[]): SavedSection[] {
  const getListing = ({ place, savedPlace }: SavedEntry) => place ?? savedPlace;
  const sortedEntries = [...entries].sort((a, b) =>
    getListing(a).name.localeCompare(getListing(b).name),
  );
  const provinces = new Set(entries.map(entry => getListing(entry).province));
  return [...provinces]
    .sort((a, b) => a.localeCompare(b))
    .map(province => ({
      province,
      data: sortedEntries.filter(
        entry => getListing(entry).province === province,
      ),
    }));
}
