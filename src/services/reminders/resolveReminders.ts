import type { ReminderWithTimetable } from '../../domain/reminders/plannedAlert';
import type { Reminder } from '../../domain/reminders/reminder';
import type { DirectoryService } from '../directoryService';
import { loadTimetable } from '../loadTimetable';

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
  { store, repository }: DirectoryService,
  reminders: Reminder[],
): Promise<ResolvedReminders | undefined> {
  const stateBefore = store.getState();
  if (stateBefore.status !== 'ready') {
    return undefined;
  }

  const targets = new Map<string, ReminderWithTimetable>();
  const removedReminders: Reminder[] = [];
  for (const reminder of reminders) {
    const place = await repository.getPlace(reminder.placeId);
    const duplicate = place && targets.get(place.id)?.reminder;
    if (!place) {
      removedReminders.push(reminder);
    } else if (duplicate) {
      duplicate.prayers = [
        ...new Set([...duplicate.prayers, ...reminder.prayers]),
      ];
    } else {
      targets.set(place.id, {
        reminder: { ...reminder, placeId: place.id, placeName: place.name },
        timetable: await loadTimetable(repository, place),
      });
    }
  }

  return store.getState().meta === stateBefore.meta
    ? { targets: [...targets.values()], removedReminders }
    : undefined;
}
