import { getWorldSize, type Camera } from '../../../domain/map/projection';

const EQUATOR_METERS = 40_075_017;
const MAX_BAR_WIDTH = 56;

/** Returns the longest bar of 1, 2 or 5 times a power of ten metres that fits. */
export function getScaleBar({ center, zoom }: Camera) {
  const metersPerPoint =
    (EQUATOR_METERS * Math.cos((center.lat * Math.PI) / 180)) /
    getWorldSize(zoom);
  const maxMeters = metersPerPoint * MAX_BAR_WIDTH;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const factor = [5, 2].find(value => value * magnitude <= maxMeters) ?? 1;
  const meters = factor * magnitude;
  return {
    width: meters / metersPerPoint,
    text: meters < 1000 ? `${meters} m` : `${meters / 1000} km`,
  };
}
