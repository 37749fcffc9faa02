import type { Coordinates } from '../types';
import {
  getBounds,
  projectCoordinates,
  unprojectPoint,
  type Bounds,
} from './projection';

// Mapbox stores tiles in tile packs. One covers a tile at zoom 0, 6, 11 or 15
// and its descendants up to the next of those levels. A device holds 750.
const MAX_TILE_PACK_COUNT = 750;
const OVERVIEW_ZOOMS = { minZoom: 0, maxZoom: 10 };
const STREET_ZOOMS = { minZoom: 11, maxZoom: 14 };
const TILE_PACK_ROOT_ZOOMS = [0, 6, STREET_ZOOMS.minZoom];

/** About 1 km, so that a place at the edge of a tile keeps its surroundings. */
const MARGIN_DEGREES = 0.01;
/** Keeps a region's edge off the neighbouring tiles, in tile widths. */
const EDGE_INSET = 0.001;
const TILES_PER_AXIS = 2 ** STREET_ZOOMS.minZoom;

/** A tile at zoom 11, about 19 km wide, numbered row by row. */
type TileIndex = number;

export interface OfflineRegion {
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

export function getTileIndex(position: Coordinates): TileIndex {
  const { x, y } = projectCoordinates(position);
  return (
    Math.floor(y * TILES_PER_AXIS) * TILES_PER_AXIS +
    Math.floor(x * TILES_PER_AXIS)
  );
}

function getColumnAndRow(tile: TileIndex) {
  return {
    column: tile % TILES_PER_AXIS,
    row: Math.floor(tile / TILES_PER_AXIS),
  };
}

/** Returns the tiles that hold `positions` and their margin, in ascending order. */
export function findCoveringTiles(
  positions: readonly Coordinates[],
): TileIndex[] {
  const tiles = new Set<TileIndex>();
  for (const { lat, lng } of positions) {
    for (const latOffset of [-MARGIN_DEGREES, MARGIN_DEGREES]) {
      for (const lngOffset of [-MARGIN_DEGREES, MARGIN_DEGREES]) {
        tiles.add(getTileIndex({ lat: lat + latOffset, lng: lng + lngOffset }));
      }
    }
  }
  return [...tiles].sort((first, second) => first - second);
}

function getTileBounds(tiles: TileIndex[]): Bounds {
  const corners = tiles.map(getColumnAndRow).flatMap(({ column, row }) =>
    [EDGE_INSET, 1 - EDGE_INSET].map(offset =>
      unprojectPoint({
        x: (column + offset) / TILES_PER_AXIS,
        y: (row + offset) / TILES_PER_AXIS,
      }),
    ),
  );
  return getBounds(corners);
}

/**
 * Returns one overview region around the ascending `tiles`, and one region with
 * streets for each run of adjacent tiles in a row.
 */
export function planOfflineRegions(tiles: TileIndex[]): OfflineRegion[] {
  const runs: TileIndex[][] = [];
  tiles.forEach((tile, index) => {
    if (tiles[index - 1] !== tile - 1) {
      runs.push([]);
    }
    runs[runs.length - 1]?.push(tile);
  });
  return [
    { bounds: getTileBounds(tiles), ...OVERVIEW_ZOOMS },
    ...runs.map(run => ({ bounds: getTileBounds(run), ...STREET_ZOOMS })),
  ];
}

/** Tiles that several provinces share count once, as they do for Mapbox. */
export function exceedsTilePackLimit(tiles: TileIndex[]): boolean {
  const tilePackKeys = tiles.map(getColumnAndRow).flatMap(({ column, row }) =>
    TILE_PACK_ROOT_ZOOMS.map(zoom => {
      const span = 2 ** (STREET_ZOOMS.minZoom - zoom);
      return `${zoom}/${Math.floor(column / span)}/${Math.floor(row / span)}`;
    }),
  );
  return new Set(tilePackKeys).size > MAX_TILE_PACK_COUNT;
}
