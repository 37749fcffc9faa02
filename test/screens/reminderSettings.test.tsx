import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildFixedRows, buildRow } from '../factories/iqamah';
import type { DeviceOptions } from '../helpers/createTestDevice';
import { pressButton, pressControl } from '../helpers/pressButton';
import { enableReminder, openMosque } from '../helpers/reminders';
import { advanceTimers } from '../helpers/renderApp';
import { parseManilaTime } from '../helpers/time';

const ishaRows = buildFixedRows({ isha: '19:30' });
const DENIED_TEXT = 'Notifications are off in Settings';

async function openSettings(rows = ishaRows, options?: DeviceOptions) {
  const app = await openMosque(rows, options);
  await pressControl('switch', 'Remind me before iqamah');
  return app;
}

test('starts with every prayer that has a time, and shows its alert time', async () => {
  await openSettings(buildFixedRows({ fajr: '05:25', jumuah: '12:15' }));

  expect(screen.getByRole('switch', { name: 'Fajr, 5:10 AM' })).toBeChecked();
  expect(
    screen.getByRole('switch', { name: "Jumu'ah, Fri 12:00 PM" }),
  ).toBeChecked();
  expect(
    screen.getByRole('switch', { name: 'Asr, No time listed' }),
  ).toBeDisabled();
});

test("says that the first alert is tomorrow when today's has passed", async () => {
  await openSettings(ishaRows, { time: '2027-01-11 19:20' });

  expect(
    screen.getByText('First alert: Tomorrow, 7:15 PM (Isha)'),
  ).toBeOnTheScreen();
});

test('the lead time stops at 5 minutes', async () => {
  await openSettings();

  await pressButton('Fewer minutes');
  await pressButton('Fewer minutes');

  expect(screen.getByRole('switch', { name: 'Isha, 7:25 PM' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Fewer minutes' })).toBeDisabled();
});

test('cannot be saved without a prayer', async () => {
  await openSettings();

  await pressControl('switch', /^Isha/);

  expect(screen.getByText('Turn on at least one prayer')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save reminder' })).toBeDisabled();
});

test('saves the lead time, the prayers and the sound', async () => {
  const { device } = await openSettings(
    buildFixedRows({ fajr: '05:25', isha: '19:30' }),
  );

  await pressButton('More minutes');
  await pressControl('switch', /^Fajr/);
  await pressControl('switch', 'Sound');
  await pressButton('Save reminder');

  expect(await device.scheduler.listPending()).toMatchObject([
    {
      prayer: 'isha',
      sound: false,
      fireAt: parseManilaTime('2027-01-11 19:10'),
    },
  ]);
});

test("saves the chosen Jumu'ah session", async () => {
  const { device } = await openSettings([
    buildRow('jumuah', { time: '12:15' }),
    buildRow('jumuah', { time: '13:15', sessionIndex: 1 }),
  ]);

  fireEvent.press(screen.getByRole('radio', { name: '1:15 PM' }));
  await pressButton('Save reminder');

  expect(await device.scheduler.listPending()).toMatchObject([
    { fireAt: parseManilaTime('2027-01-15 13:00') },
  ]);
});

test('saving asks for permission and returns to Detail with the toggle on', async () => {
  const { device } = await openSettings();

  await pressButton('Save reminder');

  expect(device.notificationPermission.requestCount).toBe(1);
  expect(
    screen.getByRole('switch', { name: 'Remind me before iqamah' }),
  ).toBeChecked();
});

test("switching Detail's toggle off cancels the alerts", async () => {
  const { device } = await openMosque(ishaRows);
  await enableReminder();

  await pressControl('switch', 'Remind me before iqamah');

  expect(await device.scheduler.listPending()).toEqual([]);
});

test('full storage shows an error and keeps the form', async () => {
  const { device } = await openSettings();
  await pressButton('More minutes');
  device.storage.isFull = true;

  await pressButton('Save reminder');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByText('20 min')).toBeOnTheScreen();
});

describe('with notifications denied', () => {
  async function saveWithoutPermission() {
    const app = await openSettings();
    app.device.notificationPermission.restrictions = ['notifications'];
    await pressButton('Save reminder');
    return app;
  }

  test('saving says so and offers to open Settings', async () => {
    const { device, navigationRef } = await saveWithoutPermission();

    await pressButton('Open Settings');

    expect(navigationRef.getCurrentRoute()?.name).toBe('ReminderSettings');
    expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
    expect(device.notificationPermission.openedSettings).toEqual([
      'notifications',
    ]);
  });

  test('the save completes when the user returns with them allowed', async () => {
    const { device, navigationRef } = await saveWithoutPermission();

    device.notificationPermission.restrictions = [];
    await act(async () => device.foreground.enterForeground());
    await advanceTimers();

    expect(navigationRef.getCurrentRoute()?.name).toBe('PlaceDetail');
    expect(screen.queryByText(DENIED_TEXT)).toBeNull();
    expect(await device.scheduler.listPending()).toHaveLength(1);
  });
});

test('leads from a mosque that is not listed to the listed ones', async () => {
  const app = await openMosque(ishaRows);
  await app.navigate('ReminderSettings', { placeId: 'gone' });

  await pressButton('Find a mosque');

  expect(screen.getByRole('radio', { name: 'Mosques' })).toBeChecked();
});
