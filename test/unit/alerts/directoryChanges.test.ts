import { createServices } from '../../../src/services/createServices';
import { buildMosque, buildPlace } from '../../factories/directory';
import { buildFixedRows, mosque } from '../../factories/iqamah';
import { createAlertDevice } from './alertDevice';

const ishaRows = buildFixedRows({ isha: '19:30' });
const keptMosque = buildMosque({ id: 'kept', name: 'Masjid Al-Noor' });
const keptRows = buildFixedRows({ fajr: '05:25', isha: '19:45' }, 'kept');
const merge = {
  iqamahTimes: keptRows,
  placeRedirects: { [mosque.id]: 'kept' },
};

async function createPhoneWithReminder() {
  const phone = await createAlertDevice([...ishaRows, ...keptRows], {
    places: [mosque, keptMosque],
  });
  await phone.saveReminder({ prayers: ['isha'] });
  return phone;
}

test('changed times reschedule the alerts', async () => {
  const phone = await createPhoneWithReminder();
  await phone.publish([mosque], {
    iqamahTimes: buildFixedRows({ isha: '20:00' }),
  });
  phone.advanceDays(1);

  expect(phone.listDeliveryTimes()).toEqual(['2027-01-11 19:45']);
});

describe('a removed mosque', () => {
  test('loses its reminder and its alerts', async () => {
    const phone = await createPhoneWithReminder();
    await phone.publish([buildPlace()]);

    expect(phone.getState().reminders).toEqual([]);
    expect(await phone.scheduler.listPending()).toEqual([]);
  });

  test('is announced once, also across restarts', async () => {
    const phone = await createPhoneWithReminder();
    await phone.publish([buildPlace()]);
    await phone.sync();
    await phone.restart();

    expect(phone.scheduler.listDelivered()).toMatchObject([
      { body: 'Masjid As-Salam is no longer in the directory.' },
    ]);
  });

  test('loses its alerts while storage is full', async () => {
    const phone = await createPhoneWithReminder();
    phone.storage.isFull = true;
    await phone.publish([buildPlace()]);

    expect(await phone.scheduler.listPending()).toEqual([]);
  });

  test('is announced once when full storage recovers', async () => {
    const phone = await createPhoneWithReminder();
    phone.storage.isFull = true;
    await phone.publish([buildPlace()]);
    await phone.restart();
    phone.storage.isFull = false;
    await phone.restart();

    expect(phone.scheduler.listDelivered()).toHaveLength(1);
  });
});

describe('a merged mosque', () => {
  test('passes its reminder to the mosque that was kept', async () => {
    const phone = await createPhoneWithReminder();
    await phone.publish([keptMosque], merge);
    phone.advanceDays(1);

    expect(phone.getState().reminders).toMatchObject([{ placeId: 'kept' }]);
    expect(phone.scheduler.listDelivered()).toMatchObject([
      { placeId: 'kept', title: 'Isha iqamah at 7:45 PM' },
    ]);
  });

  test('combines the prayers of two reminders, without a double alert', async () => {
    const phone = await createPhoneWithReminder();
    await phone.saveReminder({ prayers: ['fajr', 'isha'] }, keptMosque);
    await phone.publish([keptMosque], merge);
    phone.advanceDays(1);

    expect(phone.listDeliveryTimes()).toEqual([
      '2027-01-11 05:10',
      '2027-01-11 19:30',
    ]);
  });
});

describe('reminders and alerts are kept', () => {
  type Phone = Awaited<ReturnType<typeof createPhoneWithReminder>>;

  test.each<[string, (phone: Phone) => Promise<void>]>([
    [
      'before the directory is open',
      async phone => {
        phone.services = createServices(phone);
        await phone.sync();
      },
    ],
    [
      'when the directory is absent',
      async phone => {
        await phone.database.deleteFile();
        await phone.restart();
      },
    ],
    [
      'when the directory turns out to be corrupt',
      async phone => {
        phone.network.setOnline(false);
        jest
          .spyOn(phone.database, 'query')
          .mockRejectedValueOnce(new Error('database disk image is malformed'));
        await phone.sync();
        await phone.restart();
      },
    ],
    [
      'when the directory is discarded during a lookup',
      async phone => {
        const { store, repository } = phone.services.directory;
        jest.spyOn(repository, 'getPlace').mockImplementation(async () => {
          store.setState({ status: 'empty', meta: null });
          return undefined;
        });
        await phone.sync();
      },
    ],
  ])('%s', async (_name, syncWithoutDirectory) => {
    const phone = await createPhoneWithReminder();
    await syncWithoutDirectory(phone);
    phone.advanceDays(1);

    expect(phone.services.directory.store.getState().status).not.toBe('ready');
    expect(phone.getState().reminders).toHaveLength(1);
    expect(phone.scheduler.listDelivered()).toMatchObject([{ prayer: 'isha' }]);
  });
});

test('deleting a reminder cancels its alerts without a directory', async () => {
  const phone = await createPhoneWithReminder();
  await phone.database.deleteFile();
  await phone.restart();
  await phone.services.reminders.deleteReminder(
    phone.getState().reminders[0]!.id,
  );

  expect(await phone.scheduler.listPending()).toEqual([]);
});
