import { buildMosque } from '../../factories/directory';
import {
  buildDatedRows,
  buildFixedRows,
  buildRow,
  FIXED_TIMES,
  mosque,
} from '../../factories/iqamah';
import { parseManilaTime } from '../../helpers/time';
import {
  createAlertDevice,
  hasDaylightSaving,
  OPEN_APP_TEXT,
} from './alertDevice';

const fixedRows = buildFixedRows({ ...FIXED_TIMES, jumuah: '12:15' });
const offsetRows = [
  ...buildFixedRows().filter(row => row.prayer !== 'maghrib'),
  buildRow('maghrib', { offsetMinutes: 5 }),
];

function countPerDay(times: string[]): number[] {
  const dates = times.map(time => time.slice(0, 10));
  return [...new Set(dates)].map(
    date => dates.filter(other => other === date).length,
  );
}

function listLastAlertIndexes(alerts: { body: string }[]): number[] {
  return alerts.flatMap(({ body }, index) =>
    body.includes(OPEN_APP_TEXT) ? index : [],
  );
}

async function remindOfMosques(
  rowsOfMosques: Array<(placeId: string) => ReturnType<typeof buildFixedRows>>,
  platform?: 'android',
) {
  const places = rowsOfMosques.map(() => buildMosque());
  const rows = places.flatMap((place, index) =>
    rowsOfMosques[index]!(place.id),
  );
  const phone = await createAlertDevice(rows, { places, platform });
  for (const place of places) {
    await phone.saveReminder({}, place);
  }
  return phone;
}

const buildFullRows = (placeId: string) =>
  fixedRows.map(row => ({ ...row, placeId }));

if (hasDaylightSaving) {
  test.each([
    ['fixed times', fixedRows],
    ['an offset', offsetRows],
  ])(
    'with daylight saving, %s take the nearest 60 one-shots',
    async (_name, rows) => {
      const phone = await createAlertDevice(rows);
      await phone.saveReminder();
      phone.advanceDays(365);

      expect(countPerDay(phone.listDeliveryTimes())).toEqual(Array(12).fill(5));
      expect(listLastAlertIndexes(phone.scheduler.listDelivered())).toEqual([
        59,
      ]);
    },
  );
} else {
  test.each(['ios', 'android'] as const)(
    'fixed times fire five alerts a day for 365 days without a sync on %s',
    async platform => {
      const phone = await createAlertDevice(fixedRows, { platform });
      await phone.saveReminder();
      phone.advanceDays(365);

      expect(countPerDay(phone.listDeliveryTimes())).toEqual(
        Array(365).fill(5),
      );
      expect(listLastAlertIndexes(phone.scheduler.listDelivered())).toEqual([]);
    },
  );

  test('an offset fires for 30 days, and its last alert asks to open the app', async () => {
    const phone = await createAlertDevice(offsetRows);
    await phone.saveReminder();
    phone.advanceDays(30);

    const delivered = phone.scheduler.listDelivered();
    expect(countPerDay(phone.listDeliveryTimes())).toEqual(Array(30).fill(5));
    expect(listLastAlertIndexes(delivered)).toEqual([148]);
    expect(delivered[148]?.prayer).toBe('maghrib');
  });

  test("a full mosque with Jumu'ah takes 11 triggers", async () => {
    const phone = await remindOfMosques([buildFullRows]);

    expect(await phone.scheduler.listPending()).toHaveLength(11);
    expect(phone.getState().coverage.kind).toBe('repeating');
  });

  test('five full mosques repeat on iOS', async () => {
    const phone = await remindOfMosques(Array(5).fill(buildFullRows));

    expect(phone.getState().coverage.kind).toBe('repeating');
  });

  test('one-shots replace repeating triggers when they cover longer', async () => {
    const phone = await remindOfMosques([
      ...Array(5).fill(buildFullRows),
      buildDatedRows,
    ]);

    expect(phone.getState().coverage).toEqual({
      kind: 'limited',
      scheduledUntil: parseManilaTime('2027-01-12 19:15'),
    });
  });
}

test('five full mosques exceed the Android cap and take the nearest 50', async () => {
  const phone = await remindOfMosques(Array(5).fill(buildFullRows), 'android');

  expect(countPerDay(await phone.listPendingTimes())).toEqual([25, 25]);
});

test('simultaneous alerts are not split by the cap', async () => {
  const phone = await remindOfMosques(Array(7).fill(buildDatedRows));

  expect(await phone.scheduler.listPending()).toHaveLength(56);
});

test('dated times take the nearest 60 alerts, and the last asks to open the app', async () => {
  const phone = await createAlertDevice(buildDatedRows());
  await phone.saveReminder();

  expect(countPerDay(await phone.listPendingTimes())).toEqual(
    Array(12).fill(5),
  );
  expect(listLastAlertIndexes(await phone.scheduler.listPending())).toEqual([
    59,
  ]);
});

test('only the request to open the app stays displayed until it is cleared', async () => {
  const phone = await createAlertDevice(buildDatedRows());
  await phone.saveReminder();

  const alerts = await phone.scheduler.listPending();
  expect(alerts.filter(alert => !alert.displayDurationMs)).toMatchObject([
    { body: expect.stringContaining(OPEN_APP_TEXT) },
  ]);
});

test('a top-up moves the request to open the app to the new last alert', async () => {
  const phone = await createAlertDevice(buildDatedRows());
  await phone.saveReminder();
  phone.advanceDays(3);
  await phone.restart();

  expect((await phone.listPendingTimes()).at(-1)).toBe('2027-01-25 19:15');
  expect(listLastAlertIndexes(await phone.scheduler.listPending())).toEqual([
    59,
  ]);
});

test('a series that starts after 30 days still gets its first alert', async () => {
  const phone = await createAlertDevice([
    buildRow('isha', { time: '20:00', validFrom: '2027-04-01' }),
  ]);
  await phone.saveReminder();

  expect(await phone.scheduler.listPending()).toMatchObject([
    {
      fireAt: parseManilaTime('2027-04-01 19:45'),
      body: expect.stringContaining(OPEN_APP_TEXT),
    },
  ]);
});

test('a mosque whose times have expired has no coverage date', async () => {
  const phone = await createAlertDevice([
    buildRow('isha', { time: '19:30', validTo: '2026-12-31' }),
  ]);
  await phone.saveReminder();

  expect(phone.getState().coverage).toEqual({ kind: 'unknown' });
});

test("the cap keeps an alert for the next day's iqamah when it is the nearer one", async () => {
  const other = buildMosque();
  const rows = [
    ...buildFixedRows({ maghrib: '23:30', isha: '23:55' }),
    ...buildFixedRows({ isha: '00:10' }, other.id),
  ].map(row => ({ ...row, validTo: '2027-12-31' }));
  const phone = await createAlertDevice(rows, { places: [mosque, other] });
  Object.assign(phone.scheduler, { maxPendingCount: 1 });
  await phone.saveReminder({ leadMinutes: 5 });
  await phone.saveReminder({ leadMinutes: 60 }, other);

  expect(await phone.listPendingTimes()).toEqual(['2027-01-11 23:10']);
});
