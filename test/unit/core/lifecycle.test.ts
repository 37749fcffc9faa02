import { runBackgroundRefresh } from '../../../src/services/lifecycle';
import { buildIqamahTime, buildSnapshot } from '../../factories/directory';
import { mosque } from '../../factories/iqamah';
import { buildSubmitRequest } from '../../factories/submission';
import { createAlertDevice } from '../alerts/alertDevice';

const buildIsha = (rule: { time: string } | { offsetMinutes: number }) =>
  buildIqamahTime({ placeId: mosque.id, prayer: 'isha', ...rule });

test('background refresh reschedules alerts for a new directory', async () => {
  const phone = await createAlertDevice([buildIsha({ time: '19:30' })]);
  await phone.saveReminder();
  const iqamahTimes = [buildIsha({ time: '20:00' })];
  phone.server.snapshot = buildSnapshot([mosque], { version: 2, iqamahTimes });
  phone.setTime('2027-01-13 09:00');

  await runBackgroundRefresh(phone.services);

  expect((await phone.listPendingTimes())[0]).toBe('2027-01-13 19:45');
});

test('background refresh tops up alerts without a connection', async () => {
  const phone = await createAlertDevice([buildIsha({ offsetMinutes: 10 })]);
  await phone.saveReminder();
  phone.network.setOnline(false);
  phone.advanceDays(25);

  await runBackgroundRefresh(phone.services);

  expect(await phone.listPendingTimes()).toHaveLength(30);
});

test('background refresh sends a queued submission', async () => {
  const phone = await createAlertDevice([]);
  phone.network.setOnline(false);
  await phone.services.submissions.submit(buildSubmitRequest());
  await phone.services.submissions.sendDueSubmissions();
  phone.network.setOnline(true);

  await runBackgroundRefresh(phone.services);

  expect(phone.server.submissions.size).toBe(1);
});
