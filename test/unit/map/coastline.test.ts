import fc from 'fast-check';
import type { Camera, Point } from '../../../src/domain/map/projection';
import {
  buildCoastlinePath,
  zoomOutToCoast,
} from '../../../src/features/map/offline/coastline';
import { anyCamera, PROPERTY_OPTIONS, SIZE } from './arbitraries';

function parseRings(path: string): Point[][] {
  return (path.match(/[^MZ]+/g) ?? []).map(ring =>
    ring.split('L').map(vertex => {
      const [x = 0, y = 0] = vertex.split(' ').map(Number);
      return { x, y };
    }),
  );
}

/** Casts a ray to the right and counts its crossings. */
function isInsideRing({ x, y }: Point, ring: Point[]): boolean {
  const crossings = ring.filter((start, index) => {
    const end = ring[(index + 1) % ring.length] ?? start;
    const share = (y - start.y) / (end.y - start.y);
    return start.y > y !== end.y > y && start.x + share * (end.x - start.x) > x;
  });
  return crossings.length % 2 === 1;
}

function isLand(point: Point, camera: Camera, size = SIZE): boolean {
  const rings = parseRings(buildCoastlinePath({ camera, size }));
  return rings.some(ring => isInsideRing(point, ring));
}

const CENTER = { x: SIZE.width / 2, y: SIZE.height / 2 };

describe.each([8, 12, 18])('at zoom %d', zoom => {
  it.each([
    ['Marawi', 8.0034, 124.2839, true],
    ['Bongao', 5.0292, 119.7731, true],
    ['Mactan', 10.3, 123.98, true],
    ['Boracay', 11.985, 121.918, true],
    ['Manila Bay', 14.55, 120.78, false],
    ['Davao Gulf', 6.7, 125.7, false],
  ])('draws land or water at %s', (_name, lat, lng, expected) => {
    expect(isLand(CENTER, { center: { lat, lng }, zoom })).toBe(expected);
  });
});

it('keeps the path short at every zoom', () => {
  fc.assert(
    fc.property(
      anyCamera,
      camera => buildCoastlinePath({ camera, size: SIZE }).length < 100_000,
    ),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['Quiapo', 14.5975, 120.9835],
  ['Marawi', 8.0034, 124.2839],
  ['Malaybalay', 8.1575, 125.1278],
  ['Bontoc', 17.09, 120.977],
  ['the middle of the Sulu Sea', 8.5, 120.5],
])('shows land and water in the mini map of %s', (_name, lat, lng) => {
  const size = { width: 326, height: 168 };
  const camera = zoomOutToCoast({
    camera: { center: { lat, lng }, zoom: 14 },
    size,
  });
  const rings = parseRings(buildCoastlinePath({ camera, size }));
  const samples = Array.from({ length: 32 * 16 }, (_item, index) => ({
    x: 8 + (index % 32) * 10,
    y: 8 + Math.floor(index / 32) * 10,
  }));

  const landCount = samples.filter(sample =>
    rings.some(ring => isInsideRing(sample, ring)),
  ).length;

  expect(landCount).toBeGreaterThan(0);
  expect(landCount).toBeLessThan(samples.length);
});
