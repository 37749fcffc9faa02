import { getDayNumber, getWeekday, type DayNumber } from '../manilaTime';
import {
  LOOKAHEAD_DAYS,
  listAvailablePrayers,
  listIqamahs,
  listSessions,
  type Iqamah,
  type Timetable,
} from './timetable';

const FRIDAY = 5;

/** Returns the first result of `findOnDay` within a year from `firstDay`. */
export function findWithinYear<Result>(
  firstDay: DayNumber,
  findOnDay: (day: DayNumber) => Result | undefined,
): Result | undefined {
  for (let day = firstDay; day <= firstDay + LOOKAHEAD_DAYS; day += 1) {
    const result = findOnDay(day);
    if (result !== undefined) {
      return result;
    }
  }
  return undefined;
}

/** Returns the first iqamah that starts at or after `now`. */
export function findNextIqamah(
  timetable: Timetable,
  now: number,
): Iqamah | undefined {
  const today = getDayNumber(now);
  if (listAvailablePrayers(timetable, today).length === 0) {
    return undefined;
  }
  return findWithinYear(today, day =>
    listIqamahs(timetable, day).find(iqamah => iqamah.startsAt >= now),
  );
}

/** Returns the Jumu'ah sessions of the first Friday from `day` on. */
export function listNextJumuahSessions(
  timetable: Timetable,
  day: DayNumber,
): Iqamah[] {
  const friday = day + ((FRIDAY - getWeekday(day) + 7) % 7);
  return listSessions(timetable, 'jumuah', friday);
}
