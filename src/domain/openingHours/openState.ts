import { daysInWeek, minutesInDay } from 'date-fns/constants';
import {
  getDayNumber,
  getMinuteOfDay,
  getTimestamp,
  getWeekday,
} from '../manilaTime';
import {
  mergeRanges,
  type TimeRange,
  type WeeklyHours,
} from './parseOpeningHours';

export interface OpenState {
  isOpen: boolean;
  /** Timestamp of the next closing or opening. Absent if the state is permanent. */
  nextChangeAt?: number;
}

/** Yesterday's ranges may run overnight, and the next change is within a week. */
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

/** Returns the ranges around `weekday`, in minutes since that day's midnight. */
function getRangesAround(hours: WeeklyHours, weekday: number): TimeRange[] {
  return mergeRanges(
    DAY_OFFSETS.flatMap(dayOffset => {
      const ranges = hours[(weekday + dayOffset + daysInWeek) % daysInWeek];
      const offsetMinutes = dayOffset * minutesInDay;
      return (ranges ?? []).map(({ start, end }) => ({
        start: start + offsetMinutes,
        end: end + offsetMinutes,
      }));
    }),
  );
}

/** Evaluates `hours` in Asia/Manila at `timestamp`. */
export function getOpenState(hours: WeeklyHours, timestamp: number): OpenState {
  const today = getDayNumber(timestamp);
  const minute = getMinuteOfDay(timestamp);
  const range = getRangesAround(hours, getWeekday(today)).find(
    ({ end }) => end > minute,
  );
  if (!range) {
    return { isOpen: false };
  }
  if (range.start > minute) {
    return { isOpen: false, nextChangeAt: getTimestamp(today, range.start) };
  }
  const isAlwaysOpen = range.end - minute > daysInWeek * minutesInDay;
  return isAlwaysOpen
    ? { isOpen: true }
    : { isOpen: true, nextChangeAt: getTimestamp(today, range.end) };
}
