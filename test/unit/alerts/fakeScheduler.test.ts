import { millisecondsInDay } from 'date-fns/constants';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeReminderScheduler } from '../../../dev/fakes/FakeReminderScheduler';
import { buildScheduledAlert } from '../../factories/iqamah';
import { parseManilaTime } from '../../helpers/time';

const NOW = parseManilaTime('2027-01-11 08:00');

test.each([
  ['ios', 5],
  ['android', 1],
] as const)(
  'on %s, a daily alert that starts on day 5 fires %i times by then',
  async (platform, expectedCount) => {
    const clock = new FakeClock(NOW);
    const scheduler = new FakeReminderScheduler(clock, platform);
    const fireAt = NOW + 5 * millisecondsInDay;
    await scheduler.schedule(buildScheduledAlert({ fireAt, repeat: 'daily' }));
    clock.setTime(fireAt);

    expect(scheduler.listDelivered()).toHaveLength(expectedCount);
  },
);

test('alerts past the cap are dropped without an error', async () => {
  const scheduler = new FakeReminderScheduler(new FakeClock(NOW));
  for (let index = 1; index <= 61; index += 1) {
    await scheduler.schedule(
      buildScheduledAlert({ id: `alert-${index}`, fireAt: NOW + index }),
    );
  }

  expect(await scheduler.listPending()).toHaveLength(60);
});
