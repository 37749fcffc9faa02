import { findNextIqamah } from '../../../src/domain/iqamah/nextIqamah';
import {
  calculatePrayerTimes,
  calculateQiblaBearing,
  getCalculationMethod,
} from '../../../src/domain/iqamah/prayerTimes';
import {
  createTimetable,
  listIqamahs,
} from '../../../src/domain/iqamah/timetable';
import { parseIsoDate } from '../../../src/domain/manilaTime';
import {
  createInitialSettings,
  linkJumuahToDhuhr,
} from '../../../src/domain/reminders/reminder';
import type { IqamahTime } from '../../../src/domain/types';
import { formatClockTime } from '../../../src/i18n/formatter';
import { buildRow, mosque } from '../../factories/iqamah';
import { parseManilaTime } from '../../helpers/time';

function listTimes(rows: IqamahTime[], date: string): string[] {
  return listIqamahs(createTimetable(mosque, rows), parseIsoDate(date)).map(
    ({ prayer, minuteOfDay }) => `${prayer} ${formatClockTime(minuteOfDay)}`,
  );
}

describe('overlapping rows', () => {
  test('the shorter validity range wins', () => {
    const rows = [
      buildRow('isha', {
        time: '19:45',
        validFrom: '2027-02-01',
        validTo: '2027-12-31',
      }),
      buildRow('isha', {
        time: '20:00',
        validFrom: '2027-01-20',
        validTo: '2027-02-10',
      }),
    ];
    expect(listTimes(rows, '2027-02-10')).toEqual(['isha 8:00 PM']);
  });

  test('the later start wins between open-ended rows', () => {
    const rows = [
      buildRow('isha', { time: '19:45', validFrom: '2027-01-01' }),
      buildRow('isha', { time: '19:30', validFrom: '2026-01-01' }),
    ];
    expect(listTimes(rows, '2027-01-11')).toEqual(['isha 7:45 PM']);
  });
});

test('weekday 0 is Sunday', () => {
  const rows = [buildRow('fajr', { time: '05:45', days: [0] })];
  expect(listTimes(rows, '2027-01-17')).toEqual(['fajr 5:45 AM']);
  expect(listTimes(rows, '2027-01-18')).toEqual([]);
});

test("every Jumu'ah session is listed in place of Dhuhr", () => {
  const rows = [
    buildRow('dhuhr', { time: '12:30' }),
    buildRow('jumuah', { time: '13:15', sessionIndex: 1 }),
    buildRow('jumuah', { time: '12:15' }),
  ];
  expect(listTimes(rows, '2027-01-15')).toEqual([
    'jumuah 12:15 PM',
    'jumuah 1:15 PM',
  ]);
});

test("a Jumu'ah offset counts from the calculated Dhuhr", () => {
  const { dhuhr } = calculatePrayerTimes(mosque, parseIsoDate('2027-01-15'));
  expect(
    listTimes([buildRow('jumuah', { offsetMinutes: 20 })], '2027-01-15'),
  ).toEqual([`jumuah ${formatClockTime(dhuhr + 20)}`]);
});

test("the next iqamah at night has tomorrow's time", () => {
  const timetable = createTimetable(mosque, [
    buildRow('fajr', { time: '05:20', validTo: '2027-01-11' }),
    buildRow('fajr', { time: '05:30', validFrom: '2027-01-12' }),
  ]);
  const next = findNextIqamah(timetable, parseManilaTime('2027-01-11 21:00'));
  expect(next?.startsAt).toBe(parseManilaTime('2027-01-12 05:30'));
});

test("Jumu'ah follows Dhuhr at a mosque without a Jumu'ah time", () => {
  const settings = createInitialSettings(['dhuhr']);
  expect(linkJumuahToDhuhr(settings, ['dhuhr']).prayers).toEqual([
    'dhuhr',
    'jumuah',
  ]);
});

describe('calculated times', () => {
  test("Maghrib in Manila runs from 5:24 PM to 6:30 PM, whatever the phone's zone", () => {
    const firstDay = parseIsoDate('2027-01-01');
    const minutes = Array.from(
      { length: 365 },
      (_item, index) => calculatePrayerTimes(mosque, firstDay + index).maghrib,
    );
    const range = [Math.min(...minutes), Math.max(...minutes)];
    expect(range.map(formatClockTime)).toEqual(['5:24 PM', '6:30 PM']);
  });

  test.each([
    ['Lanao del Sur', 'Karachi'],
    ['Lanao del Norte', 'MuslimWorldLeague'],
  ] as const)('%s uses the %s method', (province, expectedMethod) => {
    expect(getCalculationMethod(province)).toBe(expectedMethod);
  });

  test('the qibla in Manila is 289 degrees', () => {
    expect(calculateQiblaBearing(mosque)).toBeCloseTo(289, 0);
  });
});
