import { createTimetable } from '../../domain/iqamah/timetable';
import type { ReminderWithTimetable } from '../../domain/reminders/plannedAlert';
import type { Reminder } from '../../domain/reminders/reminder';
import type { IqamahTime, Place } from '../../domain/types';

export interface MosqueDirectory {
  store: { getState(): { status: string; meta?: unknown } };
  repository: {
    resolvePlaceId(placeId: string): Promise<string>;
    getPlace(placeId: string): Promise<Place | undefined>;
    getIqamahTimes(placeIds: string[]): Promise<IqamahTime[]>;
  };
}

export interface ResolvedReminders {
  /** One for each mosque, with its current id and name. */
  targets: ReminderWithTimetable[];
  /** The reminders whose mosque has left the directory. */
  removedReminders: Reminder[];
}

/**
 * Looks up the mosque of each reminder and follows merges. Returns undefined
 * unless one ready directory answered every query, because a directory that is
 * absent or being replaced would make every mosque look removed.
 */
export async function resolveReminders(
  { store, repository }: MosqueDirectory,
  reminders: Reminder[],
): Promise<ResolvedReminders | undefined> {
  const stateBefore = store.getState();
  if (stateBefore.status !== 'ready') {
    return undefined;
  }

  const targets = new Map<string, ReminderWithTimetable>();
  const removedReminders: Reminder[] = [];
  for (const reminder of reminders) {
    const placeId = await repository.resolvePlaceId(reminder.placeId);
    const place = await repository.getPlace(placeId);
    const duplicate = targets.get(placeId)?.reminder;
    if (!place) {
      removedReminders.push(reminder);
    } else if (duplicate) {
      duplicate.prayers = [
        ...new Set([...duplicate.prayers, ...reminder.prayers]),
      ];
    } else {
      const rows = await repository.getIqamahTimes([placeId]);
      targets.set(placeId, {
        reminder: { ...reminder, placeId, placeName: place.name },
        timetable: createTimetable(place, rows),
      });
    }
  }

  const { status, meta } = store.getState();
  return status === 'ready' && meta === stateBefore.meta
    ? { targets: [...targets.values()], removedReminders }
    : undefined;
}
