import { QueryCache, QueryClient } from '@tanstack/react-query';
import type { ErrorReporter } from '../ports/ErrorReporter';

/** Creates the cache for queries on the saved directory, which need no network. */
export function createQueryClient(reportError: ErrorReporter): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: error => reportError(error) }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        // A directory version never changes, and SQLite answers faster than a
        // cache of unused results would be worth.
        staleTime: Infinity,
        gcTime: 0,
        structuralSharing: false,
      },
    },
  });
}
