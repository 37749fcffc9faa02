import Supercluster from 'supercluster';
import { MAX_ZOOM, MIN_ZOOM } from '../../../domain/map/camera';
import { CLUSTER_RADIUS, toPointFeature } from '../../../domain/map/clustering';
import type { MapPoint } from '../../../domain/map/MapPoint';
import {
  getVisibleBounds,
  isWithinBounds,
  TILE_SIZE,
  type Bounds,
  type Viewport,
} from '../../../domain/map/projection';

/** Splits clusters this early, where their markers just stop overlapping. */
const ZOOM_BIAS = 0.25;
/** Clustering more points than this at every zoom blocks the UI noticeably. */
const MAX_FULLY_INDEXED_COUNT = 2000;
const OVERVIEW_MAX_ZOOM = 10;

type ClusterTree = Supercluster<MapPoint, {}>;

export interface ClusterIndex {
  /** Returns a tree that covers `viewport`, and the zoom at which to query it. */
  getTree(viewport: Viewport): { tree: ClusterTree; zoom: number };
}

function loadTree(points: MapPoint[], minZoom: number, maxZoom: number) {
  return new Supercluster<MapPoint, {}>({
    minZoom,
    maxZoom,
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    nodeSize: 16,
  }).load(points.map(point => toPointFeature(point, point)));
}

function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    isWithinBounds({ lat: inner.north, lng: inner.west }, outer) &&
    isWithinBounds({ lat: inner.south, lng: inner.east }, outer)
  );
}

/**
 * Clusters `points` once. The street zooms take nine tenths of that time, so for
 * a large set they are clustered on demand, for the area around the view only.
 */
export function createClusterIndex(points: MapPoint[]): ClusterIndex {
  const isLarge = points.length > MAX_FULLY_INDEXED_COUNT;
  const overviewMaxZoom = isLarge ? OVERVIEW_MAX_ZOOM : MAX_ZOOM;
  const overviewTree = loadTree(points, MIN_ZOOM, overviewMaxZoom);
  let area: { bounds: Bounds; tree: ClusterTree } | undefined;

  function getAreaTree(viewport: Viewport): ClusterTree {
    if (!area || !containsBounds(area.bounds, getVisibleBounds(viewport))) {
      const camera = { ...viewport.camera, zoom: OVERVIEW_MAX_ZOOM };
      const bounds = getVisibleBounds({ ...viewport, camera });
      const areaPoints = points.filter(point => isWithinBounds(point, bounds));
      area = {
        bounds,
        tree: loadTree(areaPoints, OVERVIEW_MAX_ZOOM + 1, MAX_ZOOM),
      };
    }
    return area.tree;
  }

  return {
    getTree(viewport) {
      const zoom = Math.floor(viewport.camera.zoom + ZOOM_BIAS);
      const tree =
        zoom > overviewMaxZoom ? getAreaTree(viewport) : overviewTree;
      return { tree, zoom };
    },
  };
}
