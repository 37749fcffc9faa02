import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../ports/Clock';
import type { KeyValueStorage } from '../ports/KeyValueStorage';
import { createStoredList } from '../storage/storedRecord';

const MAX_SEARCH_COUNT = 10;

const recentSearchSchema = z.object({ text: z.string(), at: z.string() });

type RecentSearch = z.infer<typeof recentSearchSchema>;

interface RecentSearchService {
  /** Newest first. */
  store: StoreApi<RecentSearch[]>;
  load(): Promise<void>;
  addSearch(text: string): Promise<void>;
  removeSearch(text: string): Promise<void>;
  deleteAll(): Promise<void>;
}

interface Dependencies {
  storage: KeyValueStorage;
  clock: Clock;
}

function omitSearch(searches: RecentSearch[], text: string): RecentSearch[] {
  return searches.filter(
    search => search.text.toLowerCase() !== text.toLowerCase(),
  );
}

export function createRecentSearchService({
  storage,
  clock,
}: Dependencies): RecentSearchService {
  const record = createStoredList(
    storage,
    'recentSearches',
    recentSearchSchema,
  );
  return {
    store: record.store,
    async load() {
      await record.read();
    },
    async addSearch(text) {
      const search = { text, at: new Date(clock.now()).toISOString() };
      await record.update(searches =>
        [search, ...omitSearch(searches, text)].slice(0, MAX_SEARCH_COUNT),
      );
    },
    async removeSearch(text) {
      await record.update(searches => omitSearch(searches, text));
    },
    deleteAll: record.clear,
  };
}
