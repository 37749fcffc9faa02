import { calculatePrayerTimes } from '../../../src/domain/iqamah/prayerTimes';
import type { Reminder } from '../../../src/domain/reminders/reminder';
import type { IqamahTime, Prayer } from '../../../src/domain/types';
import { mosque } from '../../factories/iqamah';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const calculatedTimes = new Map<
  number,
  ReturnType<typeof calculatePrayerTimes>
>();

function getRank({ validFrom, validTo }: IqamahTime): [number, number] {
  const length = validTo ? Date.parse(validTo) - Date.parse(validFrom) : 1e15;
  return [length, -Date.parse(validFrom)];
}

function findRow(
  rows: IqamahTime[],
  prayer: Prayer,
  session: number,
  day: number,
) {
  const date = new Date(day * DAY_MS);
  return rows
    .filter(
      row =>
        row.prayer === prayer &&
        (row.sessionIndex ?? 0) === session &&
        row.days.includes(date.getUTCDay()) &&
        new Date(row.validFrom) <= date &&
        date <= new Date(row.validTo ?? '2999-01-01'),
    )
    .sort(
      (a, b) => getRank(a)[0] - getRank(b)[0] || getRank(a)[1] - getRank(b)[1],
    )[0];
}

function getStart(row: IqamahTime, day: number): number {
  const date = new Date(day * DAY_MS).toISOString().slice(0, 10);
  if (row.time) {
    return Date.parse(`${date}T${row.time}+08:00`);
  }
  const times = calculatedTimes.get(day) ?? calculatePrayerTimes(mosque, day);
  calculatedTimes.set(day, times);
  const minute = times[row.prayer === 'jumuah' ? 'dhuhr' : row.prayer];
  return (
    Date.parse(`${date}T00:00+08:00`) +
    (minute + row.offsetMinutes!) * MINUTE_MS
  );
}

/**
 * Lists the alerts in (`from`, `until`] by applying the timetable rules to each
 * day. It shares no code with the planner except the astronomical calculation.
 */
export function listReferenceAlerts(
  reminder: Reminder,
  rows: IqamahTime[],
  from: number,
  until: number,
): { reminderId: string; prayer: Prayer; deliveredAt: number }[] {
  const alerts = [];
  for (
    let day = Math.floor(from / DAY_MS);
    day <= until / DAY_MS + 2;
    day += 1
  ) {
    const jumuahRow = [reminder.jumuahSessionIndex, 0, 1]
      .map(session => findRow(rows, 'jumuah', session, day))
      .find(Boolean);
    for (const prayer of reminder.prayers) {
      const row =
        prayer === 'jumuah' ? jumuahRow : findRow(rows, prayer, 0, day);
      if (row && !(prayer === 'dhuhr' && jumuahRow)) {
        const deliveredAt =
          getStart(row, day) - reminder.leadMinutes * MINUTE_MS;
        alerts.push({ reminderId: reminder.id, prayer, deliveredAt });
      }
    }
  }
  return alerts.filter(
    ({ deliveredAt }) => from < deliveredAt && deliveredAt <= until,
  );
}
