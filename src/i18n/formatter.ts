import { minutesInDay } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import {
  formatIsoDate,
  getWeekday,
  type DayNumber,
} from '../domain/manilaTime';

/** Formats 1240 as "1,240". Texts apply it as `{{count, grouped}}`. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats minutes since midnight as "7:30 PM", wrapping past either midnight. */
export function formatClockTime(minuteOfDay: number): string {
  const wrappedMinute = (minuteOfDay + minutesInDay) % minutesInDay;
  const hour = Math.floor(wrappedMinute / 60);
  const minute = String(wrappedMinute % 60).padStart(2, '0');
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
}

function getListItem(commaSeparatedList: string, index: number): string {
  return commaSeparatedList.split(',')[index] ?? '';
}

/** `weekday` is 0 for Sunday. */
export function formatWeekday(t: TFunction, weekday: number): string {
  return getListItem(t('common.weekdays'), weekday);
}

export function formatShortWeekday(t: TFunction, weekday: number): string {
  return getListItem(t('common.shortWeekdays'), weekday);
}

/** Formats a day as "3 Dec". */
export function formatDayAndMonth(t: TFunction, day: DayNumber): string {
  const [, month, dayOfMonth] = formatIsoDate(day).split('-');
  const monthName = getListItem(t('common.shortMonths'), Number(month) - 1);
  return `${Number(dayOfMonth)} ${monthName}`;
}

/** Formats a day as "3 Dec 2026". */
export function formatDate(t: TFunction, day: DayNumber): string {
  return `${formatDayAndMonth(t, day)} ${formatIsoDate(day).slice(0, 4)}`;
}

/** Formats a day as "Yesterday", "Today", "Tomorrow", "Friday" or "3 Dec". */
export function formatRelativeDay(
  t: TFunction,
  day: DayNumber,
  today: DayNumber,
): string {
  const dayOffset = day - today;
  switch (dayOffset) {
    case -1:
      return t('common.yesterday');
    case 0:
      return t('common.today');
    case 1:
      return t('common.tomorrow');
    default:
      return dayOffset > 1 && dayOffset < 7
        ? formatWeekday(t, getWeekday(day))
        : formatDayAndMonth(t, day);
  }
}
