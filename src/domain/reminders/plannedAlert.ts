import type { Timetable } from '../iqamah/timetable';
import { formatIsoDate, getWeekday } from '../manilaTime';
import type { Occurrence } from './occurrences';
import type { Reminder } from './reminder';

export type RepeatInterval = 'daily' | 'weekly';

export interface ReminderWithTimetable {
  reminder: Reminder;
  timetable: Timetable;
}

/** A trigger. For a repeating one, `fireAt` and `iqamah` are the next ones. */
export interface PlannedAlert extends Occurrence {
  /** The same in every plan, so that scheduling again replaces the trigger. */
  id: string;
  reminder: Reminder;
  repeat?: RepeatInterval;
}

export function createPlannedAlert(
  reminder: Reminder,
  { fireAt, iqamah }: Occurrence,
  repeat?: RepeatInterval,
): PlannedAlert {
  const suffix =
    repeat === 'weekly'
      ? `weekly-${getWeekday(iqamah.day)}`
      : repeat ?? formatIsoDate(iqamah.day);
  const id = `${reminder.id}:${iqamah.prayer}:${suffix}`;
  return { id, reminder, fireAt, iqamah, repeat };
}
