import { millisecondsInHour } from 'date-fns/constants';
import type { Snapshot } from '../../../src/domain/types';
import {
  buildIqamahTime,
  buildMosque,
  buildPlace,
  buildSnapshot,
} from '../../factories/directory';
import { listAllPlaces, setUpDirectory } from './setUpDirectory';

const mosque = buildMosque();
const isha = buildIqamahTime({
  placeId: mosque.id,
  prayer: 'isha',
  time: '19:30',
});
const savedSnapshot = buildSnapshot([mosque], {
  version: 2,
  iqamahTimes: [isha],
});
const cafe = buildPlace({ name: 'Cafe' });
const newSnapshot = buildSnapshot([cafe], { version: 3 });

describe('the 24-hour rule', () => {
  test.each([
    [24, 'not_due'],
    [25, 'updated'],
    [-1, 'updated'],
  ])(
    'a launch %d hours after the last check gives %s',
    async (hours, expectedOutcome) => {
      const { launch, server, clock } = await setUpDirectory(savedSnapshot);
      server.snapshot = newSnapshot;
      clock.advance(hours * millisecondsInHour);
      expect(await launch().checkForUpdate()).toBe(expectedOutcome);
    },
  );

  test('a check under a clock set years ahead does not block later checks', async () => {
    const { directory, server, clock } = await setUpDirectory(savedSnapshot);
    clock.advance(50_000 * millisecondsInHour);
    await directory.checkForUpdate();
    clock.advance(-50_000 * millisecondsInHour);
    server.snapshot = newSnapshot;
    expect(await directory.checkForUpdate()).toBe('updated');
  });

  test('a check that finds nothing new starts another 24 hours', async () => {
    const { directory, clock } = await setUpDirectory(savedSnapshot);
    clock.advance(25 * millisecondsInHour);
    expect(await directory.checkForUpdate()).toBe('up_to_date');
    expect(await directory.checkForUpdate()).toBe('not_due');
  });

  test('a failed check stays due', async () => {
    const { directory, server, clock } = await setUpDirectory(savedSnapshot);
    clock.advance(25 * millisecondsInHour);
    server.mode = 'failing';
    expect(await directory.checkForUpdate()).toBe('failed');
    server.mode = 'ok';
    expect(await directory.checkForUpdate()).toBe('up_to_date');
  });
});

test('an update replaces the places and their iqamah times', async () => {
  const { directory, repository, server } = await setUpDirectory(savedSnapshot);
  server.snapshot = newSnapshot;
  await directory.checkForUpdate({ force: true });
  expect(directory.store.getState().meta).toMatchObject(newSnapshot.meta);
  expect(await listAllPlaces(repository)).toEqual([cafe]);
  expect(await repository.getIqamahTimes([mosque.id])).toEqual([]);
});

test('concurrent checks share one download', async () => {
  const { directory, server } = await setUpDirectory(savedSnapshot);
  server.snapshot = newSnapshot;
  server.requests.length = 0;
  const outcomes = await Promise.all([
    directory.checkForUpdate({ force: true }),
    directory.checkForUpdate({ force: true }),
  ]);
  expect(outcomes).toEqual(['updated', 'updated']);
  expect(server.requests).toHaveLength(2);
});

test('a lower remote version is not downloaded', async () => {
  const { directory, server } = await setUpDirectory(savedSnapshot);
  server.snapshot = buildSnapshot([cafe], { version: 1 });
  expect(await directory.checkForUpdate({ force: true })).toBe('up_to_date');
});

test('an offline check sends no request', async () => {
  const { directory, server, network } = await setUpDirectory(savedSnapshot);
  server.requests.length = 0;
  network.setOnline(false);
  expect(await directory.checkForUpdate({ force: true })).toBe('offline');
  expect(server.requests).toEqual([]);
});

test('unknown fields and badges of a later server are ignored', async () => {
  const { directory, repository, server } = await setUpDirectory(savedSnapshot);
  server.snapshot = newSnapshot;
  server.snapshotBodyOverride = JSON.stringify({
    ...newSnapshot,
    regions: [],
    meta: { ...newSnapshot.meta, checksum: 'a' },
    places: [{ ...cafe, rating: 5, badges: ['vegan'] }],
  });
  await directory.checkForUpdate({ force: true });
  expect(await listAllPlaces(repository)).toStrictEqual([cafe]);
});

function serializeSnapshot(
  changes: Partial<Record<keyof Snapshot, unknown>>,
): string {
  return JSON.stringify({ ...newSnapshot, ...changes });
}

test.each([
  ['an empty object', '{}'],
  ['null', 'null'],
  ['truncated JSON', serializeSnapshot({}).slice(0, -20)],
  ['a captive portal’s HTML', '<html>Log in to continue</html>'],
  [
    'a count that differs',
    serializeSnapshot({ meta: { ...newSnapshot.meta, placeCount: 2 } }),
  ],
  [
    'a lower version',
    serializeSnapshot({ meta: { ...newSnapshot.meta, version: 1 } }),
  ],
  [
    'no places',
    serializeSnapshot({
      meta: { ...newSnapshot.meta, placeCount: 0 },
      places: [],
    }),
  ],
  ['no iqamah list', serializeSnapshot({ iqamahTimes: undefined })],
  [
    'a repeated id',
    serializeSnapshot({
      meta: { ...newSnapshot.meta, placeCount: 2 },
      places: [cafe, cafe],
    }),
  ],
  [
    'a place without a name',
    serializeSnapshot({ places: [{ ...cafe, name: undefined }] }),
  ],
  [
    'a place without a source',
    serializeSnapshot({ places: [{ ...cafe, sourceLabel: undefined }] }),
  ],
  [
    'a latitude as text',
    serializeSnapshot({ places: [{ ...cafe, lat: '14.5' }] }),
  ],
  ['a null phone', serializeSnapshot({ places: [{ ...cafe, phone: null }] })],
  [
    'an unknown category',
    serializeSnapshot({ places: [{ ...cafe, category: 'bar' }] }),
  ],
  [
    'an impossible iqamah time',
    serializeSnapshot({ iqamahTimes: [{ ...isha, time: '25:61' }] }),
  ],
  [
    'an iqamah row without a time',
    serializeSnapshot({ iqamahTimes: [{ ...isha, time: undefined }] }),
  ],
])(
  'a snapshot with %s leaves the saved directory whole',
  async (_case, body) => {
    const { directory, launch, server } = await setUpDirectory(savedSnapshot);
    server.snapshot = newSnapshot;
    server.snapshotBodyOverride = body;
    expect(await directory.checkForUpdate({ force: true })).toBe('failed');

    const { repository, store } = launch();
    expect(await listAllPlaces(repository, mosque.name)).toEqual([mosque]);
    expect(await repository.getIqamahTimes([mosque.id])).toEqual([isha]);
    expect(store.getState().meta?.version).toBe(2);
  },
);
