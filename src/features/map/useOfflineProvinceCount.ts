import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';

/** Returns the number of provinces whose map is completely downloaded. */
export function useOfflineProvinceCount(): number {
  return useStore(
    useServices().offlineMaps.store,
    ({ packs }) => packs.filter(pack => pack.status === 'complete').length,
  );
}
