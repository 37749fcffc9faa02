import { millisecondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import type { Iqamah } from '../../domain/iqamah/timetable';
import { getWeekday, type DayNumber } from '../../domain/manilaTime';
import {
  formatClockTime,
  formatDayAndMonth,
  formatShortWeekday,
} from '../../i18n/formatter';

/** Formats the time from `now` to `timestamp` as "in 1 h 5 min". */
export function formatCountdown(
  t: TFunction,
  timestamp: number,
  now: number,
): string {
  const totalMinutes = Math.ceil((timestamp - now) / millisecondsInMinute);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (totalMinutes <= 0) {
    return t('iqamah.now');
  }
  if (hours === 0) {
    return t('iqamah.inMinutes', { minutes });
  }
  return minutes === 0
    ? t('iqamah.inHours', { hours })
    : t('iqamah.inHoursAndMinutes', { hours, minutes });
}

/**
 * Formats the time of `iqamah`, less `leadMinutes`. Adds the day ("Fri 12:15
 * PM") for Jumu'ah, and for any iqamah later than tomorrow.
 */
export function formatUpcomingTime(
  t: TFunction,
  { prayer, day, minuteOfDay }: Iqamah,
  today: DayNumber,
  leadMinutes = 0,
): string {
  const time = formatClockTime(minuteOfDay - leadMinutes);
  if (day - today > 7) {
    return `${formatDayAndMonth(t, day)}, ${time}`;
  }
  return prayer === 'jumuah' || day - today > 1
    ? `${formatShortWeekday(t, getWeekday(day))} ${time}`
    : time;
}
