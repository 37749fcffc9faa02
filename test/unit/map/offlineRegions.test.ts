import fc from 'fast-check';
import {
  exceedsTilePackLimit,
  findCoveringTiles,
  planOfflineRegions,
} from '../../../src/domain/map/offlineRegions';
import { isWithinBounds } from '../../../src/domain/map/projection';
import type { Coordinates } from '../../../src/domain/types';
import { anyPosition, PROPERTY_OPTIONS } from './arbitraries';

const PUERTO_PRINCESA = { lat: 9.74, lng: 118.74 };
const CORON = { lat: 12.0, lng: 120.2 };

function hasStreets(position: Coordinates, places: Coordinates[]): boolean {
  return planOfflineRegions(findCoveringTiles(places)).some(
    region => region.maxZoom === 14 && isWithinBounds(position, region.bounds),
  );
}

function createTileRow(length: number): number[] {
  return Array.from({ length }, (_item, index) => 980 * 2048 + 1000 + index);
}

it('includes the streets around every place', () => {
  fc.assert(
    fc.property(fc.array(anyPosition, { minLength: 1 }), places =>
      places.every(place => hasStreets(place, places)),
    ),
    PROPERTY_OPTIONS,
  );
});

it('leaves out the streets between distant places', () => {
  const midpoint = { lat: 10.9, lng: 119.5 };
  expect(hasStreets(midpoint, [PUERTO_PRINCESA, CORON])).toBe(false);
});

it('adds one overview that contains all places', () => {
  const places = [PUERTO_PRINCESA, CORON];
  const overviews = planOfflineRegions(findCoveringTiles(places)).filter(
    ({ minZoom, bounds }) =>
      minZoom === 0 && places.every(place => isWithinBounds(place, bounds)),
  );
  expect(overviews).toHaveLength(1);
});

it('merges adjacent tiles into one region', () => {
  expect(planOfflineRegions(createTileRow(5))).toHaveLength(2);
});

it('counts overview tile packs towards the limit of 750', () => {
  expect(exceedsTilePackLimit(createTileRow(720))).toBe(false);
  expect(exceedsTilePackLimit(createTileRow(740))).toBe(true);
});

it('counts a shared tile once', () => {
  const tiles = createTileRow(500);
  expect(exceedsTilePackLimit([...tiles, ...tiles])).toBe(false);
});
