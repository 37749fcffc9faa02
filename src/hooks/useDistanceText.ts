import { useStore } from 'zustand';
import { formatDistance, getDistanceMeters } from '../domain/distance';
import type { Coordinates } from '../domain/types';
import { useServices } from './useServices';

/** Returns the distance from the user, such as "850 m", while Near me is on. */
export function useDistanceText(point: Coordinates): string | undefined {
  const origin = useStore(
    useServices().position.store,
    state => state.coordinates,
  );
  return origin ? formatDistance(getDistanceMeters(origin, point)) : undefined;
}
