import { formatInTimeZone } from 'date-fns-tz';
import fc from 'fast-check';
import {
  formatIsoDate,
  getDayNumber,
  getMinuteOfDay,
  getTimestamp,
  getWeekday,
  parseClockTime,
  parseIsoDate,
} from '../../../src/domain/manilaTime';

const timestamps = fc.integer({
  min: Date.UTC(2020, 0),
  max: Date.UTC(2050, 0),
});

test('date, weekday and minute agree with the Asia/Manila zone', () => {
  fc.assert(
    fc.property(timestamps, timestamp => {
      const format = (pattern: string) =>
        formatInTimeZone(timestamp, 'Asia/Manila', pattern);
      const day = getDayNumber(timestamp);

      expect([
        formatIsoDate(day),
        getWeekday(day),
        getMinuteOfDay(timestamp),
      ]).toEqual([
        format('yyyy-MM-dd'),
        Number(format('i')) % 7,
        parseClockTime(format('HH:mm')),
      ]);
    }),
    { seed: 1 },
  );
});

test('a negative minute lies on the previous day', () => {
  expect(getTimestamp(parseIsoDate('2027-01-15'), -10)).toBe(
    Date.parse('2027-01-14T15:50:00Z'),
  );
});
