import { buildMosque } from '../../factories/directory';
import { buildDatedRows, buildFixedRows, mosque } from '../../factories/iqamah';
import { createAlertDevice } from './alertDevice';

describe.each([
  ['fixed', buildFixedRows()],
  ['dated', buildDatedRows()],
])('with %s times', (_name, rows) => {
  async function createPhone(time = '2027-01-11 18:42') {
    const phone = await createAlertDevice(rows, { time, platform: 'android' });
    await phone.saveReminder({ prayers: ['isha'] });
    return phone;
  }

  test('a launch after a reboot restores future alerts only', async () => {
    const phone = await createPhone();
    phone.scheduler.clearPending();
    phone.setTime('2027-01-12 19:20');
    await phone.restart();
    phone.advanceDays(2);

    expect(phone.listDeliveryTimes()).toEqual([
      '2027-01-13 19:15',
      '2027-01-14 19:15',
    ]);
  });

  test('a sync keeps a due alert that the system has not delivered yet', async () => {
    const phone = await createPhone();
    phone.scheduler.isDeliveryDeferred = true;
    phone.setTime('2027-01-11 19:18');
    await phone.sync();
    phone.scheduler.isDeliveryDeferred = false;
    phone.advanceDays(1);

    expect(phone.listDeliveryTimes()).toEqual([
      '2027-01-11 19:15',
      '2027-01-12 19:15',
    ]);
  });

  test('a sync drops an undelivered alert once its iqamah has begun', async () => {
    const phone = await createPhone();
    phone.scheduler.isDeliveryDeferred = true;
    phone.setTime('2027-01-11 19:31');
    await phone.sync();
    phone.scheduler.isDeliveryDeferred = false;

    expect(phone.listDeliveryTimes()).toEqual([]);
  });

  test('a sync after the clock jumps forward schedules from the new time', async () => {
    const phone = await createPhone();
    phone.setTime('2027-06-01 08:00');
    await phone.sync();

    expect((await phone.listPendingTimes())[0]).toBe('2027-06-01 19:15');
  });

  test('a sync after the clock jumps back restores the earlier alerts', async () => {
    const phone = await createPhone('2027-06-01 08:00');
    phone.setTime('2027-01-11 08:00');
    await phone.sync();
    phone.advanceDays(1);

    expect(phone.listDeliveryTimes()).toEqual(['2027-01-11 19:15']);
  });

  test('repeated and concurrent syncs change nothing', async () => {
    const phone = await createPhone();
    const expectedAlerts = await phone.scheduler.listPending();
    await Promise.all([phone.sync(), phone.sync(), phone.sync()]);

    expect(await phone.scheduler.listPending()).toEqual(expectedAlerts);
  });

  test('a fire time that passes during a sync loses no later alert', async () => {
    const phone = await createAlertDevice(rows, {
      time: '2027-01-11 19:14:59',
    });
    jest.spyOn(phone.scheduler, 'schedule').mockImplementationOnce(alert => {
      phone.setTime('2027-01-11 19:15:01');
      return phone.scheduler.schedule(alert);
    });
    await phone.saveReminder({ prayers: ['isha'] });
    phone.advanceDays(1);

    expect(phone.listDeliveryTimes()).toEqual(['2027-01-12 19:15']);
  });
});

test('alerts are armed when exact alarms are denied', async () => {
  const phone = await createAlertDevice(buildFixedRows({ isha: '19:30' }));
  phone.notificationPermission.restrictions = ['exactAlarms'];
  await phone.saveReminder();
  phone.advanceDays(1);

  expect(phone.getState().restrictions).toEqual(['exactAlarms']);
  expect(phone.listDeliveryTimes()).toEqual(['2027-01-11 19:15']);
});

test('a failing scheduler gives no coverage date', async () => {
  const phone = await createAlertDevice(buildFixedRows());
  jest
    .spyOn(phone.scheduler, 'schedule')
    .mockRejectedValue(new Error('refused'));
  await phone.saveReminder();

  expect(phone.getState().coverage).toEqual({ kind: 'failed' });
});

test('full storage rejects an edit and keeps the earlier alerts', async () => {
  const phone = await createAlertDevice(buildFixedRows({ isha: '19:30' }));
  await phone.saveReminder();
  phone.storage.isFull = true;

  await expect(phone.saveReminder({ leadMinutes: 30 })).rejects.toThrow('full');
  phone.advanceDays(1);
  expect(phone.listDeliveryTimes()).toEqual(['2027-01-11 19:15']);
});

test('unreadable storage keeps the scheduled alerts', async () => {
  const phone = await createAlertDevice(buildFixedRows({ isha: '19:30' }));
  await phone.saveReminder();
  jest
    .spyOn(phone.storage, 'getItem')
    .mockRejectedValue(new Error('I/O error'));
  await phone.restart();
  phone.advanceDays(1);

  expect(phone.listDeliveryTimes()).toEqual(['2027-01-11 19:15']);
});

test('a malformed stored reminder does not affect the others', async () => {
  const other = buildMosque();
  const phone = await createAlertDevice(
    [
      ...buildFixedRows({ isha: '19:30' }),
      ...buildFixedRows({ isha: '20:00' }, other.id),
    ],
    { places: [mosque, other] },
  );
  await phone.saveReminder();
  await phone.saveReminder({ leadMinutes: 30 }, other);
  const json = phone.storage.items.get('reminders')!;
  phone.storage.items.set(
    'reminders',
    json.replace('"leadMinutes":30', '"leadMinutes":"soon"'),
  );
  await phone.restart();
  phone.advanceDays(1);

  expect(phone.listDeliveryTimes()).toEqual(['2027-01-11 19:15']);
});

test('deleteAll removes every reminder and alert', async () => {
  const phone = await createAlertDevice(buildFixedRows());
  await phone.saveReminder();
  await phone.services.reminders.deleteAll();

  expect(await phone.scheduler.listPending()).toEqual([]);
  expect(phone.storage.items.has('reminders')).toBe(false);
});

test('deleteAll rejects when an alert cannot be cancelled', async () => {
  const phone = await createAlertDevice(buildFixedRows());
  await phone.saveReminder();
  jest.spyOn(phone.scheduler, 'cancel').mockRejectedValue(new Error('refused'));

  await expect(phone.services.reminders.deleteAll()).rejects.toThrow('refused');
});
