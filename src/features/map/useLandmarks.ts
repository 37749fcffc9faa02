import { useMemo } from 'react';
import type { MapPoint } from '../../domain/map/MapPoint';
import { splitWords } from '../../domain/search/words';
import type { Province } from '../../domain/types';
import { useDirectoryQuery } from '../../hooks/useDirectoryQuery';

const NO_POINTS: MapPoint[] = [];

/** Gives "Parañaque", "paranaque city" and "City of Parañaque" one key. */
function getCityKey(city: string): string {
  return splitWords(city)
    .filter(word => word !== 'city' && word !== 'of')
    .join('');
}

/**
 * Returns the listed places of `province`, or of the country when it has none,
 * and those of them that the pin picker shows first.
 */
export function useLandmarks(province: Province | undefined, city = '') {
  const { data: landmarks = NO_POINTS, isPending } = useDirectoryQuery(
    ['landmarks', province],
    async repository => {
      const points = await repository.findMapPoints({ province });
      return points.length > 0 ? points : repository.findMapPoints({});
    },
  );
  const startPositions = useMemo(() => {
    const cityKey = getCityKey(city);
    const matchingCities = [
      ...new Set(landmarks.map(point => point.city)),
    ].filter(name => cityKey !== '' && getCityKey(name) === cityKey);
    const cityPoints = landmarks.filter(point =>
      matchingCities.includes(point.city),
    );
    return cityPoints.length > 0 ? cityPoints : landmarks;
  }, [landmarks, city]);
  return { landmarks, startPositions, isPending };
}
