import { formatIsoDate, getWeekday, type DayNumber } from '../manilaTime';
import type { IqamahTime, Prayer } from '../types';
import {
  comparePrecedence,
  getSessionIndex,
  isExpired,
  type Timetable,
} from './timetable';

/**
 * Returns those of `days` from which a session keeps one fixed time on that
 * weekday for good: an open-ended row applies, and no row will override it.
 */
export function filterConstantDays(
  { rowsByPrayer }: Timetable,
  prayer: Prayer,
  sessionIndex: number,
  days: DayNumber[],
): DayNumber[] {
  const rows = rowsByPrayer[prayer];
  const replacingRows = prayer === 'dhuhr' ? rowsByPrayer.jumuah : [];
  const openEndedRows = rows
    .filter(
      row => row.validTo === undefined && getSessionIndex(row) === sessionIndex,
    )
    .sort(comparePrecedence);
  if (openEndedRows.length === 0) {
    return [];
  }
  const firstTime = rows[0]?.time;
  const hasSeveralTimes = rows.some(row => row.time !== firstTime);

  return days.filter(day => {
    const isoDate = formatIsoDate(day);
    const weekday = getWeekday(day);
    const isUpcoming = (row: IqamahTime) =>
      row.days.includes(weekday) && !isExpired(row, isoDate);

    const baseRow = openEndedRows.find(
      row => row.validFrom <= isoDate && isUpcoming(row),
    );
    if (baseRow?.time === undefined || replacingRows.some(isUpcoming)) {
      return false;
    }
    const isOverride = (row: IqamahTime) =>
      row.time !== baseRow.time &&
      isUpcoming(row) &&
      getSessionIndex(row) === sessionIndex &&
      comparePrecedence(row, baseRow) < 0;
    return !(hasSeveralTimes && rows.some(isOverride));
  });
}
