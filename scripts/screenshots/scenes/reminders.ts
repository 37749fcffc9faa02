import type { ReminderSettings } from '../../../src/domain/reminders/reminder';
import type { Prayer } from '../../../src/domain/types';
import type { AlertRestriction } from '../../../src/ports/NotificationPermission';
import type { Scene, SceneContext } from '../Scene';

function saveReminder(
  { page }: SceneContext,
  placeId: string,
  prayers: Prayer[],
) {
  const settings: ReminderSettings = {
    leadMinutes: 15,
    prayers,
    jumuahSessionIndex: 0,
    sound: true,
  };
  return page.evaluate(
    async args => {
      const { directory, reminders } = window.preview.services;
      await directory.checkForUpdate();
      const place = await directory.repository.getPlace(args.placeId);
      await reminders.saveReminder(place!, args.settings);
    },
    { placeId, settings },
  );
}

async function showReminders(
  context: SceneContext,
  restrictions: AlertRestriction[] = [],
) {
  await context.page.evaluate(value => {
    window.preview.fakes.notificationPermission.restrictions = value;
  }, restrictions);
  await saveReminder(context, 'salam', ['fajr', 'maghrib', 'isha']);
  await saveReminder(context, 'bayside', ['jumuah']);
  await context.navigate('Tabs', { screen: 'Reminders' });
}

async function swipeReminder({ page }: SceneContext) {
  const row = page.getByRole('button', { name: /^Bayside/ }).last();
  await row.scrollIntoViewIfNeeded();
  const box = (await row.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  await session.send('Input.synthesizeScrollGesture', {
    x: box.x + box.width - 40,
    y: box.y + 30,
    xDistance: -140,
    gestureSourceType: 'touch',
  });
}

async function showMosque(
  context: SceneContext,
  placeId: string,
  text: string,
) {
  await context.navigate('PlaceDetail', { placeId });
  await context.page
    .getByText(text)
    .evaluate(element =>
      element.parentElement?.parentElement?.parentElement?.scrollIntoView(),
    );
}

export const scenes: Scene[] = [
  { name: 'reminders', prepare: showReminders },
  {
    name: 'reminders-empty',
    prepare: ({ navigate }) => navigate('Tabs', { screen: 'Reminders' }),
  },
  {
    name: 'reminders-swiped',
    async prepare(context) {
      await showReminders(context);
      await swipeReminder(context);
    },
  },
  {
    name: 'reminders-denied',
    prepare: context => showReminders(context, ['notifications']),
  },
  {
    name: 'reminders-android-limits',
    prepare: context =>
      showReminders(context, ['exactAlarms', 'battery', 'autostart']),
  },
  {
    name: 'reminders-mosque-removed',
    async prepare(context) {
      await showReminders(context);
      await context.page.evaluate(() => {
        const { api } = window.preview.fakes;
        const { meta, places, iqamahTimes } = api.snapshot;
        api.snapshot = {
          ...api.snapshot,
          meta: {
            ...meta,
            version: meta.version + 1,
            placeCount: places.length - 1,
          },
          places: places.filter(place => place.id !== 'salam'),
          iqamahTimes: iqamahTimes.filter(row => row.placeId !== 'salam'),
        };
        return window.preview.services.directory.checkForUpdate({
          force: true,
        });
      });
    },
  },
  {
    name: 'reminder-settings',
    prepare: ({ navigate }) =>
      navigate('ReminderSettings', { placeId: 'salam' }),
  },
  {
    name: 'reminder-settings-sessions',
    async prepare(context) {
      await saveReminder(context, 'bayside', ['jumuah']);
      await context.navigate('ReminderSettings', { placeId: 'bayside' });
    },
  },
  {
    name: 'reminder-settings-denied',
    settings: { alerts: 'notifications' },
    async prepare({ navigate, page, t }) {
      await navigate('ReminderSettings', { placeId: 'salam' });
      await page
        .getByRole('button', { name: t('reminders.settings.save') })
        .click();
    },
  },
  {
    name: 'reminder-settings-unavailable',
    prepare: ({ navigate }) =>
      navigate('ReminderSettings', { placeId: 'gone' }),
  },
  {
    name: 'iqamah-table',
    async prepare(context) {
      await saveReminder(context, 'salam', ['isha']);
      await showMosque(context, 'salam', context.t('iqamah.titleToday'));
    },
  },
  {
    name: 'iqamah-table-night',
    settings: { time: '2027-01-11T21:00' },
    prepare: context =>
      showMosque(context, 'salam', context.t('iqamah.titleToday')),
  },
  {
    name: 'iqamah-jumuah-only',
    prepare: context =>
      showMosque(context, 'bayside', context.t('iqamah.titleToday')),
  },
  {
    name: 'iqamah-no-timetable',
    prepare: context =>
      showMosque(context, 'nur', context.t('iqamah.noTimetable.title')),
  },
];
