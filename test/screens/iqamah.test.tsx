import { screen } from '@testing-library/react-native';
import {
  buildFixedRows,
  buildMosqueSnapshot,
  buildRow,
  FIXED_TIMES,
  mosque,
} from '../factories/iqamah';
import { pressButton } from '../helpers/pressButton';
import { openMosque } from '../helpers/reminders';
import { renderApp } from '../helpers/renderApp';

const rows = buildFixedRows({ ...FIXED_TIMES, jumuah: '12:15' });
const changingFajrRows = [
  buildRow('fajr', { time: '05:20', validTo: '2027-01-11' }),
  buildRow('fajr', { time: '05:30', validFrom: '2027-01-12' }),
];

test("a mosque's list row shows the next iqamah", async () => {
  await renderApp({ snapshot: buildMosqueSnapshot(rows) });

  expect(screen.getByText('Isha iqamah 7:30 PM')).toBeOnTheScreen();
});

test('Detail highlights the next iqamah with a countdown', async () => {
  await openMosque(rows);

  expect(
    screen.getByLabelText('Next, Isha, 7:30 PM, in 48 min'),
  ).toBeOnTheScreen();
});

test("at night, the next iqamah has tomorrow's time", async () => {
  await openMosque(changingFajrRows, { time: '2027-01-11 21:00' });

  expect(screen.getByLabelText('Fajr, 5:20 AM')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Next, Fajr, 5:30 AM, Tomorrow'),
  ).toBeOnTheScreen();
});

test("Detail lists the coming Jumu'ah sessions on another weekday", async () => {
  await openMosque([
    ...rows,
    buildRow('jumuah', { time: '13:15', sessionIndex: 1 }),
  ]);

  expect(
    screen.getByLabelText("Jumu'ah 1, 12:15 PM, Fridays"),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText("Jumu'ah 2, 1:15 PM, Fridays"),
  ).toBeOnTheScreen();
});

test("Next day shows Friday's table, with Jumu'ah in place of Dhuhr", async () => {
  await openMosque(rows, { time: '2027-01-14 08:00' });

  await pressButton('Next day');

  expect(screen.getByText('Iqamah, Fri 15 Jan')).toBeOnTheScreen();
  expect(screen.getByLabelText("Jumu'ah, 12:15 PM")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Dhuhr, 12:30 PM/)).toBeNull();
});

describe('a mosque without a timetable', () => {
  test('offers no reminder', async () => {
    await openMosque([]);

    expect(screen.getByText('No iqamah times yet')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('leads to the form for its times', async () => {
    const { navigationRef } = await openMosque([]);

    await pressButton('Send iqamah times');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'SubmissionForm',
      params: { placeId: mosque.id, section: 'iqamah' },
    });
  });

  test('shows times labelled as calculated, with the method', async () => {
    await openMosque([]);

    expect(screen.getByText('Calculated prayer times')).toBeOnTheScreen();
    expect(screen.getByText('5:44 PM')).toBeOnTheScreen();
    expect(screen.getByText(/^Muslim World League method/)).toBeOnTheScreen();
  });

  test('shows the qibla bearing', async () => {
    await openMosque([]);

    expect(
      screen.getByRole('img', { name: 'Qibla dial, 289 degrees from north' }),
    ).toBeOnTheScreen();
  });
});
