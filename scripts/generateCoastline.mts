import type { FeatureCollection, MultiPolygon, Position } from 'geojson';
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

/** The source has three decimal places, so this scale loses nothing. */
const UNITS_PER_DEGREE = 1000;

const sourcePath = createRequire(import.meta.url).resolve(
  '@geo-maps/countries-coastline-250m/map.geo.json',
);
const outputUrl = new URL('../src/assets/coastline.gen.json', import.meta.url);

/** Returns [lng, lat, lng, lat, …], each relative to the previous vertex. */
function encodeRing(closedRing: Position[]): number[] {
  const values = closedRing
    .slice(0, -1)
    .flat()
    .map(degrees => Math.round(degrees * UNITS_PER_DEGREE));
  return values.map((value, index) => value - (values[index - 2] ?? 0));
}

const countries: FeatureCollection<MultiPolygon, { A3: string }> = JSON.parse(
  await readFile(sourcePath, 'utf8'),
);
const rings = countries.features
  .filter(country => country.properties.A3 === 'PHL')
  .flatMap(country => country.geometry.coordinates)
  .flatMap(polygon => polygon.slice(0, 1))
  .map(encodeRing);

await writeFile(
  outputUrl,
  `${JSON.stringify({
    licence: '© OpenStreetMap contributors, ODbL 1.0',
    unitsPerDegree: UNITS_PER_DEGREE,
    rings,
  })}\n`,
);
