import type * as NotifeePackage from '@notifee/react-native';
import type * as PermissionAdapter from '../../../src/adapters/notifeeNotificationPermission';
import type * as SchedulerAdapter from '../../../src/adapters/notifeeReminderScheduler';
import { buildScheduledAlert } from '../../factories/iqamah';

const SET_AND_ALLOW_WHILE_IDLE = 1;
const SET_EXACT_AND_ALLOW_WHILE_IDLE = 3;

/** Loads Notifee's own JavaScript, with its validators, on a mock native module. */
function loadAdapters(platform: 'ios' | 'android') {
  jest.resetModules();
  const createMethod = (result?: unknown) =>
    jest.fn().mockResolvedValue(result);
  const native = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotificationsWithIds: createMethod(),
    createChannel: createMethod(),
    createTriggerNotification: createMethod(),
    displayNotification: createMethod(),
    getChannels: createMethod([]),
    getInitialNotification: createMethod(null),
    getNotificationSettings: createMethod({
      authorizationStatus: 1,
      android: { alarm: 1 },
    }),
    getPowerManagerInfo: createMethod({ activity: null }),
    getTriggerNotifications: createMethod([]),
    isBatteryOptimizationEnabled: createMethod(false),
    openNotificationSettings: createMethod(),
  };
  const { Linking, NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = native;

  const {
    default: notifee,
    EventType,
  }: typeof NotifeePackage = require('@notifee/react-native');
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const schedulerAdapter: typeof SchedulerAdapter = require('../../../src/adapters/notifeeReminderScheduler');
  const permissionAdapter: typeof PermissionAdapter = require('../../../src/adapters/notifeeNotificationPermission');
  const onDelivery = createMethod();
  const scheduler = schedulerAdapter.createNotifeeReminderScheduler(onDelivery);

  async function scheduleAlert(
    overrides?: Parameters<typeof buildScheduledAlert>[0],
  ) {
    await scheduler.schedule(buildScheduledAlert(overrides));
    const [notification, trigger] =
      native.createTriggerNotification.mock.lastCall;
    return { notification, trigger };
  }

  async function emitEvent(type: keyof typeof EventType) {
    const { notification } = await scheduleAlert();
    await onBackgroundEvent.mock.lastCall?.[0]({
      type: EventType[type],
      detail: { notification },
    });
  }

  async function subscribeToTaps() {
    const listener = jest.fn();
    scheduler.subscribeToTaps(listener);
    await new Promise(setImmediate);
    return listener;
  }

  const permission = permissionAdapter.notifeeNotificationPermission;
  return {
    emitEvent,
    Linking,
    native,
    onDelivery,
    permission,
    scheduleAlert,
    scheduler,
    subscribeToTaps,
  };
}

describe('scheduling on Android', () => {
  test.each([
    ['allowed', 1, SET_EXACT_AND_ALLOW_WHILE_IDLE],
    ['denied', 0, SET_AND_ALLOW_WHILE_IDLE],
  ])(
    'arms an alarm that works in Doze when exact alarms are %s',
    async (_name, alarm, expectedType) => {
      const { native, scheduleAlert } = loadAdapters('android');
      native.getNotificationSettings.mockResolvedValue({ android: { alarm } });

      expect((await scheduleAlert()).trigger.alarmManager).toEqual({
        type: expectedType,
      });
    },
  );

  test.each([
    [undefined, -1],
    ['daily', 1],
    ['weekly', 2],
  ] as const)(
    'maps repeat %s to frequency %i',
    async (repeat, expectedFrequency) => {
      const { trigger } = await loadAdapters('android').scheduleAlert({
        repeat,
      });

      expect(trigger.repeatFrequency).toBe(expectedFrequency);
    },
  );

  test('uses separate channels for sound and silence', async () => {
    const { native, scheduleAlert } = loadAdapters('android');
    await scheduleAlert({ sound: true });
    const { notification } = await scheduleAlert({ sound: false });

    expect(
      native.createChannel.mock.calls.map(([{ id, sound }]) => [id, sound]),
    ).toEqual([
      ['iqamah-sound', 'default'],
      ['iqamah-silent', undefined],
    ]);
    expect(notification.android.channelId).toBe('iqamah-silent');
  });

  test('sets the icon and a press action that opens the app', async () => {
    const { notification } = await loadAdapters('android').scheduleAlert();

    expect(notification.android).toMatchObject({
      smallIcon: 'ic_notification',
      pressAction: { id: 'default', launchActivity: 'default' },
    });
  });

  test('removes a displayed alert after its display duration', async () => {
    const { notification } = await loadAdapters('android').scheduleAlert({
      displayDurationMs: 60_000,
    });

    expect(notification.android.timeoutAfter).toBe(60_000);
  });

  test("escapes a mosque's name, which Notifee renders as HTML", async () => {
    const { notification } = await loadAdapters('android').scheduleAlert({
      body: '<b>A & B',
    });

    expect(notification.body).toBe('&lt;b>A &amp; B');
  });

  test('lists a pending alert as it was scheduled', async () => {
    const { native, scheduleAlert, scheduler } = loadAdapters('android');
    const overrides = { body: 'A & B', repeat: 'daily' } as const;
    native.getTriggerNotifications.mockResolvedValue([
      await scheduleAlert(overrides),
    ]);

    expect(await scheduler.listPending()).toEqual([
      buildScheduledAlert(overrides),
    ]);
  });

  test('cancels the trigger and leaves a displayed alert', async () => {
    const { native, scheduler } = loadAdapters('android');
    await scheduler.cancel('id');

    const triggerOnly = 2;
    expect(native.cancelAllNotificationsWithIds).toHaveBeenCalledWith(
      ['id'],
      triggerOnly,
      null,
    );
  });
});

describe('scheduling on iOS', () => {
  test.each([
    [true, 'default'],
    [false, undefined],
  ])(
    'sound %s plays %s in a time-sensitive alert',
    async (sound, expectedSound) => {
      const { notification } = await loadAdapters('ios').scheduleAlert({
        sound,
      });

      expect(notification.ios.sound).toBe(expectedSound);
      expect(notification.ios.interruptionLevel).toBe('timeSensitive');
    },
  );

  test('leaves the text unescaped', async () => {
    const { notification } = await loadAdapters('ios').scheduleAlert({
      body: 'A & B',
    });

    expect(notification.body).toBe('A & B');
  });
});

describe('events', () => {
  test.each([
    ['DELIVERED', 1],
    ['TRIGGER_NOTIFICATION_CREATED', 0],
  ] as const)('%s causes %i top-ups', async (type, expectedCount) => {
    const { emitEvent, onDelivery } = loadAdapters('android');
    await emitEvent(type);

    expect(onDelivery).toHaveBeenCalledTimes(expectedCount);
  });

  test('a tap reaches the listener', async () => {
    const { emitEvent, subscribeToTaps } = loadAdapters('ios');
    const listener = await subscribeToTaps();
    await emitEvent('PRESS');

    expect(listener.mock.calls).toEqual([['as-salam']]);
  });

  test('a tap before the UI has mounted reaches only the first listener', async () => {
    const { emitEvent, subscribeToTaps } = loadAdapters('ios');
    await emitEvent('PRESS');

    expect((await subscribeToTaps()).mock.calls).toEqual([['as-salam']]);
    expect(await subscribeToTaps()).not.toHaveBeenCalled();
  });

  test("Android's launch notification reaches only the first listener", async () => {
    const { native, scheduleAlert, subscribeToTaps } = loadAdapters('android');
    native.getInitialNotification.mockResolvedValue(await scheduleAlert());

    expect((await subscribeToTaps()).mock.calls).toEqual([['as-salam']]);
    expect(await subscribeToTaps()).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  test.each([
    [-1, ['notifications']],
    [0, ['notifications']],
    [1, []],
  ])(
    'iOS authorization status %i gives %j',
    async (authorizationStatus, expected) => {
      const { native, permission } = loadAdapters('ios');
      native.getNotificationSettings.mockResolvedValue({ authorizationStatus });

      expect(await permission.listRestrictions()).toEqual(expected);
    },
  );

  test('reports every Android restriction', async () => {
    const { native, permission } = loadAdapters('android');
    native.getNotificationSettings.mockResolvedValue({
      authorizationStatus: 0,
      android: { alarm: 0 },
    });
    native.getChannels.mockResolvedValue([
      { id: 'iqamah-sound', blocked: true },
    ]);
    native.isBatteryOptimizationEnabled.mockResolvedValue(true);
    native.getPowerManagerInfo.mockResolvedValue({
      activity: 'AutoStartActivity',
    });

    expect(await permission.listRestrictions()).toEqual([
      'notifications',
      'channel',
      'exactAlarms',
      'battery',
      'autostart',
    ]);
  });

  test("opens the blocked channel's settings", async () => {
    const { native, permission } = loadAdapters('android');
    native.getChannels.mockResolvedValue([
      { id: 'iqamah-sound', blocked: false },
      { id: 'iqamah-silent', blocked: true },
    ]);
    await permission.openSettings('channel');

    expect(native.openNotificationSettings).toHaveBeenCalledWith(
      'iqamah-silent',
    );
  });

  test("opens the app's settings through Linking on iOS", async () => {
    const { Linking, permission } = loadAdapters('ios');
    await permission.openSettings('notifications');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
