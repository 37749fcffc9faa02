import { calculatePrayerTimes } from '../../../src/domain/iqamah/prayerTimes';
import { getTimestamp, parseIsoDate } from '../../../src/domain/manilaTime';
import { buildFixedRows, buildRow, mosque } from '../../factories/iqamah';
import { createAlertDevice } from './alertDevice';

const ishaRow = buildRow('isha', { time: '19:30' });

describe("Jumu'ah", () => {
  async function listFridayAlerts(times: Parameters<typeof buildFixedRows>[0]) {
    const phone = await createAlertDevice(buildFixedRows(times), {
      time: '2027-01-15 00:30',
    });
    await phone.saveReminder();
    phone.advanceDays(1);
    return phone.scheduler.listDelivered().map(alert => alert.title);
  }

  test('replaces a Dhuhr at the same time', async () => {
    expect(await listFridayAlerts({ dhuhr: '12:15', jumuah: '12:15' })).toEqual(
      ["Jumu'ah iqamah at 12:15 PM"],
    );
  });

  test('leaves Dhuhr on Friday when the mosque has no row for it', async () => {
    expect(await listFridayAlerts({ dhuhr: '12:15' })).toEqual([
      'Dhuhr iqamah at 12:15 PM',
    ]);
  });

  test('saved on Saturday, fires on the next Friday and then weekly', async () => {
    const phone = await createAlertDevice(buildFixedRows({ jumuah: '12:30' }), {
      time: '2027-01-09 10:00',
    });
    await phone.saveReminder();
    phone.advanceDays(21);

    expect(phone.listDeliveryTimes()).toEqual([
      '2027-01-15 12:15',
      '2027-01-22 12:15',
      '2027-01-29 12:15',
    ]);
  });

  test("fires on Manila's Friday, whatever the phone's weekday", async () => {
    const phone = await createAlertDevice(buildFixedRows({ jumuah: '12:30' }));
    await phone.saveReminder();
    phone.advanceDays(7);

    expect(phone.scheduler.listDelivered()).toMatchObject([
      { deliveredAt: Date.parse('2027-01-15T04:15Z') },
    ]);
  });

  test('follows the selected session, and the first one when that has ended', async () => {
    const phone = await createAlertDevice([
      buildRow('jumuah', { time: '12:15' }),
      buildRow('jumuah', {
        time: '13:15',
        sessionIndex: 1,
        validTo: '2027-01-15',
      }),
    ]);
    await phone.saveReminder({ jumuahSessionIndex: 1 });
    phone.advanceDays(14);

    expect(phone.listDeliveryTimes()).toEqual([
      '2027-01-15 13:00',
      '2027-01-22 12:00',
    ]);
  });
});

test('a change of time takes effect on its date without a sync', async () => {
  const phone = await createAlertDevice(
    [
      { ...ishaRow, validTo: '2027-01-31' },
      buildRow('isha', { time: '19:45', validFrom: '2027-02-01' }),
    ],
    { time: '2027-01-30 08:00' },
  );
  await phone.saveReminder();
  phone.advanceDays(4);

  expect(phone.listDeliveryTimes()).toEqual([
    '2027-01-30 19:15',
    '2027-01-31 19:15',
    '2027-02-01 19:30',
    '2027-02-02 19:30',
  ]);
});

test('a dated override replaces the open-ended row for its range only', async () => {
  const ramadanRow = buildRow('isha', {
    time: '20:00',
    validFrom: '2027-02-08',
    validTo: '2027-03-09',
  });
  const phone = await createAlertDevice([ishaRow, ramadanRow], {
    time: '2027-02-07 08:00',
  });
  await phone.saveReminder();
  phone.advanceDays(20);
  await phone.restart();
  phone.setTime('2027-03-10 23:00');

  expect(phone.listDeliveryTimes().map(time => time.slice(11))).toEqual([
    '19:15',
    ...Array(30).fill('19:45'),
    '19:15',
  ]);
});

test('a row that starts next week fires nothing before then', async () => {
  const phone = await createAlertDevice([
    { ...ishaRow, validFrom: '2027-01-18' },
  ]);
  await phone.saveReminder();
  phone.advanceDays(8);

  expect(phone.listDeliveryTimes()).toEqual(['2027-01-18 19:15']);
});

test('an offset of 0 is the calculated prayer time', async () => {
  const phone = await createAlertDevice([
    buildRow('maghrib', { offsetMinutes: 0 }),
  ]);
  await phone.saveReminder();

  const day = parseIsoDate('2027-01-11');
  const [first] = await phone.scheduler.listPending();
  expect(first?.fireAt).toBe(
    getTimestamp(day, calculatePrayerTimes(mosque, day).maghrib - 15),
  );
});

test('a lead time that crosses midnight fires on the previous day', async () => {
  const phone = await createAlertDevice([
    buildRow('isha', { time: '00:10', days: [5] }),
  ]);
  await phone.saveReminder();
  phone.advanceDays(7);

  expect(phone.listDeliveryTimes()).toEqual(['2027-01-14 23:55']);
});

test('a launch seconds after an alert does not repeat it', async () => {
  const phone = await createAlertDevice([ishaRow]);
  await phone.saveReminder();
  phone.setTime('2027-01-11 19:15:20');
  await phone.restart();
  phone.setTime('2027-01-11 23:00');

  expect(phone.listDeliveryTimes()).toEqual(['2027-01-11 19:15']);
});

test("a reminder saved after today's alert time starts tomorrow", async () => {
  const phone = await createAlertDevice([ishaRow], {
    time: '2027-01-11 19:20',
  });
  await phone.saveReminder();
  phone.advanceDays(1);

  expect(phone.listDeliveryTimes()).toEqual(['2027-01-12 19:15']);
});

test('switching a prayer off cancels its imminent alert', async () => {
  const phone = await createAlertDevice(buildFixedRows(), {
    time: '2027-01-11 15:10',
  });
  await phone.saveReminder({ prayers: ['asr', 'isha'] });
  await phone.saveReminder({ prayers: ['isha'] });
  phone.advanceDays(1);

  expect(phone.listDeliveryTimes()).toEqual(['2027-01-11 19:15']);
});

test('an alert gives the mosque and the clock time, never a countdown', async () => {
  const phone = await createAlertDevice([ishaRow]);
  await phone.saveReminder();

  const isManilaZone = new Date(2027, 0).getTimezoneOffset() === -480;
  expect((await phone.scheduler.listPending())[0]).toMatchObject({
    title: 'Isha iqamah at 7:30 PM',
    body: isManilaZone
      ? 'Masjid As-Salam'
      : 'Masjid As-Salam · Philippine time',
  });
});

test('alerts use the current language after a sync', async () => {
  const phone = await createAlertDevice([ishaRow]);
  await phone.saveReminder();
  await phone.services.i18n.changeLanguage('fil');
  await phone.sync();

  const [first] = await phone.scheduler.listPending();
  expect(first?.title).toBe('Iqamah ng Isha nang 7:30 PM');
});
