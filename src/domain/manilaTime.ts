import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

// Asia/Manila has no daylight saving, so a fixed offset is exact. A named zone
// would depend on Intl, which Hermes supports only in part.
const UTC_OFFSET = '+08:00';
const UTC_OFFSET_MS = 8 * millisecondsInHour;

/** A calendar day in Asia/Manila, counted from 1970-01-01. */
export type DayNumber = number;

export function getDayNumber(timestamp: number): DayNumber {
  return Math.floor((timestamp + UTC_OFFSET_MS) / millisecondsInDay);
}

/** Returns the whole minutes since midnight in Asia/Manila. */
export function getMinuteOfDay(timestamp: number): number {
  const midnight = getTimestamp(getDayNumber(timestamp), 0);
  return Math.floor((timestamp - midnight) / millisecondsInMinute);
}

/** `minuteOfDay` may lie outside 0 to 1439, which selects a neighbouring day. */
export function getTimestamp(day: DayNumber, minuteOfDay: number): number {
  return (
    day * millisecondsInDay + minuteOfDay * millisecondsInMinute - UTC_OFFSET_MS
  );
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(day: DayNumber): number {
  const epochWeekday = 4;
  return (day + epochWeekday) % 7;
}

/** Parses a YYYY-MM-DD date. */
export function parseIsoDate(isoDate: string): DayNumber {
  return getDayNumber(fromZonedTime(isoDate, UTC_OFFSET).getTime());
}

export function formatIsoDate(day: DayNumber): string {
  return new Date(day * millisecondsInDay).toISOString().slice(0, 10);
}

/** Parses HH:mm to minutes since midnight. */
export function parseClockTime(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}
