import { filterConstantDays } from '../iqamah/constantTime';
import { getDayNumber, getWeekday, type DayNumber } from '../manilaTime';
import { PRAYERS, type Prayer } from '../types';
import {
  compareFireTimes,
  getOccurrence,
  getSelectedSessionIndex,
} from './occurrences';
import {
  createPlannedAlert,
  type PlannedAlert,
  type ReminderWithTimetable,
} from './plannedAlert';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** The alerts of one reminder for one prayer on the given weekdays. */
export interface Series extends ReminderWithTimetable {
  prayer: Prayer;
  weekdays: number[];
}

export function listSeries(targets: ReminderWithTimetable[]): Series[] {
  return targets.flatMap(({ reminder, timetable }) =>
    PRAYERS.filter(
      prayer =>
        reminder.prayers.includes(prayer) &&
        timetable.rowsByPrayer[prayer].length > 0,
    ).map(prayer => ({ reminder, timetable, prayer, weekdays: WEEKDAYS })),
  );
}

/**
 * Splits `series` into repeating triggers for the weekdays whose time never
 * changes, and a series of the other weekdays. Each trigger starts at its next
 * match, because iOS ignores the start date of a repeating trigger.
 */
export function splitSeries(
  series: Series,
  now: number,
): { repeatingAlerts: PlannedAlert[]; datedSeries: Series } {
  const { reminder, timetable, prayer } = series;
  const sessionIndex = getSelectedSessionIndex(reminder, prayer);
  const today = getDayNumber(now);

  const days = WEEKDAYS.map((_weekday, dayOffset) => today + dayOffset);
  const occurrences = filterConstantDays(timetable, prayer, sessionIndex, days)
    .flatMap(day => {
      const occurrence = getOccurrence(reminder, timetable, prayer, day);
      return occurrence && occurrence.fireAt > now
        ? occurrence
        : getOccurrence(reminder, timetable, prayer, day + 7) ?? [];
    })
    .sort(compareFireTimes);

  const minutes = new Set(occurrences.map(({ iqamah }) => iqamah.minuteOfDay));
  const isDaily = occurrences.length === WEEKDAYS.length && minutes.size === 1;
  const weekdays = occurrences.map(({ iqamah }) => getWeekday(iqamah.day));
  return {
    repeatingAlerts: (isDaily ? occurrences.slice(0, 1) : occurrences).map(
      occurrence =>
        createPlannedAlert(reminder, occurrence, isDaily ? 'daily' : 'weekly'),
    ),
    datedSeries: {
      ...series,
      weekdays: series.weekdays.filter(weekday => !weekdays.includes(weekday)),
    },
  };
}

/** Returns the one-shot alerts for the iqamahs of `day`. */
export function listAlertsOfDay(
  seriesList: Series[],
  day: DayNumber,
): PlannedAlert[] {
  const weekday = getWeekday(day);
  return seriesList
    .filter(series => series.weekdays.includes(weekday))
    .flatMap(({ reminder, timetable, prayer }) => {
      const occurrence = getOccurrence(reminder, timetable, prayer, day);
      return occurrence ? createPlannedAlert(reminder, occurrence) : [];
    });
}
