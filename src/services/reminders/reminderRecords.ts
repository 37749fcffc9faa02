import { z } from 'zod';
import { reminderSchema } from '../../domain/reminders/reminder';
import type { KeyValueStorage } from '../../ports/KeyValueStorage';
import { createStoredList } from '../../storage/storedRecord';

const removedMosqueSchema = reminderSchema.pick({
  placeId: true,
  placeName: true,
});

/** A mosque that left the directory, kept until the user dismisses the notice. */
export type RemovedMosque = z.infer<typeof removedMosqueSchema>;

export function createReminderRecords(storage: KeyValueStorage) {
  return {
    reminders: createStoredList(storage, 'reminders', reminderSchema),
    removedMosques: createStoredList(
      storage,
      'removedMosques',
      removedMosqueSchema,
    ),
  };
}
