import fc from 'fast-check';
import { getOpenState } from '../../../src/domain/openingHours/openState';
import { parseOpeningHours } from '../../../src/domain/openingHours/parseOpeningHours';
import { buildPlace, buildSnapshot } from '../../factories/directory';
import { parseManilaTime } from '../../helpers/time';
import { setUpDirectory } from './setUpDirectory';

const KNOWN_HOURS = [
  '24/7',
  'Fr 18:00-02:00',
  'Sa 20:00-26:00',
  'Fr 09:00-11:30,13:30-21:00',
  'Mo-Sa 08:00-20:00; Su off',
  'off',
];
const places = [...KNOWN_HOURS, 'After Maghrib', undefined].map(
  (hoursText, index) => buildPlace({ name: `Shop ${index}`, hoursText }),
);
const FIRST_PAGE = { offset: 0, limit: 30 };

test('the filter agrees with the status that rows show, at any time of the week', async () => {
  const { repository } = await setUpDirectory(buildSnapshot(places));
  const weekStart = parseManilaTime('2027-01-10 00:00');
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 0, max: 7 * 48 }), async halfHours => {
      const openAt = weekStart + halfHours * 30 * 60_000;
      const openPlaces = places.filter(place => {
        const hours = parseOpeningHours(place.hoursText);
        return hours && getOpenState(hours, openAt).isOpen;
      });
      expect(
        (await repository.findPlaces({ hours: { openAt } }, FIRST_PAGE)).places,
      ).toEqual(openPlaces);
    }),
    { seed: 7, numRuns: 400 },
  );
});

test('absent and unreadable hours count as unknown', async () => {
  const { repository } = await setUpDirectory(buildSnapshot(places));
  expect(
    (await repository.findPlaces({ hours: 'unknown' }, FIRST_PAGE)).places,
  ).toEqual(places.slice(-2));
});
