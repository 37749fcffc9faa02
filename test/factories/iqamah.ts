import { formatIsoDate, parseIsoDate } from '../../src/domain/manilaTime';
import type { IqamahTime, Prayer } from '../../src/domain/types';
import type { ScheduledAlert } from '../../src/ports/ReminderScheduler';
import { buildIqamahTime, buildMosque, buildSnapshot } from './directory';

export const mosque = buildMosque({ id: 'as-salam', name: 'Masjid As-Salam' });

export const FIXED_TIMES: Partial<Record<Prayer, string>> = {
  fajr: '05:25',
  dhuhr: '12:30',
  asr: '15:30',
  maghrib: '18:00',
  isha: '19:30',
};

/** Builds a row of `mosque`. */
export function buildRow(
  prayer: Prayer,
  fields: Partial<IqamahTime>,
): IqamahTime {
  return buildIqamahTime({ placeId: mosque.id, prayer, ...fields });
}

/** Builds one open-ended row for each entry of `times`. */
export function buildFixedRows(
  times = FIXED_TIMES,
  placeId = mosque.id,
): IqamahTime[] {
  return Object.entries(times).map(([prayer, time]) =>
    buildRow(prayer as Prayer, { placeId, time }),
  );
}

/** Builds a one-day row for five prayers on each day of 2027. */
export function buildDatedRows(placeId = mosque.id): IqamahTime[] {
  const firstDay = parseIsoDate('2027-01-01');
  return Array.from({ length: 365 }).flatMap((_item, dayIndex) => {
    const date = formatIsoDate(firstDay + dayIndex);
    return buildFixedRows(FIXED_TIMES, placeId).map(row => ({
      ...row,
      validFrom: date,
      validTo: date,
    }));
  });
}

export function buildMosqueSnapshot(iqamahTimes: IqamahTime[]) {
  return buildSnapshot([mosque], { iqamahTimes });
}

export function buildScheduledAlert(
  overrides: Partial<ScheduledAlert> = {},
): ScheduledAlert {
  return {
    id: 'reminder:isha:daily',
    title: 'Isha iqamah at 7:30 PM',
    body: mosque.name,
    sound: true,
    channelName: 'Iqamah reminders with sound',
    placeId: mosque.id,
    reminderId: 'reminder',
    prayer: 'isha',
    fireAt: Date.parse('2099-01-01T11:15Z'),
    ...overrides,
  };
}
