import { millisecondsInDay } from 'date-fns/constants';
import { formatIsoDate, getDayNumber } from '../../../src/domain/manilaTime';
import {
  createInitialSettings,
  type ReminderSettings,
} from '../../../src/domain/reminders/reminder';
import {
  PRAYERS,
  type IqamahTime,
  type Place,
} from '../../../src/domain/types';
import { createServices } from '../../../src/services/createServices';
import { refreshOffline } from '../../../src/services/lifecycle';
import { buildSnapshot } from '../../factories/directory';
import { mosque } from '../../factories/iqamah';
import { createTestDevice } from '../../helpers/createTestDevice';
import { parseManilaTime } from '../../helpers/time';

export const OPEN_APP_TEXT = 'Open the app to keep reminders running';

/** `npm test` runs this directory in three time zones. */
export const hasDaylightSaving =
  new Date(2027, 0).getTimezoneOffset() !==
  new Date(2027, 6).getTimezoneOffset();

/** Formats a timestamp as "YYYY-MM-DD HH:mm" in Asia/Manila. */
function formatManilaTime(timestamp: number): string {
  const time = new Date(timestamp + millisecondsInDay / 3).toISOString();
  return `${formatIsoDate(getDayNumber(timestamp))} ${time.slice(11, 16)}`;
}

interface Options {
  time?: string;
  places?: Place[];
  platform?: 'ios' | 'android';
}

/** Starts the services, without a UI, on a phone that has the directory. */
export async function createAlertDevice(
  iqamahTimes: IqamahTime[],
  { time = '2027-01-11 00:30', places = [mosque], platform }: Options = {},
) {
  const snapshot = buildSnapshot(places, { iqamahTimes });
  const device = createTestDevice({ snapshot, time, platform });
  const { clock, scheduler, server } = device;
  const phone = {
    ...device,
    services: createServices(device),

    getState: () => phone.services.reminders.store.getState(),
    sync: () => phone.services.reminders.syncScheduledAlerts(),

    saveReminder: (settings: Partial<ReminderSettings> = {}, place = mosque) =>
      phone.services.reminders.saveReminder(place, {
        ...createInitialSettings([...PRAYERS]),
        ...settings,
      }),

    /** Starts a new process, which shares only storage and pending alerts. */
    async restart() {
      phone.services = createServices(device);
      await refreshOffline(phone.services);
    },

    async publish(...[newPlaces, options]: Parameters<typeof buildSnapshot>) {
      const version = server.snapshot.meta.version + 1;
      server.snapshot = buildSnapshot(newPlaces, { ...options, version });
      await phone.services.directory.checkForUpdate({ force: true });
      await phone.sync();
    },

    setTime: (dateTime: string) => clock.setTime(parseManilaTime(dateTime)),
    advanceDays: (dayCount: number) =>
      clock.advance(dayCount * millisecondsInDay),

    /** Returns the Asia/Manila times of the iqamah alerts delivered so far. */
    listDeliveryTimes: () =>
      scheduler
        .listDelivered()
        .filter(alert => alert.prayer)
        .map(alert => formatManilaTime(alert.deliveredAt)),

    listPendingTimes: async () =>
      (await scheduler.listPending()).map(({ fireAt }) =>
        formatManilaTime(fireAt),
      ),
  };
  await phone.services.directory.checkForUpdate();
  return phone;
}
