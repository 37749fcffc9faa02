import type { Town } from '../domain/map/MapPoint';
import { useDirectoryQuery } from './useDirectoryQuery';

const NO_TOWNS: Town[] = [];

/** Returns the directory's towns, largest first, and none while they load. */
export function useTowns(): Town[] {
  const { data } = useDirectoryQuery(['towns'], repository =>
    repository.getTowns(),
  );
  return data ?? NO_TOWNS;
}
