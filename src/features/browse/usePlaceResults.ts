import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { getQueryKey, type PlaceQuery } from '../../domain/directory';
import { useServices } from '../../hooks/useServices';

const PAGE_SIZE = 30;

export type PlaceResults = ReturnType<typeof usePlaceResults>;

/** Pages through `query`, nearest first while Near me is on. */
export function usePlaceResults(query: PlaceQuery) {
  const { directory, position } = useServices();
  const meta = useStore(directory.store, state => state.meta);
  const origin =
    useStore(position.store, state => state.coordinates) ?? undefined;
  // The time of "Open now" stays out of the key: each minute refreshes the loaded
  // pages instead of returning the list to its first page.
  const openAt =
    typeof query.hours === 'object' ? query.hours.openAt : undefined;
  const listKey = getQueryKey(query);

  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: [meta, 'placePages', listKey, origin],
      queryFn: ({ pageParam }) =>
        directory.repository.findPlaces(
          { ...query, origin },
          { offset: pageParam, limit: PAGE_SIZE },
        ),
      // Before the directory opens, a page would be read again under its `meta`.
      enabled: meta !== null,
      initialPageParam: 0,
      getNextPageParam: ({ totalCount }, _pages, offset) =>
        offset + PAGE_SIZE < totalCount ? offset + PAGE_SIZE : undefined,
      placeholderData: keepPreviousData,
      // Pages of earlier queries would pile up, and would keep a forgotten position.
      gcTime: 0,
    });

  useEffect(() => {
    if (openAt) {
      refetch({ cancelRefetch: false });
    }
  }, [openAt, refetch]);

  const places = useMemo(
    () => data?.pages.flatMap(page => page.places) ?? [],
    [data],
  );

  return {
    /** Changes whenever the list should return to its top. */
    listKey: `${listKey} ${origin !== undefined}`,
    places,
    /** Undefined until the first page has loaded. */
    totalCount: data?.pages[0]?.totalCount,
    correctedText: data?.pages[0]?.correctedText,
    isError,
    loadNextPage() {
      if (hasNextPage && !isFetching) {
        fetchNextPage();
      }
    },
    retry: refetch,
  };
}
