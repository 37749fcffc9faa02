import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { HoursFilter, PlaceQuery } from '../../domain/directory';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import type { BrowseFilters } from '../../services/browseService';

export function useBrowseFilters(): BrowseFilters {
  return useStore(useServices().browse.store, state => state.filters);
}

/** Returns the search text and filters as a query, without the position. */
export function useBrowseQuery(): PlaceQuery {
  const text = useStore(useServices().browse.store, state => state.searchText);
  const filters = useBrowseFilters();
  const now = useNow();
  const openAt = filters.hours === 'open' ? now : 0;
  return useMemo(() => {
    const hoursFilters: Record<
      BrowseFilters['hours'],
      HoursFilter | undefined
    > = {
      any: undefined,
      open: { openAt },
      unknown: 'unknown',
    };
    return { ...filters, text, hours: hoursFilters[filters.hours] };
  }, [filters, text, openAt]);
}
