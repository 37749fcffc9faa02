import { useMemo } from 'react';
import type { MapPoint } from '../../domain/map/MapPoint';
import type { Province } from '../../domain/types';
import { useDirectoryQuery } from '../../hooks/useDirectoryQuery';

const NO_POINTS: MapPoint[] = [];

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
    const cityName = city.trim().toLowerCase();
    const cityPoints = landmarks.filter(
      point => cityName !== '' && point.city.toLowerCase() === cityName,
    );
    return cityPoints.length > 0 ? cityPoints : landmarks;
  }, [landmarks, city]);
  return { landmarks, startPositions, isPending };
}
