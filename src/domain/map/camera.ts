import { constraints } from '../../api/constraints.gen';
import type { Coordinates } from '../types';
import {
  getBounds,
  getWorldSize,
  projectCoordinates,
  TILE_SIZE,
  toCoordinates,
  unprojectPoint,
  type Bounds,
  type Camera,
  type Point,
  type Size,
  type Viewport,
} from './projection';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 18;
/** Keeps the surroundings in view when the fitted positions are close together. */
const MAX_FIT_ZOOM = 14;
/** Room in points for markers, and above them for the map's controls. */
const FIT_PADDING = { side: 44, top: 124, bottom: 56 };

/** The coordinates that the API accepts. The camera's centre stays inside. */
export const COUNTRY_BOUNDS: Bounds = {
  west: constraints.Longitude.minimum,
  south: constraints.Latitude.minimum,
  east: constraints.Longitude.maximum,
  north: constraints.Latitude.maximum,
};

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function clampCamera({ center, zoom }: Camera): Camera {
  return {
    center: {
      lat: clampValue(center.lat, COUNTRY_BOUNDS.south, COUNTRY_BOUNDS.north),
      lng: clampValue(center.lng, COUNTRY_BOUNDS.west, COUNTRY_BOUNDS.east),
    },
    zoom: clampValue(zoom, MIN_ZOOM, MAX_ZOOM),
  };
}

/** Returns the camera at which `bounds` just fills `size`. */
export function fitBounds(bounds: Bounds, size: Size): Camera {
  const northWest = projectCoordinates({ lat: bounds.north, lng: bounds.west });
  const southEast = projectCoordinates({ lat: bounds.south, lng: bounds.east });
  const worldSize = Math.min(
    size.width / (southEast.x - northWest.x),
    size.height / (southEast.y - northWest.y),
  );
  return {
    center: unprojectPoint({
      x: (northWest.x + southEast.x) / 2,
      y: (northWest.y + southEast.y) / 2,
    }),
    zoom: Math.min(Math.log2(worldSize / TILE_SIZE), MAX_FIT_ZOOM),
  };
}

/** Returns a camera that shows all `positions`, or the country if there is none. */
export function fitPositions(
  positions: readonly Coordinates[],
  { width, height }: Size,
): Camera {
  const bounds = positions.length > 0 ? getBounds(positions) : COUNTRY_BOUNDS;
  // A small view gives up at most half of its height.
  const scale = Math.min(
    height / 2 / (FIT_PADDING.top + FIT_PADDING.bottom),
    1,
  );
  const top = FIT_PADDING.top * scale;
  const bottom = FIT_PADDING.bottom * scale;
  const camera = fitBounds(bounds, {
    width: Math.max(width - 2 * FIT_PADDING.side, 1),
    height: Math.max(height - top - bottom, 1),
  });
  return panCamera(clampCamera(camera), { x: 0, y: (top - bottom) / 2 });
}

/** Moves the map's content by `offset` points, as a drag does. */
export function panCamera(camera: Camera, offset: Point): Camera {
  const center = projectCoordinates(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  return clampCamera({
    center: unprojectPoint({
      x: center.x - offset.x / worldSize,
      y: center.y - offset.y / worldSize,
    }),
    zoom: camera.zoom,
  });
}

/** Zooms by `zoomDelta` levels while the screen point `focus` stays in place. */
export function zoomAroundPoint(
  viewport: Viewport,
  zoomDelta: number,
  focus: Point,
): Camera {
  const zoom = clampValue(viewport.camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  const scale = 2 ** (zoom - viewport.camera.zoom);
  const { width, height } = viewport.size;
  const center = toCoordinates(
    {
      x: focus.x + (width / 2 - focus.x) / scale,
      y: focus.y + (height / 2 - focus.y) / scale,
    },
    viewport,
  );
  return clampCamera({ center, zoom });
}

/** Returns the camera at `progress` (0 to 1) of a move from `start` to `end`. */
export function interpolateCamera(
  start: Camera,
  end: Camera,
  progress: number,
): Camera {
  const zoomDelta = end.zoom - start.zoom;
  // The centre advances with the visible width, so the target stays on screen.
  const centerProgress =
    Math.abs(zoomDelta) < 0.01
      ? progress
      : (1 - 2 ** (-zoomDelta * progress)) / (1 - 2 ** -zoomDelta);
  const from = projectCoordinates(start.center);
  const to = projectCoordinates(end.center);
  return {
    center: unprojectPoint({
      x: from.x + (to.x - from.x) * centerProgress,
      y: from.y + (to.y - from.y) * centerProgress,
    }),
    zoom: start.zoom + zoomDelta * progress,
  };
}
