import type { Feature, Point } from 'geojson';
import type { Coordinates } from '../types';
import { MAX_ZOOM } from './camera';
import type { Camera } from './projection';

/** Points closer than this many screen points share a cluster. */
export const CLUSTER_RADIUS = 52;

export function toPointFeature<Properties>(
  { lat, lng }: Coordinates,
  properties: Properties,
): Feature<Point, Properties> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties,
  };
}

/** Converts a GeoJSON position, whose order is longitude, latitude. */
export function parsePosition([lng = 0, lat = 0]: number[]): Coordinates {
  return { lat, lng };
}

/**
 * Returns the camera at which a cluster splits, or undefined when its points
 * are too close together to split at any zoom.
 */
export function getExpansionCamera(
  center: Coordinates,
  expansionZoom: number,
): Camera | undefined {
  if (expansionZoom > MAX_ZOOM) {
    return undefined;
  }
  // The fraction spreads the cluster's markers over most of a phone's width.
  return { center, zoom: Math.min(expansionZoom + 0.75, MAX_ZOOM) };
}
