import {
  buildIqamahTime,
  buildMosque,
  buildPlace,
  buildSnapshot,
} from '../../factories/directory';
import { setUpDirectory } from './setUpDirectory';

const FIRST_PAGE = { offset: 0, limit: 30 };
const grill = buildPlace({
  name: 'Zamboanga Grill',
  lat: 14.6,
  badges: ['all_halal', 'muslim_owned'],
  phone: '+639175550100',
});
const cafe = buildPlace({
  name: 'Ábaca Cafe',
  city: 'Pasay',
  lat: 14.54,
  badges: ['halal_options'],
});
const mosque = buildMosque({
  name: 'masjid Cebu',
  city: 'Cebu City',
  province: 'Cebu',
  lat: 10.3,
  lng: 123.9,
});
const isha = buildIqamahTime({
  placeId: mosque.id,
  prayer: 'isha',
  time: '19:30',
});
const maghrib = buildIqamahTime({
  placeId: mosque.id,
  prayer: 'maghrib',
  offsetMinutes: 0,
});

async function createRepository() {
  const snapshot = buildSnapshot([grill, cafe, mosque], {
    iqamahTimes: [isha, maghrib],
    placeRedirects: {
      oldest: 'older',
      older: mosque.id,
      left: 'right',
      right: 'left',
    },
  });
  return (await setUpDirectory(snapshot)).repository;
}

test('returns a place as it was published', async () => {
  const repository = await createRepository();
  expect(await repository.getPlace(grill.id)).toStrictEqual(grill);
});

test('returns places in the order of the ids, without unknown ones', async () => {
  const repository = await createRepository();
  expect(await repository.getPlaces([mosque.id, 'unknown', cafe.id])).toEqual([
    mosque,
    cafe,
  ]);
});

test('returns iqamah times as they were published', async () => {
  const repository = await createRepository();
  expect(await repository.getIqamahTimes([mosque.id])).toEqual([isha, maghrib]);
});

test.each([
  ['a listed id', cafe.id, cafe.id],
  ['a chain of redirects', 'oldest', mosque.id],
  ['a redirect cycle', 'left', 'left'],
  ['a removed id', 'unknown', 'unknown'],
])('resolves %s', async (_case, id, expectedId) => {
  const repository = await createRepository();
  expect(await repository.resolvePlaceId(id)).toBe(expectedId);
});

test('lists by name, ignoring case and accents', async () => {
  const repository = await createRepository();
  expect(await repository.findPlaces({}, FIRST_PAGE)).toEqual({
    places: [cafe, mosque, grill],
    totalCount: 3,
  });
});

test('counts all matches on a later page', async () => {
  const repository = await createRepository();
  expect(await repository.findPlaces({}, { offset: 1, limit: 1 })).toEqual({
    places: [mosque],
    totalCount: 3,
  });
});

test.each([
  [{ category: 'mosque' }, [mosque]],
  [{ province: 'Metro Manila' }, [cafe, grill]],
  [{ province: 'Metro Manila', city: 'Pasay' }, [cafe]],
  [{ badges: ['all_halal'] }, [grill]],
  [{ badges: ['halal_options'] }, [cafe, grill]],
  [{ badges: ['halal_options', 'muslim_owned'] }, [grill]],
  [{ text: 'masjid cebu' }, [mosque]],
] as const)('filters by %j', async (query, expectedPlaces) => {
  const repository = await createRepository();
  expect((await repository.findPlaces(query, FIRST_PAGE)).places).toEqual(
    expectedPlaces,
  );
});

test('finds the nearest places of a category', async () => {
  const repository = await createRepository();
  expect(
    await repository.findNearest(mosque, { category: 'food', limit: 1 }),
  ).toEqual([cafe]);
});

test('counts places per province', async () => {
  const repository = await createRepository();
  expect(await repository.getProvinceCounts()).toEqual([
    { name: 'Cebu', placeCount: 1 },
    { name: 'Metro Manila', placeCount: 2 },
  ]);
});

test('counts places per city of a province', async () => {
  const repository = await createRepository();
  expect(await repository.getCityCounts({ province: 'Metro Manila' })).toEqual([
    { name: 'Manila', placeCount: 1 },
    { name: 'Pasay', placeCount: 1 },
  ]);
});

test('the towns are rebuilt with a missing search index', async () => {
  const { database, launch } = await setUpDirectory(
    buildSnapshot([buildPlace({ city: 'Pasay' })]),
  );
  await database.executeBatch([
    { sql: 'DROP TABLE towns' },
    { sql: 'DROP TABLE place_search' },
  ]);

  expect(await launch().repository.getTowns()).toMatchObject([
    { name: 'Pasay', placeCount: 1 },
  ]);
});
