import {
  listAvailablePrayers,
  type Timetable,
} from '../../domain/iqamah/timetable';
import { getDayNumber } from '../../domain/manilaTime';
import {
  findNextOccurrence,
  type Occurrence,
} from '../../domain/reminders/occurrences';
import type { Reminder } from '../../domain/reminders/reminder';
import { PRAYERS, type Prayer } from '../../domain/types';
import { useDirectoryQuery } from '../../hooks/useDirectoryQuery';
import { useNow } from '../../hooks/useNow';
import { loadTimetable } from '../../services/loadTimetable';

export interface ReminderEntry {
  reminder: Reminder;
  /** False while the directory is loading or unavailable. */
  hasTimetable: boolean;
  /** The enabled prayers that the mosque has times for. */
  prayers: Prayer[];
  next?: Occurrence;
}

function createEntry(
  reminder: Reminder,
  timetable: Timetable | undefined,
  now: number,
): ReminderEntry {
  const availablePrayers = timetable
    ? listAvailablePrayers(timetable, getDayNumber(now))
    : PRAYERS;
  const prayers = availablePrayers.filter(prayer =>
    reminder.prayers.includes(prayer),
  );
  return {
    reminder,
    hasTimetable: timetable !== undefined,
    prayers,
    next:
      timetable && findNextOccurrence({ ...reminder, prayers }, timetable, now),
  };
}

/** Joins each of `reminders` with its next alert. */
export function useReminderEntries(reminders: Reminder[]): ReminderEntry[] {
  const now = useNow();
  const placeIds = reminders.map(reminder => reminder.placeId);
  const { data: timetables } = useDirectoryQuery(
    ['timetables', placeIds],
    async repository => {
      const timetablesByPlaceId = new Map<string, Timetable>();
      for (const place of await repository.getPlaces(placeIds)) {
        timetablesByPlaceId.set(
          place.id,
          await loadTimetable(repository, place),
        );
      }
      return timetablesByPlaceId;
    },
    { keepsPreviousData: true },
  );
  return reminders.map(reminder =>
    createEntry(reminder, timetables?.get(reminder.placeId), now),
  );
}
