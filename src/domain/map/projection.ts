import type { Coordinates } from '../types';

/** Width of the world in points at zoom 0. Mapbox uses the same value. */
export const TILE_SIZE = 512;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Camera {
  center: Coordinates;
  zoom: number;
}

export interface Viewport {
  camera: Camera;
  size: Size;
}

/** Projects to Web Mercator, where the world spans 0 to 1 from the north-west. */
export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x - 0.5) * 360,
  };
}

/** Returns the width of the world in points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function toScreenPoint(
  coordinates: Coordinates,
  { camera, size }: Viewport,
): Point {
  const point = projectCoordinates(coordinates);
  const center = projectCoordinates(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (point.x - center.x) * worldSize + size.width / 2,
    y: (point.y - center.y) * worldSize + size.height / 2,
  };
}

export function toCoordinates(
  { x, y }: Point,
  { camera, size }: Viewport,
): Coordinates {
  const center = projectCoordinates(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  return unprojectPoint({
    x: center.x + (x - size.width / 2) / worldSize,
    y: center.y + (y - size.height / 2) / worldSize,
  });
}

export function getVisibleBounds(viewport: Viewport): Bounds {
  const { width, height } = viewport.size;
  const northWest = toCoordinates({ x: 0, y: 0 }, viewport);
  const southEast = toCoordinates({ x: width, y: height }, viewport);
  return {
    west: northWest.lng,
    south: southEast.lat,
    east: southEast.lng,
    north: northWest.lat,
  };
}

/** Returns the smallest bounds that contain a non-empty list of `positions`. */
export function getBounds(positions: readonly Coordinates[]): Bounds {
  const bounds = { west: 180, south: 90, east: -180, north: -90 };
  for (const { lat, lng } of positions) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function isWithinBounds(
  { lat, lng }: Coordinates,
  { west, south, east, north }: Bounds,
): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}
