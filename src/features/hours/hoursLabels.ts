import {
  daysInWeek,
  millisecondsInDay,
  millisecondsInMinute,
  minutesInDay,
} from 'date-fns/constants';
import type { TFunction } from 'i18next';
import {
  getDayNumber,
  getMinuteOfDay,
  getWeekday,
} from '../../domain/manilaTime';
import type { OpenState } from '../../domain/openingHours/openState';
import type { TimeRange } from '../../domain/openingHours/parseOpeningHours';
import {
  formatClockTime,
  formatShortWeekday,
  formatWeekday,
} from '../../i18n/formatter';
import type { Tone } from '../../styles/colors';

const CLOSING_SOON_MS = 30 * millisecondsInMinute;

interface OpenStateLabel {
  status: string;
  tone: Tone;
  nextChange?: string;
}

export function describeOpenState(
  t: TFunction,
  { isOpen, nextChangeAt }: OpenState,
  now: number,
): OpenStateLabel {
  if (nextChangeAt === undefined) {
    return isOpen
      ? { status: t('hours.alwaysOpen'), tone: 'accent' }
      : { status: t('hours.closed'), tone: 'error' };
  }
  const changeDay = getDayNumber(nextChangeAt);
  const time = formatClockTime(getMinuteOfDay(nextChangeAt));
  const dayAndTime = `${formatShortWeekday(t, getWeekday(changeDay))} ${time}`;
  if (!isOpen) {
    const isToday = changeDay === getDayNumber(now);
    return {
      status: t('hours.closed'),
      tone: 'error',
      nextChange: t('hours.opensAt', { time: isToday ? time : dayAndTime }),
    };
  }
  const remainingMs = nextChangeAt - now;
  if (remainingMs <= CLOSING_SOON_MS) {
    return {
      status: t('hours.closingSoon'),
      tone: 'warning',
      nextChange: time,
    };
  }
  return {
    status: t('hours.open'),
    tone: 'accent',
    nextChange: t('hours.closesAt', {
      time: remainingMs < millisecondsInDay ? time : dayAndTime,
    }),
  };
}

/** Formats consecutive weekdays as "Daily", "Friday" or "Mon – Thu". */
export function formatDaySpan(t: TFunction, weekdays: number[]): string {
  const [first = 0, ...others] = weekdays;
  const last = others.pop();
  if (last === undefined) {
    return formatWeekday(t, first);
  }
  return weekdays.length === daysInWeek
    ? t('hours.daily')
    : `${formatShortWeekday(t, first)} – ${formatShortWeekday(t, last)}`;
}

/** Formats one day's ranges, one on each line. */
export function formatRanges(t: TFunction, ranges: TimeRange[]): string {
  const lines = ranges.map(({ start, end }) =>
    start === 0 && end === minutesInDay
      ? t('hours.alwaysOpen')
      : `${formatClockTime(start)} – ${formatClockTime(end)}`,
  );
  return lines.join('\n') || t('hours.closed');
}
