import { useStore } from 'zustand';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useServices } from '../../hooks/useServices';

/** False where the map needs their room. The filter sheet then has the categories. */
export function useHasCategoryTiles(): boolean {
  const view = useStore(useServices().browse.store, state => state.view);
  return !useIsShortWindow() || view === 'list';
}
