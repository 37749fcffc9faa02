import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Returns the current timestamp, renewed each minute and on foregrounding. */
export function useNow(): number {
  return useStore(useServices().deviceStatus.store, status => status.now);
}
