import { getDayNumber } from '../manilaTime';
import type { PlannedAlert, ReminderWithTimetable } from './plannedAlert';
import { listAlertsOfDay, listSeries } from './series';

/** Returns the alerts whose fire time has come but whose iqamah has not. */
export function listDueAlerts(
  targets: ReminderWithTimetable[],
  now: number,
): PlannedAlert[] {
  const seriesList = listSeries(targets);
  const today = getDayNumber(now);
  return [today, today + 1]
    .flatMap(day => listAlertsOfDay(seriesList, day))
    .filter(({ fireAt, iqamah }) => fireAt <= now && now < iqamah.startsAt);
}
