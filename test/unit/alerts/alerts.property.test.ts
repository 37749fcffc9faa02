import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeReminderScheduler } from '../../../dev/fakes/FakeReminderScheduler';
import { createTimetable } from '../../../src/domain/iqamah/timetable';
import { formatIsoDate, parseIsoDate } from '../../../src/domain/manilaTime';
import { PRAYERS, type IqamahTime } from '../../../src/domain/types';
import { createI18n } from '../../../src/i18n/createI18n';
import { scheduleAlerts } from '../../../src/services/reminders/scheduleAlerts';
import {
  buildFixedRows,
  buildRow,
  FIXED_TIMES,
  mosque,
} from '../../factories/iqamah';
import { parseManilaTime } from '../../helpers/time';
import { listReferenceAlerts } from './referenceAlerts';

const FIRST_DAY = parseIsoDate('2027-02-20');
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const { t } = createI18n('en');

const rowArbitrary = fc
  .record({
    prayer: fc.constantFrom(...PRAYERS),
    timing: fc.oneof(
      fc.record({
        time: fc.constantFrom('00:10', '05:25', '12:30', '19:30', '23:55'),
      }),
      fc.record({ offsetMinutes: fc.integer({ min: 0, max: 120 }) }),
    ),
    days: fc.oneof(
      fc.constant(EVERY_DAY),
      fc.subarray(EVERY_DAY, { minLength: 1 }),
    ),
    sessionIndex: fc.integer({ min: 0, max: 1 }),
    startOffset: fc.oneof(
      fc.integer({ min: -30, max: 30 }),
      fc.integer({ min: 0, max: 400 }),
    ),
    dayCount: fc.option(fc.nat(45), { freq: 2, nil: undefined }),
  })
  .map(({ prayer, timing, days, sessionIndex, startOffset, dayCount }) =>
    buildRow(prayer, {
      ...timing,
      ...(prayer === 'jumuah' ? { sessionIndex } : { days }),
      validFrom: formatIsoDate(FIRST_DAY + startOffset),
      validTo:
        dayCount === undefined
          ? undefined
          : formatIsoDate(FIRST_DAY + startOffset + dayCount),
    }),
  );

/** The server refuses two rows with the same key. */
function getConflictKey(row: IqamahTime): string {
  return [row.prayer, row.sessionIndex, row.validFrom, row.validTo].join();
}

const mosqueArbitrary = fc.record({
  baseRows: fc.subarray(buildFixedRows({ ...FIXED_TIMES, jumuah: '12:15' })),
  extraRows: fc.oneof(
    fc.constant([]),
    fc.uniqueArray(rowArbitrary, { selector: getConflictKey, maxLength: 6 }),
  ),
  settings: fc.record({
    leadMinutes: fc.integer({ min: 5, max: 60 }),
    prayers: fc.oneof(
      fc.constant([...PRAYERS]),
      fc.subarray([...PRAYERS], { minLength: 1 }),
    ),
    jumuahSessionIndex: fc.integer({ min: 0, max: 1 }),
    sound: fc.boolean(),
  }),
});

const scenarioArbitrary = fc.record({
  mosques: fc.array(mosqueArbitrary, {
    minLength: 1,
    maxLength: 9,
    size: 'max',
  }),
  platform: fc.constantFrom('ios' as const, 'android' as const),
  // The time before each sync. The phone is left alone after the last one.
  gapsInMinutes: fc.array(fc.nat(10 * 24 * 60), { minLength: 1, maxLength: 4 }),
});

type AlertKey = { reminderId?: string; prayer?: string; deliveredAt: number };

function getKey({ reminderId, prayer, deliveredAt }: AlertKey): string {
  return `${reminderId} ${prayer} ${new Date(deliveredAt).toISOString()}`;
}

test('no alert is wrong or repeated, and none is missed before the coverage date', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    const start = parseManilaTime('2027-02-20 00:00');
    const clock = new FakeClock(start);
    const scheduler = new FakeReminderScheduler(clock, scenario.platform);
    const targets = scenario.mosques.map((item, index) => {
      const rows = [...item.baseRows, ...item.extraRows];
      const reminder = {
        ...item.settings,
        prayers: [...item.settings.prayers],
        id: `reminder-${index}`,
        placeId: `mosque-${index}`,
        placeName: mosque.name,
        createdAt: '',
      };
      return { reminder, rows, timetable: createTimetable(mosque, rows) };
    });

    const coveredRanges: [number, number][] = [];
    for (const gap of scenario.gapsInMinutes) {
      clock.advance(gap * millisecondsInMinute);
      const plan = await scheduleAlerts(scheduler, t, targets, clock.now());
      coveredRanges.push([clock.now(), plan.scheduledUntil]);
      expect(plan.alerts.length).toBeLessThanOrEqual(scheduler.maxPendingCount);
    }
    clock.advance(400 * millisecondsInDay);

    const deliveredKeys = scheduler.listDelivered().map(getKey);
    const validAlerts = targets.flatMap(({ reminder, rows }) =>
      listReferenceAlerts(reminder, rows, start, clock.now()),
    );
    const validKeys = new Set(validAlerts.map(getKey));
    const uniqueKeys = new Set(deliveredKeys);
    const missedKeys = validAlerts
      .filter(({ deliveredAt }) =>
        coveredRanges.some(
          ([from, until]) => from < deliveredAt && deliveredAt <= until,
        ),
      )
      .map(getKey)
      .filter(key => !uniqueKeys.has(key));

    expect({
      wrongKeys: deliveredKeys.filter(key => !validKeys.has(key)),
      repeatCount: deliveredKeys.length - uniqueKeys.size,
      missedKeys,
    }).toEqual({ wrongKeys: [], repeatCount: 0, missedKeys: [] });
  });
  await fc.assert(property, { seed: 4, numRuns: 80 });
});
