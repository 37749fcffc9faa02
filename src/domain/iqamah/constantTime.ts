import {
  formatIsoDate,
  getWeekday,
  parseClockTime,
  type DayNumber,
} from '../manilaTime';
import type { Prayer } from '../types';
import {
  comparePrecedence,
  getSessionIndex,
  isExpired,
  type Timetable,
} from './timetable';

/**
 * Returns the minute of the day at which a session takes place on `firstDay`
 * and in every later week, or undefined when any row says otherwise.
 */
export function findConstantMinute(
  { rowsByPrayer }: Timetable,
  prayer: Prayer,
  sessionIndex: number,
  firstDay: DayNumber,
): number | undefined {
  const isoDate = formatIsoDate(firstDay);
  const weekday = getWeekday(firstDay);
  const listUpcomingRows = (name: Prayer) =>
    rowsByPrayer[name].filter(
      row => !isExpired(row, isoDate) && row.days.includes(weekday),
    );

  if (prayer === 'dhuhr' && listUpcomingRows('jumuah').length > 0) {
    return undefined;
  }
  const rows = listUpcomingRows(prayer).filter(
    row => getSessionIndex(row) === sessionIndex,
  );
  const [baseRow] = rows
    .filter(row => row.validTo === undefined && row.validFrom <= isoDate)
    .sort(comparePrecedence);
  if (baseRow?.time === undefined) {
    return undefined;
  }
  const isOverridden = rows.some(
    row => row.time !== baseRow.time && comparePrecedence(row, baseRow) < 0,
  );
  return isOverridden ? undefined : parseClockTime(baseRow.time);
}
