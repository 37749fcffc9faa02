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

export interface Pin extends Point {
  kind: 'pin';
  point: MapPoint;
}

export interface Cluster extends Point {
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

/** Returns the markers in `viewport` from north to south, the drawing order. */
export function findMarkers(index: ClusterIndex, viewport: Viewport): Marker[] {
  const { west, south, east, north } = getVisibleBounds(viewport);
  return index
    .getClusters([west, south, east, north], viewport.camera.zoom)
    .map(({ geometry, properties }): Marker => {
      const center = parsePosition(geometry.coordinates);
      const screenPoint = toScreenPoint(center, viewport);
      return 'cluster' in properties
        ? {
            kind: 'cluster',
            clusterId: properties.cluster_id,
            center,
            pointCount: properties.point_count,
            countText: String(properties.point_count_abbreviated),
            ...screenPoint,
          }
        : { kind: 'pin', point: properties, ...screenPoint };
    })
    .sort((first, second) => first.y - second.y);
}
