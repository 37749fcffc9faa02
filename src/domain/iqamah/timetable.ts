import {
  formatIsoDate,
  getTimestamp,
  getWeekday,
  parseClockTime,
  type DayNumber,
} from '../manilaTime';
import { PRAYERS, type IqamahTime, type Prayer } from '../types';
import {
  calculatePrayerTimes,
  type CalculatedTimes,
  type PrayerLocation,
} from './prayerTimes';

/** The number of days that a search for the next iqamah covers. */
export const LOOKAHEAD_DAYS = 365;

export interface Timetable {
  rowsByPrayer: Record<Prayer, IqamahTime[]>;
  /** Returns the rows that are valid on `day`, whether or not they win. */
  getRowsOfDay(day: DayNumber): IqamahTime[];
  getCalculatedTimes(day: DayNumber): CalculatedTimes;
}

/** One congregation on one day. */
export interface Iqamah {
  prayer: Prayer;
  sessionIndex: number;
  day: DayNumber;
  minuteOfDay: number;
  startsAt: number;
  /** Set when the time follows the calculated prayer time. */
  offsetMinutes?: number;
}

function memoize<Result>(
  compute: (key: number) => Result,
): (key: number) => Result {
  const results = new Map<number, Result>();
  return key => {
    const result = results.get(key) ?? compute(key);
    results.set(key, result);
    return result;
  };
}

/** ISO dates order as strings, so thousands of dated rows stay unparsed. */
function filterByRange(
  rows: readonly IqamahTime[],
  firstDay: DayNumber,
  lastDay: DayNumber,
): IqamahTime[] {
  const firstDate = formatIsoDate(firstDay);
  const lastDate = formatIsoDate(lastDay);
  return rows.filter(
    row => row.validFrom <= lastDate && !isExpired(row, firstDate),
  );
}

/** `rows` are the iqamah rows of the mosque at `location`. */
export function createTimetable(
  location: PrayerLocation,
  rows: readonly IqamahTime[],
): Timetable {
  const rowsByPrayer: Timetable['rowsByPrayer'] = {
    fajr: [],
    dhuhr: [],
    asr: [],
    maghrib: [],
    isha: [],
    jumuah: [],
  };
  rows.forEach(row => rowsByPrayer[row.prayer].push(row));

  // Narrowing to a week first avoids a scan of all rows for each day.
  const getRowsOfWeek = memoize(week =>
    filterByRange(rows, week * 7, week * 7 + 6),
  );
  return {
    rowsByPrayer,
    getRowsOfDay: memoize(day => {
      const weekday = getWeekday(day);
      return filterByRange(getRowsOfWeek(Math.floor(day / 7)), day, day).filter(
        row => row.days.includes(weekday),
      );
    }),
    getCalculatedTimes: memoize(day => calculatePrayerTimes(location, day)),
  };
}

export function getSessionIndex(row: IqamahTime): number {
  return row.sessionIndex ?? 0;
}

export function isExpired(row: IqamahTime, isoDate: string): boolean {
  return row.validTo !== undefined && row.validTo < isoDate;
}

function getValidityDuration({ validFrom, validTo }: IqamahTime): number {
  return validTo === undefined
    ? Number.MAX_SAFE_INTEGER
    : Date.parse(validTo) - Date.parse(validFrom);
}

/** Sorts the shorter validity range first, then the later `validFrom`. */
export function comparePrecedence(a: IqamahTime, b: IqamahTime): number {
  return (
    getValidityDuration(a) - getValidityDuration(b) ||
    Date.parse(b.validFrom) - Date.parse(a.validFrom)
  );
}

/** Returns the winning row of each session of `prayer`, in session order. */
function selectRows(rowsOfDay: IqamahTime[], prayer: Prayer): IqamahTime[] {
  return rowsOfDay
    .filter(row => row.prayer === prayer)
    .sort(
      (a, b) =>
        getSessionIndex(a) - getSessionIndex(b) || comparePrecedence(a, b),
    )
    .filter((row, index, sortedRows) => {
      const previousRow = sortedRows[index - 1];
      return (
        !previousRow || getSessionIndex(previousRow) !== getSessionIndex(row)
      );
    });
}

function getMinuteOfRow(
  timetable: Timetable,
  { prayer, time, offsetMinutes = 0 }: IqamahTime,
  day: DayNumber,
): number {
  if (time !== undefined) {
    return parseClockTime(time);
  }
  const calculatedTimes = timetable.getCalculatedTimes(day);
  return (
    calculatedTimes[prayer === 'jumuah' ? 'dhuhr' : prayer] + offsetMinutes
  );
}

/**
 * Returns the sessions of `prayer` on `day`, in session order. Dhuhr has none
 * on a day that has Jumu'ah.
 */
export function listSessions(
  timetable: Timetable,
  prayer: Prayer,
  day: DayNumber,
): Iqamah[] {
  const rows = timetable.getRowsOfDay(day);
  if (prayer === 'dhuhr' && rows.some(row => row.prayer === 'jumuah')) {
    return [];
  }
  return selectRows(rows, prayer).map(row => {
    const minuteOfDay = getMinuteOfRow(timetable, row, day);
    return {
      prayer,
      sessionIndex: getSessionIndex(row),
      day,
      minuteOfDay,
      startsAt: getTimestamp(day, minuteOfDay),
      offsetMinutes: row.offsetMinutes,
    };
  });
}

/** Returns every iqamah of `day`, earliest first. */
export function listIqamahs(timetable: Timetable, day: DayNumber): Iqamah[] {
  return PRAYERS.flatMap(prayer => listSessions(timetable, prayer, day)).sort(
    (a, b) => a.startsAt - b.startsAt,
  );
}

/** Returns the prayers that have a row valid on `day` or later. */
export function listAvailablePrayers(
  timetable: Timetable,
  day: DayNumber,
): Prayer[] {
  const isoDate = formatIsoDate(day);
  return PRAYERS.filter(prayer =>
    timetable.rowsByPrayer[prayer].some(row => !isExpired(row, isoDate)),
  );
}
