import type { TFunction } from 'i18next';
import { getDayNumber, getMinuteOfDay } from '../../domain/manilaTime';
import type { Occurrence } from '../../domain/reminders/occurrences';
import { formatClockTime, formatRelativeDay } from '../../i18n/formatter';

/** Formats the fire time of an alert, such as "Tomorrow" and "5:10 AM". */
export function formatFireTime(
  t: TFunction,
  { fireAt }: Occurrence,
  now: number,
): { day: string; time: string } {
  return {
    day: formatRelativeDay(t, getDayNumber(fireAt), getDayNumber(now)),
    time: formatClockTime(getMinuteOfDay(fireAt)),
  };
}
