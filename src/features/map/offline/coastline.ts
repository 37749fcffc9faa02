import coastline from '../../../assets/coastline.gen.json';
import { MIN_ZOOM } from '../../../domain/map/camera';
import {
  getBounds,
  getVisibleBounds,
  getWorldSize,
  projectCoordinates,
  type Bounds,
  type Camera,
  type Point,
  type Viewport,
} from '../../../domain/map/projection';
import type { Coordinates } from '../../../domain/types';

/** Vertices closer than this many points to the previous one are not drawn. */
const TOLERANCE = 1.2;
/** The coastline is accurate to 250 m, and looks angular beyond this zoom. */
const MAX_COAST_ZOOM = 11;

interface Island {
  bounds: Bounds;
  /** In Web Mercator. */
  vertices: Point[];
}

function decodeIsland(deltas: number[]): Island {
  const positions: Coordinates[] = [];
  let lng = 0;
  let lat = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    lng += (deltas[index] ?? 0) / coastline.unitsPerDegree;
    lat += (deltas[index + 1] ?? 0) / coastline.unitsPerDegree;
    positions.push({ lat, lng });
  }
  return {
    bounds: getBounds(positions),
    vertices: positions.map(projectCoordinates),
  };
}

let decodedIslands: Island[] | undefined;

/** Decodes on first use, which keeps the work out of the app's launch. */
function findVisibleIslands(viewport: Viewport): Island[] {
  decodedIslands ??= coastline.rings.map(decodeIsland);
  const { west, south, east, north } = getVisibleBounds(viewport);
  return decodedIslands.filter(
    ({ bounds }) =>
      bounds.west <= east &&
      bounds.east >= west &&
      bounds.south <= north &&
      bounds.north >= south,
  );
}

/** Returns the visible rectangle in Web Mercator. */
function getVisibleRectangle({ camera, size }: Viewport) {
  const worldSize = getWorldSize(camera.zoom);
  const center = projectCoordinates(camera.center);
  const left = center.x - size.width / 2 / worldSize;
  const top = center.y - size.height / 2 / worldSize;
  return { left, top, right: 2 * center.x - left, bottom: 2 * center.y - top };
}

/**
 * Returns the SVG path of the land in `viewport`, in screen points. Its length
 * depends on the viewport's size and not on the zoom.
 */
export function buildCoastlinePath(viewport: Viewport): string {
  const { left, top, right, bottom } = getVisibleRectangle(viewport);
  const worldSize = getWorldSize(viewport.camera.zoom);
  const tolerance = TOLERANCE / worldSize;

  const isOutsideOneEdge = (first: Point, second: Point, third: Point) =>
    (first.x < left && second.x < left && third.x < left) ||
    (first.x > right && second.x > right && third.x > right) ||
    (first.y < top && second.y < top && third.y < top) ||
    (first.y > bottom && second.y > bottom && third.y > bottom);

  const formatVertex = ({ x, y }: Point) =>
    `${Math.round((x - left) * worldSize * 10) / 10} ${
      Math.round((y - top) * worldSize * 10) / 10
    }`;

  function buildIslandPath({ vertices }: Island): string {
    let previous: Point | undefined;
    const drawnVertices = vertices.filter((vertex, index) => {
      const next = vertices[index + 1] ?? vertices[0] ?? vertex;
      const isRedundant =
        previous !== undefined &&
        (Math.abs(vertex.x - previous.x) + Math.abs(vertex.y - previous.y) <
          tolerance ||
          isOutsideOneEdge(previous, vertex, next));
      previous = isRedundant ? previous : vertex;
      return !isRedundant;
    });
    return drawnVertices.length < 3
      ? ''
      : `M${drawnVertices.map(formatVertex).join('L')}Z`;
  }

  return findVisibleIslands(viewport).map(buildIslandPath).join('');
}

/** Zooms out from the viewport's camera until a stretch of coast is in view. */
export function zoomOutToCoast({ camera, size }: Viewport): Camera {
  const minVertexCount = 12;
  // Coast at the very edge of the view would be easy to miss.
  const innerSize = { width: size.width * 0.7, height: size.height * 0.7 };
  let zoom = Math.min(camera.zoom, MAX_COAST_ZOOM);
  for (; zoom > MIN_ZOOM; zoom -= 0.5) {
    const viewport = { camera: { ...camera, zoom }, size: innerSize };
    const { left, top, right, bottom } = getVisibleRectangle(viewport);
    const visibleVertices = findVisibleIslands(viewport).flatMap(island =>
      island.vertices.filter(
        ({ x, y }) => x > left && x < right && y > top && y < bottom,
      ),
    );
    if (visibleVertices.length >= minVertexCount) {
      break;
    }
  }
  return { ...camera, zoom };
}
