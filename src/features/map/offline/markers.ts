import { parsePosition } from '../../../domain/map/clustering';
import type { PinPoint } from '../../../domain/map/MapPoint';
import {
  getVisibleBounds,
  toScreenPoint,
  type Point,
  type Viewport,
} from '../../../domain/map/projection';
import type { Coordinates } from '../../../domain/types';
import type { ClusterIndex } from './clusterIndex';

export interface Pin extends Point {
  kind: 'pin';
  point: PinPoint;
}

interface Cluster extends Point {
  kind: 'cluster';
  clusterId: number;
  center: Coordinates;
  pointCount: number;
  /** The count in at most four characters, such as "1.2k". */
  countText: string;
  getExpansionZoom(): number;
  getPointIds(): string[];
}

export type Marker = Pin | Cluster;

export function createPin(point: PinPoint, viewport: Viewport): Pin {
  return { kind: 'pin', point, ...toScreenPoint(point, viewport) };
}

/** Returns the markers in drawing order: north to south, then `selectedPoint`. */
export function findMarkers(
  index: ClusterIndex,
  viewport: Viewport,
  selectedPoint?: PinPoint,
): Marker[] {
  const { west, south, east, north } = getVisibleBounds(viewport);
  const { tree, zoom } = index.getTree(viewport);
  const markers = tree
    .getClusters([west, south, east, north], zoom)
    .map(({ geometry, properties }): Marker => {
      if (!('cluster' in properties)) {
        return createPin(properties, viewport);
      }
      const { cluster_id: clusterId, point_count: pointCount } = properties;
      const center = parsePosition(geometry.coordinates);
      return {
        kind: 'cluster',
        clusterId,
        center,
        pointCount,
        countText: String(properties.point_count_abbreviated),
        getExpansionZoom: () => tree.getClusterExpansionZoom(clusterId),
        getPointIds: () =>
          tree.getLeaves(clusterId, pointCount).map(leaf => leaf.properties.id),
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
