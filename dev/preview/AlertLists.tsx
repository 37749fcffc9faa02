import { formatInTimeZone } from 'date-fns-tz';
import { useEffect, useState } from 'react';
import type { ScheduledAlert } from '../../src/ports/ReminderScheduler';
import type { FakeReminderScheduler } from '../fakes/FakeReminderScheduler';

const POLL_INTERVAL_MS = 500;
const SHOWN_DELIVERY_COUNT = 5;

function formatTime(timestamp: number): string {
  return formatInTimeZone(timestamp, 'Asia/Manila', 'EEE d MMM HH:mm');
}

interface Props {
  scheduler: FakeReminderScheduler;
}

export function AlertLists({ scheduler }: Props) {
  const [pendingAlerts, setPendingAlerts] = useState<ScheduledAlert[]>([]);
  useEffect(() => {
    const timer = setInterval(
      () => scheduler.listPending().then(setPendingAlerts),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [scheduler]);

  const deliveredAlerts = scheduler
    .listDelivered()
    .slice(-SHOWN_DELIVERY_COUNT);
  return (
    <>
      <h2>Delivered alerts (click to tap)</h2>
      {deliveredAlerts.map(alert => (
        <button
          key={alert.id + alert.deliveredAt}
          onClick={() => scheduler.tapAlert(alert)}
        >
          {formatTime(alert.deliveredAt)}: {alert.title}. {alert.body}
        </button>
      ))}
      <h2>Pending alerts</h2>
      <ol>
        {pendingAlerts.map(alert => (
          <li key={alert.id}>
            {formatTime(alert.fireAt)} {alert.repeat}: {alert.title}.{' '}
            {alert.body}
          </li>
        ))}
      </ol>
    </>
  );
}
