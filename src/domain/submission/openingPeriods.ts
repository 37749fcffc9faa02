import { minutesInDay } from 'date-fns/constants';
import { parseOpeningHours } from '../openingHours/parseOpeningHours';
import { format24HourTime, parseTypedTime } from './typedTime';

/** Days that share an opening and a closing time. Weekday 0 is Sunday. */
export interface OpeningPeriod {
  weekdays: number[];
  opensAt: number;
  /** At or before `opensAt` when the place closes on the next day. */
  closesAt: number;
}

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const DAY_CODES = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
const EARLIEST_USUAL_OPENING = 5 * 60;

/** A leading zero, as in "02:00", marks 24-hour notation. */
function listReadings(text: string): number[] {
  const readings = parseTypedTime(text);
  return text.trim().startsWith('0') ? readings.slice(0, 1) : readings;
}

/** Without AM or PM, 5 to 11 are morning hours and 12 to 4 afternoon hours. */
export function parseOpeningTime(text: string): number | undefined {
  const readings = listReadings(text);
  return (
    readings.find(minute => minute >= EARLIEST_USUAL_OPENING) ?? readings[0]
  );
}

/** Without AM or PM, it is PM unless that precedes `opensAt`. */
export function parseClosingTime(
  text: string,
  opensAt = 0,
): number | undefined {
  const [firstReading, pmReading] = listReadings(text);
  return pmReading !== undefined && pmReading > opensAt
    ? pmReading
    : firstReading;
}

function formatRange({ opensAt, closesAt }: OpeningPeriod): string {
  return `${format24HourTime(opensAt)}-${format24HourTime(
    closesAt || minutesInDay,
  )}`;
}

/** Formats Monday, Tuesday, Wednesday and Friday as "Mo-We,Fr". */
function formatWeekdays(weekdays: number[]): string {
  const isIncluded = (index: number) =>
    weekdays.includes(WEEKDAYS_FROM_MONDAY[index] ?? -1);
  return WEEKDAYS_FROM_MONDAY.map((weekday, index) => {
    if (
      !isIncluded(index) ||
      (isIncluded(index - 1) && isIncluded(index + 1))
    ) {
      return '';
    }
    return `${isIncluded(index - 1) ? '-' : ','}${DAY_CODES[weekday]}`;
  })
    .join('')
    .slice(1);
}

/** Writes OpenStreetMap's opening_hours syntax, with each day in one rule. */
export function formatOpeningPeriods(periods: OpeningPeriod[]): string {
  const weekdaysByRanges = new Map<string, number[]>();
  for (const weekday of WEEKDAYS_FROM_MONDAY) {
    const ranges = periods
      .filter(period => period.weekdays.includes(weekday))
      .sort((a, b) => a.opensAt - b.opensAt)
      .map(formatRange)
      .join(',');
    if (ranges !== '') {
      weekdaysByRanges.set(ranges, [
        ...(weekdaysByRanges.get(ranges) ?? []),
        weekday,
      ]);
    }
  }
  return [...weekdaysByRanges]
    .map(([ranges, weekdays]) => `${formatWeekdays(weekdays)} ${ranges}`)
    .join('; ');
}

/** Returns no periods for free text. */
export function parseOpeningPeriods(hoursText: string): OpeningPeriod[] {
  const weeklyHours = parseOpeningHours(hoursText);
  const periods: OpeningPeriod[] = [];
  for (const weekday of WEEKDAYS_FROM_MONDAY) {
    for (const { start: opensAt, end } of weeklyHours?.[weekday] ?? []) {
      const closesAt = end % minutesInDay;
      const period = periods.find(
        other => other.opensAt === opensAt && other.closesAt === closesAt,
      );
      if (period) {
        period.weekdays.push(weekday);
      } else {
        periods.push({ weekdays: [weekday], opensAt, closesAt });
      }
    }
  }
  return periods;
}
