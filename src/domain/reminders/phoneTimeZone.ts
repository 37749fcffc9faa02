import { millisecondsInWeek } from 'date-fns/constants';
import { getMinuteOfDay } from '../manilaTime';

const WEEKS_IN_YEAR = 53;

/** Returns whether the phone's UTC offset stays the same for a year. */
export function hasStableUtcOffset(now: number): boolean {
  const offsets = Array.from({ length: WEEKS_IN_YEAR + 1 }, (_, weekIndex) =>
    new Date(now + weekIndex * millisecondsInWeek).getTimezoneOffset(),
  );
  return new Set(offsets).size === 1;
}

export function isPhoneOnManilaTime(timestamp: number): boolean {
  const date = new Date(timestamp);
  return date.getHours() * 60 + date.getMinutes() === getMinuteOfDay(timestamp);
}
