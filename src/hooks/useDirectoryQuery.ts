import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { DirectoryRepository } from '../storage/directory/directoryRepository';
import { useServices } from './useServices';

interface Options {
  enabled?: boolean;
  /** Keeps the last result on screen while a changed key loads. */
  keepsPreviousData?: boolean;
}

/**
 * Runs `query` on the saved directory, again whenever `key` or the directory
 * changes. A slow result for an earlier key never replaces a later one.
 */
export function useDirectoryQuery<Result>(
  key: readonly unknown[],
  query: (repository: DirectoryRepository) => Promise<Result>,
  { enabled = true, keepsPreviousData = false }: Options = {},
) {
  const { directory } = useServices();
  const meta = useStore(directory.store, state => state.meta);
  const { data, isPending, isError, isPlaceholderData, refetch } = useQuery({
    queryKey: [meta, ...key],
    // The wrapper lets a query resolve to undefined, which useQuery rejects.
    queryFn: async () => ({ result: await query(directory.repository) }),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  return { data: data?.result, isPending, isError, isPlaceholderData, refetch };
}
