import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import { listDueAlerts } from '../../domain/reminders/dueAlerts';
import { hasStableUtcOffset } from '../../domain/reminders/phoneTimeZone';
import { planAlerts, type AlertPlan } from '../../domain/reminders/planAlerts';
import type {
  PlannedAlert,
  ReminderWithTimetable,
} from '../../domain/reminders/plannedAlert';
import type {
  ReminderScheduler,
  ScheduledAlert,
} from '../../ports/ReminderScheduler';
import { createScheduledAlert } from './alertContent';

const INTERVAL_MS = { daily: millisecondsInDay, weekly: millisecondsInWeek };

function isTriggerOf(pending: ScheduledAlert, due: PlannedAlert): boolean {
  const elapsedMs = due.fireAt - pending.fireAt;
  return (
    pending.reminderId === due.reminder.id &&
    pending.prayer === due.iqamah.prayer &&
    (pending.repeat
      ? elapsedMs >= 0 && elapsedMs % INTERVAL_MS[pending.repeat] === 0
      : elapsedMs === 0)
  );
}

function hasSameContent(a: ScheduledAlert, b: ScheduledAlert): boolean {
  return a.title === b.title && a.body === b.body && a.sound === b.sound;
}

/** Runs `action` on every item, then rethrows the first error. */
async function runAll<Item>(
  items: Item[],
  action: (item: Item) => Promise<void>,
): Promise<void> {
  const results = await Promise.allSettled(items.map(action));
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}

/** Cancels the pending alerts of every reminder that is not in `reminderIds`. */
export async function cancelOtherAlerts(
  scheduler: ReminderScheduler,
  reminderIds: string[],
): Promise<void> {
  const pendingAlerts = await scheduler.listPending();
  await runAll(
    pendingAlerts.filter(alert => !reminderIds.includes(alert.reminderId)),
    alert => scheduler.cancel(alert.id),
  );
}

/**
 * Makes the pending alerts equal to the plan for `targets`. Unchanged alerts
 * are scheduled again, because a pending alert is not always armed. A due alert
 * that the platform may not have delivered yet is left as it is.
 */
export async function scheduleAlerts(
  scheduler: ReminderScheduler,
  t: TFunction,
  targets: ReminderWithTimetable[],
  now: number,
): Promise<AlertPlan> {
  const pendingAlerts = await scheduler.listPending();
  const dueAlerts = listDueAlerts(targets, now);
  const dueTriggers = pendingAlerts.filter(pending =>
    dueAlerts.some(due => isTriggerOf(pending, due)),
  );
  const dueOneShots = dueTriggers.filter(trigger => !trigger.repeat);

  const plan = planAlerts(targets, {
    now,
    maxAlertCount: scheduler.maxPendingCount - dueOneShots.length,
    canRepeat: hasStableUtcOffset(now),
  });
  const alerts = plan.alerts.map(alert =>
    createScheduledAlert(t, alert, alert === plan.lastOneShot),
  );
  const currentIds = new Set([...alerts, ...dueOneShots].map(({ id }) => id));
  const isAwaitingDelivery = (alert: ScheduledAlert) =>
    scheduler.canDeliverLate &&
    dueTriggers.some(due => due.id === alert.id && hasSameContent(due, alert));

  // Cancelling first keeps the count within the cap.
  await runAll(
    pendingAlerts.filter(alert => !currentIds.has(alert.id)),
    alert => scheduler.cancel(alert.id),
  );
  await runAll(
    alerts.filter(alert => !isAwaitingDelivery(alert)),
    alert => scheduler.schedule(alert),
  );
  return plan;
}
