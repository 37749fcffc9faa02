import type { Coordinates } from './types';

const EARTH_RADIUS_METERS = 6_371_008.8;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine great-circle distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Formats a distance as "850 m" under 1 km, and as "12.3 km" otherwise. */
export function formatDistance(meters: number): string {
  const wholeMeters = Math.round(meters);
  return wholeMeters < 1000
    ? `${wholeMeters} m`
    : `${(meters / 1000).toFixed(1)} km`;
}

/**
 * Returns the point on the unit sphere. A larger dot product of two such vectors
 * means a shorter distance, so SQL can order by distance without trigonometry.
 */
export function getUnitVector(point: Coordinates): [number, number, number] {
  const lat = convertToRadians(point.lat);
  const lng = convertToRadians(point.lng);
  return [
    Math.cos(lat) * Math.cos(lng),
    Math.cos(lat) * Math.sin(lng),
    Math.sin(lat),
  ];
}
