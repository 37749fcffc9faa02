import fc from 'fast-check';
import {
  formatDistance,
  getDistanceMeters,
} from '../../../src/domain/distance';
import { buildPlace, buildSnapshot } from '../../factories/directory';
import { setUpDirectory } from './setUpDirectory';

test.each([
  [0, '0 m'],
  [850, '850 m'],
  [999.4, '999 m'],
  [999.6, '1.0 km'],
  [12_345, '12.3 km'],
])('formats %d m as %s', (meters, expectedText) => {
  expect(formatDistance(meters)).toBe(expectedText);
});

test.each([
  [
    'one degree of latitude',
    { lat: 14, lng: 121 },
    { lat: 15, lng: 121 },
    111_195,
  ],
  [
    'a quarter of the equator',
    { lat: 0, lng: 0 },
    { lat: 0, lng: 90 },
    10_007_557,
  ],
  [
    '60 degrees across the pole',
    { lat: 60, lng: 0 },
    { lat: 60, lng: 180 },
    6_671_705,
  ],
])('measures %s', (_case, from, to, expectedMeters) => {
  expect(getDistanceMeters(from, to)).toBeCloseTo(expectedMeters, 0);
});

test('SQL orders places as the haversine distance does', async () => {
  const points = fc.record({
    lat: fc.integer({ min: 50_000, max: 200_000 }).map(value => value / 10_000),
    lng: fc
      .integer({ min: 1_170_000, max: 1_260_000 })
      .map(value => value / 10_000),
  });
  const places = fc
    .sample(points, { seed: 1, numRuns: 100 })
    .map(point => buildPlace(point));
  const { repository } = await setUpDirectory(buildSnapshot(places));
  for (const origin of fc.sample(points, { seed: 2, numRuns: 20 })) {
    const getDistance = (place: typeof origin) =>
      Math.round(getDistanceMeters(origin, place));
    const nearestPlaces = await repository.findNearest(origin, { limit: 100 });
    expect(nearestPlaces.map(getDistance)).toEqual(
      places.map(getDistance).sort((a, b) => a - b),
    );
  }
});
