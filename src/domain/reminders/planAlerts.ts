import { millisecondsInDay } from 'date-fns/constants';
import { LOOKAHEAD_DAYS } from '../iqamah/timetable';
import { getDayNumber, getTimestamp } from '../manilaTime';
import { compareFireTimes } from './occurrences';
import type { PlannedAlert, ReminderWithTimetable } from './plannedAlert';
import { LEAD_MINUTES } from './reminder';
import {
  listAlertsOfDay,
  listSeries,
  splitSeries,
  type Series,
} from './series';

const ONE_SHOT_HORIZON_DAYS = 30;

export interface AlertPlan {
  /** The repeating triggers, then the one-shots, nearest first. */
  alerts: PlannedAlert[];
  /** The one-shot that asks the user to open the app. */
  lastOneShot?: PlannedAlert;
  /** Every alert up to and including this instant is in `alerts`. */
  scheduledUntil: number;
}

interface PlanOptions {
  now: number;
  maxAlertCount: number;
  /** False when the phone's UTC offset changes within a year. */
  canRepeat: boolean;
}

interface OneShots {
  alerts: PlannedAlert[];
  /** The fire time of the first alert that exceeds the cap, or Infinity. */
  overflowAt: number;
}

/** Lists future alerts day by day until `maxCount` or the horizon is passed. */
function listCandidates(seriesList: Series[], now: number, maxCount: number) {
  const today = getDayNumber(now);
  const horizon = now + ONE_SHOT_HORIZON_DAYS * millisecondsInDay;
  const alerts: PlannedAlert[] = [];

  for (let day = today; day <= today + LOOKAHEAD_DAYS; day += 1) {
    const dayAlerts = listAlertsOfDay(seriesList, day);
    alerts.push(...dayAlerts.filter(alert => alert.fireAt > now));
    // The lead time can move an alert of the next day to before midnight.
    const completeUntil = getTimestamp(day + 1, -LEAD_MINUTES.max);
    const count = alerts.filter(alert => alert.fireAt < completeUntil).length;
    if (count > maxCount || (count > 0 && completeUntil > horizon)) {
      break;
    }
  }
  // When a series starts after the horizon, its first alert is still needed:
  // it is the one that asks the user to open the app.
  const firstFireAt = alerts.sort(compareFireTimes)[0]?.fireAt ?? horizon;
  return alerts.filter(alert => alert.fireAt <= Math.max(horizon, firstFireAt));
}

function planOneShots(
  seriesList: Series[],
  now: number,
  maxCount: number,
): OneShots {
  const candidates = listCandidates(seriesList, now, maxCount);
  const overflowAt = candidates[maxCount]?.fireAt ?? Infinity;
  // Simultaneous alerts are kept or dropped together, so that the coverage
  // instant holds for every reminder.
  const alerts = candidates.filter(alert => alert.fireAt < overflowAt);
  return { alerts, overflowAt };
}

function createPlan(
  repeatingAlerts: PlannedAlert[],
  oneShots: OneShots,
  now: number,
): AlertPlan {
  const lastOneShot = oneShots.alerts.at(-1);
  const yearEnd = now + (LOOKAHEAD_DAYS - 1) * millisecondsInDay;
  return {
    alerts: [...repeatingAlerts, ...oneShots.alerts],
    lastOneShot,
    scheduledUntil:
      lastOneShot?.fireAt ?? (oneShots.overflowAt < Infinity ? now : yearEnd),
  };
}

/**
 * Plans the triggers of all reminders within `maxAlertCount`. A series whose
 * time never changes repeats; every other series takes one-shots. One-shots
 * alone replace that plan when it does not fit or when they cover longer.
 */
export function planAlerts(
  targets: ReminderWithTimetable[],
  { now, maxAlertCount, canRepeat }: PlanOptions,
): AlertPlan {
  const seriesList = listSeries(targets);
  const splits = canRepeat ? seriesList.map(s => splitSeries(s, now)) : [];
  const repeatingAlerts = splits.flatMap(split => split.repeatingAlerts);
  const freeCount = maxAlertCount - repeatingAlerts.length;
  if (repeatingAlerts.length === 0 || freeCount < 0) {
    return createPlan([], planOneShots(seriesList, now, maxAlertCount), now);
  }

  const datedSeries = splits.map(split => split.datedSeries);
  const datedOneShots = planOneShots(datedSeries, now, freeCount);
  if (datedOneShots.overflowAt < Infinity) {
    const allOneShots = planOneShots(seriesList, now, maxAlertCount);
    const hasNoLastAlert = datedOneShots.alerts.length === 0;
    if (hasNoLastAlert || allOneShots.overflowAt > datedOneShots.overflowAt) {
      return createPlan([], allOneShots, now);
    }
  }
  return createPlan(repeatingAlerts, datedOneShots, now);
}
