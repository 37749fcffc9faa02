import Supercluster from 'supercluster';
import { MAX_ZOOM, MIN_ZOOM } from '../../../domain/map/camera';
import {
  CLUSTER_RADIUS,
  parsePosition,
  toPointFeature,
} from '../../../domain/map/clustering';
import type { MapPoint } from '../../../domain/map/MapPoint';
import {
  getVisibleBounds,
  TILE_SIZE,
  toScreenPoint,
  type Point,
  type Viewport,
} from '../../../domain/map/projection';
import type { Coordinates } from '../../../domain/types';

/** Splits clusters this early, where their markers just stop overlapping. */
const ZOOM_BIAS = 0.25;

interface Pin extends Point {
  kind: 'pin';
  point: MapPoint;
}

interface Cluster extends Point {
  kind: 'cluster';
  clusterId: number;
  center: Coordinates;
  pointCount: number;
  /** The count in at most four characters, such as "1.2k". */
  countText: string;
}

export type Marker = Pin | Cluster;

export type ClusterIndex = Supercluster<MapPoint, {}>;

export function createClusterIndex(points: MapPoint[]): ClusterIndex {
  return new Supercluster<MapPoint, {}>({
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
  }).load(points.map(point => toPointFeature(point, point)));
}

export function createPin(point: MapPoint, viewport: Viewport): Pin {
  return { kind: 'pin', point, ...toScreenPoint(point, viewport) };
}

/** Returns the markers in `viewport` in drawing order: north to south, then `selectedPoint`. */
export function findMarkers(
  index: ClusterIndex,
  viewport: Viewport,
  selectedPoint?: MapPoint,
): Marker[] {
  const { west, south, east, north } = getVisibleBounds(viewport);
  const markers = index
    .getClusters([west, south, east, north], viewport.camera.zoom + ZOOM_BIAS)
    .map(({ geometry, properties }): Marker => {
      if (!('cluster' in properties)) {
        return createPin(properties, viewport);
      }
      const center = parsePosition(geometry.coordinates);
      return {
        kind: 'cluster',
        clusterId: properties.cluster_id,
        center,
        pointCount: properties.point_count,
        countText: String(properties.point_count_abbreviated),
        ...toScreenPoint(center, viewport),
      };
    })
    .filter(
      marker =>
        marker.kind === 'cluster' || marker.point.id !== selectedPoint?.id,
    )
    .sort((first, second) => first.y - second.y);
  return selectedPoint
    ? [...markers, createPin(selectedPoint, viewport)]
    : markers;
}
