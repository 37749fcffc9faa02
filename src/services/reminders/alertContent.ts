import { millisecondsInHour } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import { isPhoneOnManilaTime } from '../../domain/reminders/phoneTimeZone';
import type { PlannedAlert } from '../../domain/reminders/plannedAlert';
import { formatClockTime } from '../../i18n/formatter';
import type {
  AlertContent,
  ScheduledAlert,
} from '../../ports/ReminderScheduler';
import type { RemovedMosque } from './reminderRecords';

// Android drops the new notifications of an app that is displaying 50, so
// alerts that the user never clears must not accumulate.
const DISPLAY_DURATION_MS = 12 * millisecondsInHour;

function getChannel(t: TFunction, sound: boolean) {
  const channelName = sound
    ? t('reminders.alert.soundChannel')
    : t('reminders.alert.silentChannel');
  return { sound, channelName };
}

/** The text gives a clock time, which stays true when delivery is late. */
export function createScheduledAlert(
  t: TFunction,
  { id, reminder, iqamah, fireAt, repeat }: PlannedAlert,
  isLastOneShot: boolean,
): ScheduledAlert {
  const title = t('iqamah.iqamahAt', {
    prayer: t(`common.prayers.${iqamah.prayer}`),
    time: formatClockTime(iqamah.minuteOfDay),
  });
  const bodyParts = [
    reminder.placeName,
    !isPhoneOnManilaTime(fireAt) && t('iqamah.philippineTime'),
    isLastOneShot && t('reminders.alert.openApp'),
  ];
  return {
    id,
    title,
    body: bodyParts.filter(Boolean).join(' · '),
    ...getChannel(t, reminder.sound),
    placeId: reminder.placeId,
    displayDurationMs: isLastOneShot ? undefined : DISPLAY_DURATION_MS,
    reminderId: reminder.id,
    prayer: iqamah.prayer,
    fireAt,
    repeat,
  };
}

export function createRemovalAlert(
  t: TFunction,
  { placeId, placeName }: RemovedMosque,
): AlertContent {
  return {
    id: `removed:${placeId}`,
    title: t('reminders.removed.title'),
    body: t('reminders.removed.message', { name: placeName }),
    ...getChannel(t, true),
  };
}

export function createTestAlert(t: TFunction, sound: boolean): AlertContent {
  return {
    id: 'test',
    title: t('reminders.test.title'),
    body: t('reminders.test.body'),
    ...getChannel(t, sound),
  };
}
