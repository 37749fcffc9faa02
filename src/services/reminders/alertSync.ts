import type { i18n as I18n } from 'i18next';
import type { Reminder } from '../../domain/reminders/reminder';
import type { Clock } from '../../ports/Clock';
import type { ErrorReporter } from '../../ports/ErrorReporter';
import type { ReminderScheduler } from '../../ports/ReminderScheduler';
import type { DirectoryService } from '../directoryService';
import { createRemovalAlert } from './alertContent';
import type { createReminderRecords } from './reminderRecords';
import { resolveReminders, type ResolvedReminders } from './resolveReminders';
import { cancelOtherAlerts, scheduleAlerts } from './scheduleAlerts';

export type Coverage =
  /** Nothing is scheduled, or the directory is unavailable. */
  | { kind: 'unknown' }
  | { kind: 'failed' }
  /** Every alert up to `scheduledUntil` is scheduled. */
  | { kind: 'repeating' | 'limited'; scheduledUntil: number };

export interface AlertSyncDependencies {
  clock: Clock;
  directory: DirectoryService;
  i18n: I18n;
  reportError: ErrorReporter;
  scheduler: ReminderScheduler;
}

/** Returns a function that syncs once. Its calls must not overlap. */
export function createAlertSync(
  { clock, directory, i18n, reportError, scheduler }: AlertSyncDependencies,
  records: ReturnType<typeof createReminderRecords>,
): () => Promise<Coverage> {
  /** Stores the notice before showing it, so that it is shown only once. */
  async function announceRemoval({ placeId, placeName }: Reminder) {
    const mosques = await records.removedMosques.read();
    if (!mosques.some(mosque => mosque.placeId === placeId)) {
      const mosque = { placeId, placeName };
      await records.removedMosques.update(() => [...mosques, mosque]);
      await scheduler
        .displayNow(createRemovalAlert(i18n.t, mosque))
        .catch(reportError);
    }
  }

  async function storeResolution(resolved: ResolvedReminders) {
    for (const reminder of resolved.removedReminders) {
      await announceRemoval(reminder);
    }
    const reminders = resolved.targets.map(target => target.reminder);
    await records.reminders.update(stored =>
      JSON.stringify(stored) === JSON.stringify(reminders) ? stored : reminders,
    );
  }

  async function syncOnce(): Promise<Coverage> {
    const reminders = await records.reminders.read();
    const reminderIds = reminders.map(reminder => reminder.id);
    await cancelOtherAlerts(scheduler, reminderIds);

    const resolved = await resolveReminders(directory, reminders);
    if (!resolved) {
      return { kind: 'unknown' };
    }
    // Full storage must not keep the alerts from following the directory.
    await storeResolution(resolved).catch(reportError);

    const { alerts, lastOneShot, scheduledUntil } = await scheduleAlerts(
      scheduler,
      i18n.t,
      resolved.targets,
      clock.now(),
    );
    return alerts.length === 0
      ? { kind: 'unknown' }
      : { kind: lastOneShot ? 'limited' : 'repeating', scheduledUntil };
  }

  return async function syncAlerts() {
    try {
      // A fire time can pass between planning and scheduling, which the
      // scheduler rejects. The second attempt plans from the later time.
      return await syncOnce().catch(syncOnce);
    } catch (error) {
      reportError(error);
      return { kind: 'failed' };
    }
  };
}
