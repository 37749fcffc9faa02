import type { RepeatInterval } from '../domain/reminders/plannedAlert';
import type { Prayer } from '../domain/types';

/** A notification. All of its texts are plain text. */
export interface AlertContent {
  id: string;
  title: string;
  body: string;
  sound: boolean;
  /** The name under which Android's settings list this kind of alert. */
  channelName: string;
  /** The place that a tap opens. */
  placeId?: string;
  /** Android removes the displayed notification after this time. */
  displayDurationMs?: number;
}

export interface ScheduledAlert extends AlertContent {
  reminderId: string;
  prayer: Prayer;
  /** For a repeating alert, the first fire time. It does not advance. */
  fireAt: number;
  repeat?: RepeatInterval;
}

export interface ReminderScheduler {
  /** The platform's cap on pending alerts. */
  readonly maxPendingCount: number;
  /** Whether the platform may deliver an alert minutes after its fire time. */
  readonly canDeliverLate: boolean;
  /** Replaces an alert with the same id. Rejects a `fireAt` that is past. */
  schedule(alert: ScheduledAlert): Promise<void>;
  cancel(id: string): Promise<void>;
  listPending(): Promise<ScheduledAlert[]>;
  displayNow(content: AlertContent): Promise<void>;
  /**
   * Calls `listener` for each tap on an alert that has a `placeId`, including
   * the tap that launched the app, which Android may report twice. Returns a
   * function that removes the listener.
   */
  subscribeToTaps(listener: (placeId: string) => void): () => void;
}
