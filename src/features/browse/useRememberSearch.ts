import { useCallback } from 'react';
import { useServices } from '../../hooks/useServices';

/** Returns a function that adds the current search, if any, to the recent ones. */
export function useRememberSearch(): () => void {
  const { browse, recentSearches, reportError } = useServices();
  return useCallback(() => {
    const { searchText } = browse.store.getState();
    if (searchText !== '') {
      recentSearches.addSearch(searchText).catch(reportError);
    }
  }, [browse, recentSearches, reportError]);
}
