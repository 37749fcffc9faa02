import { millisecondsInMinute } from 'date-fns/constants';
import { findWithinYear } from '../iqamah/nextIqamah';
import { listSessions, type Iqamah, type Timetable } from '../iqamah/timetable';
import { getDayNumber, type DayNumber } from '../manilaTime';
import type { Prayer } from '../types';
import type { ReminderSettings } from './reminder';

/** One alert of a reminder, with the iqamah that it announces. */
export interface Occurrence {
  fireAt: number;
  iqamah: Iqamah;
}

export function getSelectedSessionIndex(
  settings: ReminderSettings,
  prayer: Prayer,
): number {
  return prayer === 'jumuah' ? settings.jumuahSessionIndex : 0;
}

/**
 * Returns the alert for `prayer` on `day`. On a day without the selected
 * session it follows the first session, so that the prayer is not missed.
 */
export function getOccurrence(
  settings: ReminderSettings,
  timetable: Timetable,
  prayer: Prayer,
  day: DayNumber,
): Occurrence | undefined {
  const sessions = listSessions(timetable, prayer, day);
  const sessionIndex = getSelectedSessionIndex(settings, prayer);
  const iqamah =
    sessions.find(session => session.sessionIndex === sessionIndex) ??
    sessions[0];
  const leadMs = settings.leadMinutes * millisecondsInMinute;
  return iqamah && { fireAt: iqamah.startsAt - leadMs, iqamah };
}

/** Returns the first alert after `now` for any of `settings.prayers`. */
export function findNextOccurrence(
  settings: ReminderSettings,
  timetable: Timetable,
  now: number,
): Occurrence | undefined {
  return findWithinYear(getDayNumber(now), day =>
    settings.prayers
      .flatMap(prayer => getOccurrence(settings, timetable, prayer, day) ?? [])
      .sort(compareFireTimes)
      .find(occurrence => occurrence.fireAt > now),
  );
}

export function compareFireTimes(
  a: { fireAt: number },
  b: { fireAt: number },
): number {
  return a.fireAt - b.fireAt;
}
