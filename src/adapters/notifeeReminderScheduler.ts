import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  AlertContent,
  ReminderScheduler,
  ScheduledAlert,
} from '../ports/ReminderScheduler';
import { lightColors } from '../styles/colors';

const REPEAT_FREQUENCIES = {
  daily: RepeatFrequency.DAILY,
  weekly: RepeatFrequency.WEEKLY,
};

/** Notifee renders titles and bodies as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

/** Creates the Android channel of `content`, or renames it. */
async function prepareNotification(
  content: AlertContent,
): Promise<Notification> {
  // The validators reject `sound: undefined`, so silence omits the key.
  const sound = content.sound ? { sound: 'default' } : {};
  // The sound of a channel is immutable, so each setting has its own channel.
  const channelId = content.sound ? 'iqamah-sound' : 'iqamah-silent';
  await notifee.createChannel({
    id: channelId,
    name: content.channelName,
    importance: AndroidImportance.HIGH,
    ...sound,
  });

  const body = escapeText(content.body);
  return {
    id: content.id,
    title: escapeText(content.title),
    body,
    data: { contentV1: JSON.stringify(content) },
    android: {
      channelId,
      category: AndroidCategory.REMINDER,
      color: lightColors.accent,
      importance: AndroidImportance.HIGH,
      pressAction: { id: 'default' },
      showTimestamp: true,
      smallIcon: 'ic_notification',
      style: { type: AndroidStyle.BIGTEXT, text: body },
      timeoutAfter: content.displayDurationMs,
      ...sound,
    },
    ios: { interruptionLevel: 'timeSensitive', ...sound },
  };
}

function readContent<Content extends AlertContent>(
  notification: Notification | undefined,
): Content | undefined {
  const json = notification?.data?.contentV1;
  return typeof json === 'string' ? JSON.parse(json) : undefined;
}

/** Without the permission, Android stores an exact alarm but never arms it. */
async function getAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

/**
 * Registers Notifee's event handlers, so call it once, at module scope.
 * `onDelivery` runs after each delivered alert: always on Android, where it may
 * run without a UI, and in the foreground on iOS.
 */
export function createNotifeeReminderScheduler(
  onDelivery: () => Promise<void>,
): ReminderScheduler {
  const tapListeners = new Set<(placeId: string) => void>();
  let unhandledPlaceId: string | undefined;
  let hasSeenTap = false;

  function handleTap(placeId: string | undefined): void {
    hasSeenTap = true;
    if (tapListeners.size === 0) {
      unhandledPlaceId = placeId;
    } else if (placeId !== undefined) {
      tapListeners.forEach(listener => listener(placeId));
    }
  }

  // Scheduling emits events too, so handling any other type would recurse.
  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handleTap(readContent(detail.notification)?.placeId);
    } else if (type === EventType.DELIVERED) {
      await onDelivery();
    }
  }

  // iOS reports a launch tap as a PRESS event. Android also keeps it, and
  // returns it on every call, so only a process that has seen no tap asks.
  async function handleLaunchTap(): Promise<void> {
    if (!hasSeenTap && Platform.OS === 'android') {
      const launch = await notifee.getInitialNotification();
      if (launch) {
        handleTap(readContent(launch.notification)?.placeId);
      }
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    maxPendingCount: Platform.OS === 'android' ? 50 : 60,
    canDeliverLate: Platform.OS === 'android',

    async schedule(alert) {
      await notifee.createTriggerNotification(
        await prepareNotification(alert),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: alert.fireAt,
          repeatFrequency: alert.repeat && REPEAT_FREQUENCIES[alert.repeat],
          alarmManager: { type: await getAlarmType() },
        },
      );
    },

    cancel: id => notifee.cancelTriggerNotification(id),

    async listPending() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.flatMap(
        ({ notification }) => readContent<ScheduledAlert>(notification) ?? [],
      );
    },

    async displayNow(content) {
      await notifee.displayNotification(await prepareNotification(content));
    },

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (unhandledPlaceId !== undefined) {
        listener(unhandledPlaceId);
        unhandledPlaceId = undefined;
      }
      handleLaunchTap();
      return () => tapListeners.delete(listener);
    },
  };
}
