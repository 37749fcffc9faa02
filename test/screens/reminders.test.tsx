import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPlace, buildSnapshot } from '../factories/directory';
import { buildDatedRows, buildFixedRows, mosque } from '../factories/iqamah';
import { pressButton } from '../helpers/pressButton';
import { enableReminder, openMosque } from '../helpers/reminders';
import { advanceTimers, launchApp, renderApp } from '../helpers/renderApp';
import { parseManilaTime } from '../helpers/time';

const ROW_NAME = /^Masjid As-Salam, Today/;
const januaryRows = buildDatedRows().filter(row => row.validFrom < '2027-02');

async function openReminders(rows = buildFixedRows({ isha: '19:30' })) {
  const app = await openMosque(rows);
  await enableReminder();
  await pressButton('Back');
  await app.navigate('Tabs', { screen: 'Reminders' });

  async function enterForeground() {
    await act(async () => app.device.foreground.enterForeground());
    await advanceTimers();
  }
  return { ...app, enterForeground };
}

test('the empty state leads to the list of mosques', async () => {
  const snapshot = buildSnapshot([
    mosque,
    buildPlace({ name: 'Satti Corner' }),
  ]);
  const app = await renderApp({ snapshot });
  await app.navigate('Tabs', { screen: 'Reminders' });

  await pressButton('Find a mosque');

  expect(screen.getByText(mosque.name)).toBeOnTheScreen();
  expect(screen.queryByText('Satti Corner')).toBeNull();
});

test('a reminder shows its next fire time', async () => {
  await openReminders();

  expect(screen.getByText('Next reminder · in 33 min')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {
      name: 'Masjid As-Salam, Today 7:15 PM, 15 min before, Isha',
    }),
  ).toBeOnTheScreen();
});

test('an edit shows in the list after saving', async () => {
  await openReminders();

  await pressButton(ROW_NAME);
  await pressButton('More minutes');
  await pressButton('Save reminder');

  expect(
    screen.getByRole('button', { name: /Today 7:10 PM, 20 min before/ }),
  ).toBeOnTheScreen();
});

test.each<[string, () => Promise<void>]>([
  [
    'the swipe button',
    () => pressButton('Delete the reminder for Masjid As-Salam'),
  ],
  [
    'the accessibility action',
    async () => {
      fireEvent(
        screen.getByRole('button', { name: ROW_NAME }),
        'accessibilityAction',
      );
      await advanceTimers();
    },
  ],
  [
    "the settings screen's button",
    async () => {
      await pressButton(ROW_NAME);
      await pressButton('Delete reminder');
    },
  ],
])('%s deletes a reminder', async (_name, deleteReminder) => {
  const { device } = await openReminders();

  await deleteReminder();

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  expect(await device.scheduler.listPending()).toEqual([]);
});

test('Undo restores a deleted reminder and its alerts', async () => {
  const { device } = await openReminders();
  const expectedAlerts = await device.scheduler.listPending();
  await pressButton(/^Delete the reminder/);

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: ROW_NAME })).toBeOnTheScreen();
  expect(await device.scheduler.listPending()).toEqual(expectedAlerts);
});

test('the coverage date of dated times is that of the last alert', async () => {
  const { device } = await openReminders(januaryRows);

  expect(
    screen.getByText('Alerts are set until 23 Jan 2027, 5:45 PM'),
  ).toBeOnTheScreen();
  expect((await device.scheduler.listPending()).at(-1)?.fireAt).toBe(
    parseManilaTime('2027-01-23 17:45'),
  );
});

test('returning to the foreground extends the coverage date', async () => {
  const { device, enterForeground } = await openReminders(januaryRows);
  device.clock.setTime(parseManilaTime('2027-01-16 18:42'));

  await enterForeground();

  expect(screen.getByText(/until 28 Jan 2027/)).toBeOnTheScreen();
});

test('fixed times are covered for a year', async () => {
  await openReminders();

  expect(
    screen.getByText('Alerts are set until at least 9 Jan 2028'),
  ).toBeOnTheScreen();
});

test.each([
  ['notifications', 'Notifications are off in Settings'],
  ['channel', 'A type of reminder is turned off'],
  ['exactAlarms', 'Alerts may arrive late'],
  ['battery', 'Battery saving may stop alerts'],
] as const)('the %s warning opens its setting', async (restriction, title) => {
  const { device, enterForeground } = await openReminders();
  device.notificationPermission.restrictions = [restriction];
  await enterForeground();

  await pressButton('Open Settings');

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(device.notificationPermission.openedSettings).toEqual([restriction]);
});

test('no coverage date is claimed while notifications are off', async () => {
  const { device, enterForeground } = await openReminders();
  device.notificationPermission.restrictions = ['notifications'];

  await enterForeground();

  expect(screen.queryByText(/^Alerts are set/)).toBeNull();
});

test('a failed sync is shown until Retry succeeds', async () => {
  const { device, enterForeground } = await openReminders();
  const schedule = jest
    .spyOn(device.scheduler, 'schedule')
    .mockRejectedValue(new Error('refused'));
  await enterForeground();
  expect(screen.getByText('Some alerts couldn’t be set')).toBeOnTheScreen();

  schedule.mockRestore();
  await pressButton('Retry');

  expect(screen.getByText(/^Alerts are set/)).toBeOnTheScreen();
});

test('a test alert is delivered', async () => {
  const { device } = await openReminders();

  await pressButton('Send a test alert');

  expect(device.scheduler.listDelivered()).toMatchObject([
    { title: 'Test alert', sound: true },
  ]);
});

test("a removed mosque's notice stays until it is dismissed", async () => {
  const { device, enterForeground } = await openReminders();
  device.server.snapshot = buildSnapshot([buildPlace()], { version: 2 });
  device.clock.setTime(parseManilaTime('2027-01-13 08:00'));
  await enterForeground();
  expect(screen.getByText('Reminder cancelled')).toBeOnTheScreen();

  await pressButton('Dismiss');

  expect(screen.queryByText('Reminder cancelled')).toBeNull();
});

test('reminders stay listed when the directory is lost offline', async () => {
  const { device, unmount } = await openReminders();
  unmount();
  device.network.setOnline(false);
  await device.database.deleteFile();

  await (await launchApp(device)).navigate('Tabs', { screen: 'Reminders' });

  expect(screen.getByText(mosque.name)).toBeOnTheScreen();
  expect(screen.getByText('Iqamah times are unavailable')).toBeOnTheScreen();
});

describe('tapping an alert opens the mosque', () => {
  const expectedRoute = { name: 'PlaceDetail', params: { placeId: mosque.id } };

  test('while the app runs', async () => {
    const { device, navigationRef } = await openReminders();
    const [alert] = await device.scheduler.listPending();

    await act(async () => device.scheduler.tapAlert(alert!));
    await advanceTimers();

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  test('from a cold start', async () => {
    const { device, unmount } = await openReminders();
    unmount();
    device.scheduler.tapAlert((await device.scheduler.listPending())[0]!);

    const { navigationRef } = await launchApp(device);

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  });
});
