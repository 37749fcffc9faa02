import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import {
  reminderSchema,
  type Reminder,
  type ReminderSettings,
} from '../../domain/reminders/reminder';
import type { Place } from '../../domain/types';
import type { KeyValueStorage } from '../../ports/KeyValueStorage';
import type {
  AlertRestriction,
  NotificationPermission,
} from '../../ports/NotificationPermission';
import { createTestAlert } from './alertContent';
import {
  createAlertSync,
  type AlertSyncDependencies,
  type Coverage,
} from './alertSync';
import { createReminderRecords, type RemovedMosque } from './reminderRecords';
import { cancelOtherAlerts } from './scheduleAlerts';

interface RemindersState {
  /** False until the stored reminders have been read, or the read has failed. */
  isLoaded: boolean;
  reminders: Reminder[];
  removedMosques: RemovedMosque[];
  restrictions: AlertRestriction[];
  coverage: Coverage;
}

interface Dependencies extends AlertSyncDependencies {
  notificationPermission: NotificationPermission;
  storage: KeyValueStorage;
}

/** Each edit rejects, and changes nothing, when it cannot be stored. */
export function createRemindersService(dependencies: Dependencies) {
  const { clock, i18n, notificationPermission, reportError, scheduler } =
    dependencies;
  const records = createReminderRecords(dependencies.storage);
  const syncAlerts = createAlertSync(dependencies, records);
  const mutex = new Mutex();
  const store = createStore<RemindersState>(() => ({
    isLoaded: false,
    reminders: [],
    removedMosques: [],
    restrictions: [],
    coverage: { kind: 'unknown' },
  }));
  records.reminders.store.subscribe(reminders =>
    store.setState({ reminders, isLoaded: true }),
  );
  records.removedMosques.store.subscribe(removedMosques =>
    store.setState({ removedMosques }),
  );

  async function refreshRestrictions(): Promise<void> {
    const restrictions = await notificationPermission.listRestrictions();
    store.setState({ restrictions });
  }

  async function requestPermission(): Promise<boolean> {
    await notificationPermission.request();
    await refreshRestrictions();
    return !store.getState().restrictions.includes('notifications');
  }

  /** Runs `edit` and then a sync, without another edit or sync in between. */
  function syncAfter(edit: () => Promise<unknown>): Promise<void> {
    return mutex.runExclusive(async () => {
      await edit();
      store.setState({ coverage: await syncAlerts(), isLoaded: true });
    });
  }

  function putReminder(reminder: Reminder) {
    return records.reminders.update(reminders =>
      reminders.some(({ placeId }) => placeId === reminder.placeId)
        ? reminders.map(stored =>
            stored.placeId === reminder.placeId
              ? { ...reminder, id: stored.id, createdAt: stored.createdAt }
              : stored,
          )
        : [...reminders, reminder],
    );
  }

  return {
    store,

    /** Never rejects. Safe to call twice or concurrently. */
    syncScheduledAlerts: () =>
      syncAfter(() =>
        Promise.all([
          refreshRestrictions(),
          records.removedMosques.read(),
        ]).catch(reportError),
      ),

    /**
     * Creates or replaces the reminder of `place`, also when notifications are
     * denied. Resolves to whether they are allowed.
     */
    async saveReminder(
      place: Pick<Place, 'id' | 'name'>,
      settings: ReminderSettings,
    ): Promise<boolean> {
      const reminder = reminderSchema.parse({
        ...settings,
        id: createUuid(),
        placeId: place.id,
        placeName: place.name,
        createdAt: new Date(clock.now()).toISOString(),
      });
      const isAllowed = await requestPermission();
      await syncAfter(() => putReminder(reminder));
      return isAllowed;
    },

    deleteReminder: (reminderId: string) =>
      syncAfter(() =>
        records.reminders.update(reminders =>
          reminders.filter(({ id }) => id !== reminderId),
        ),
      ),

    /** Undoes `deleteReminder`. */
    restoreReminder: (reminder: Reminder) =>
      syncAfter(() => putReminder(reminder)),

    dismissRemovedMosque: (placeId: string) =>
      syncAfter(() =>
        records.removedMosques.update(mosques =>
          mosques.filter(mosque => mosque.placeId !== placeId),
        ),
      ),

    /** Also rejects when an alert cannot be cancelled. */
    deleteAll: () =>
      syncAfter(async () => {
        await records.reminders.clear();
        await records.removedMosques.clear();
        await cancelOtherAlerts(scheduler, []);
      }),

    /** Resolves to false, without an alert, when notifications are denied. */
    async sendTestAlert(): Promise<boolean> {
      const isAllowed = await requestPermission();
      if (isAllowed) {
        const sound = store.getState().reminders.some(item => item.sound);
        await scheduler.displayNow(createTestAlert(i18n.t, sound));
      }
      return isAllowed;
    },

    openSettings: (restriction: AlertRestriction) =>
      notificationPermission.openSettings(restriction).catch(reportError),

    /** Reports the tap that launched the app to the first listener. */
    subscribeToAlertTaps: (listener: (placeId: string) => void) =>
      scheduler.subscribeToTaps(listener),
  };
}
