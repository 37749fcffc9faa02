import fc from 'fast-check';
import {
  mergeRanges,
  parseOpeningHours,
} from '../../../src/domain/openingHours/parseOpeningHours';
import { parsePrayerTime } from '../../../src/domain/submission/iqamahEntries';
import {
  formatOpeningPeriods,
  parseClosingTime,
  parseOpeningPeriods,
  parseOpeningTime,
  WEEKDAYS_FROM_MONDAY,
} from '../../../src/domain/submission/openingPeriods';
import { format24HourTime } from '../../../src/domain/submission/typedTime';
import type { Prayer } from '../../../src/domain/types';

const formatMinute = (minute?: number) =>
  minute === undefined ? undefined : format24HourTime(minute);

describe('parsePrayerTime', () => {
  it.each<[Prayer, string, string]>([
    ['fajr', '5:20', '05:20'],
    ['fajr', '5.20', '05:20'],
    ['fajr', '520', '05:20'],
    ['fajr', '5:20:00 AM', '05:20'],
    ['dhuhr', '12:30', '12:30'],
    ['dhuhr', '11:55', '11:55'],
    ['dhuhr', '12:15 NN', '12:15'],
    ['jumuah', '1', '13:00'],
    ['isha', '7,30', '19:30'],
    ['isha', '730pm', '19:30'],
    ['isha', ' 7:30 p.m. ', '19:30'],
    ['isha', '7:30\u202fPM', '19:30'],
    ['isha', '1930', '19:30'],
  ])('reads %s %j as %s', (prayer, text, expected) => {
    expect(formatMinute(parsePrayerTime(prayer, text))).toBe(expected);
  });

  it.each<[Prayer, string]>([
    ['dhuhr', '12:33 AM'],
    ['fajr', '17:20'],
    ['maghrib', '9:00'],
    ['isha', '19:30 AM'],
    ['isha', '7:75'],
    ['isha', '7.3'],
    ['isha', 'after Maghrib'],
  ])('refuses %s %j', (prayer, text) => {
    expect(parsePrayerTime(prayer, text)).toBeUndefined();
  });
});

describe('opening periods', () => {
  it.each([
    ['8', '5', '08:00-17:00'],
    ['8', '11', '08:00-23:00'],
    ['2', '9', '14:00-21:00'],
    ['6pm', '2', '18:00-02:00'],
    ['6pm', '12', '18:00-00:00'],
    ['10', '12mn', '10:00-00:00'],
    ['12nn', '24:00', '12:00-00:00'],
    ['04:00', '09:00', '04:00-09:00'],
    ['4am', '11am', '04:00-11:00'],
  ])('reads %s to %s as %s', (opensText, closesText, expected) => {
    const opensAt = parseOpeningTime(opensText);
    const closesAt = parseClosingTime(closesText, opensAt);

    expect(`${formatMinute(opensAt)}-${formatMinute(closesAt)}`).toBe(expected);
  });

  it.each([
    'Mo-Sa 08:00-20:00',
    'Mo-We,Su 18:00-24:00',
    'Mo-Th,Sa 09:00-21:00; Fr 09:00-11:30,13:30-21:00',
    'Fr 18:00-02:00',
  ])('writes %s as it was read', hoursText => {
    expect(formatOpeningPeriods(parseOpeningPeriods(hoursText))).toBe(
      hoursText,
    );
  });

  it('writes text that the listing reads as the same hours', () => {
    const minute = fc.integer({ min: 0, max: 1439 });
    const period = fc.record({
      weekdays: fc.subarray(WEEKDAYS_FROM_MONDAY, { minLength: 1 }),
      opensAt: minute,
      closesAt: minute,
    });
    const property = fc.property(
      fc.array(period, { minLength: 1, maxLength: 3 }),
      periods => {
        const expected = [0, 1, 2, 3, 4, 5, 6].map(weekday =>
          mergeRanges(
            periods
              .filter(({ weekdays }) => weekdays.includes(weekday))
              .map(({ opensAt, closesAt }) => ({
                start: opensAt,
                end: closesAt > opensAt ? closesAt : closesAt + 1440,
              })),
          ),
        );

        expect(parseOpeningHours(formatOpeningPeriods(periods))).toEqual(
          expected,
        );
      },
    );

    fc.assert(property, { seed: 20270115 });
  });
});
