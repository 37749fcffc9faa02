import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import type {
  AlertContent,
  ReminderScheduler,
  ScheduledAlert,
} from '../../src/ports/ReminderScheduler';
import type { FakeClock } from './FakeClock';

type DeliveredAlert = AlertContent &
  Partial<ScheduledAlert> & { deliveredAt: number };

/**
 * Holds alerts in memory and delivers them as `clock` advances. Like the
 * platforms, it drops alerts past the cap without an error. As on iOS, the
 * default, a repeating alert follows the local wall clock and ignores its start
 * date. As on Android, it repeats in fixed steps from its start.
 */
export class FakeReminderScheduler implements ReminderScheduler {
  readonly maxPendingCount: number;
  readonly canDeliverLate: boolean;
  /** While true, due alerts stay pending, as in Android's Doze mode. */
  isDeliveryDeferred = false;

  private readonly triggers = new Map<
    string,
    { alert: ScheduledAlert; nextFireAt: number }
  >();
  private readonly deliveredAlerts: DeliveredAlert[] = [];
  private readonly tapListeners = new Set<(placeId: string) => void>();
  private launchPlaceId?: string;

  constructor(
    private readonly clock: FakeClock,
    private readonly platform: 'ios' | 'android' = 'ios',
  ) {
    this.maxPendingCount = platform === 'ios' ? 60 : 50;
    this.canDeliverLate = platform === 'android';
    clock.subscribe(() => this.deliverDueAlerts());
  }

  async schedule(alert: ScheduledAlert): Promise<void> {
    if (alert.fireAt <= this.clock.now()) {
      throw new Error(`fireAt ${alert.fireAt} of ${alert.id} is in the past`);
    }
    this.deliverDueAlerts();
    const { triggers } = this;
    if (triggers.has(alert.id) || triggers.size < this.maxPendingCount) {
      triggers.set(alert.id, { alert, nextFireAt: this.getFirstFireAt(alert) });
    }
  }

  async cancel(id: string): Promise<void> {
    this.deliverDueAlerts();
    this.triggers.delete(id);
  }

  /** Returns the pending alerts, nearest first. */
  async listPending(): Promise<ScheduledAlert[]> {
    this.deliverDueAlerts();
    return [...this.triggers.values()]
      .sort((a, b) => a.nextFireAt - b.nextFireAt)
      .map(trigger => trigger.alert);
  }

  async displayNow(content: AlertContent): Promise<void> {
    this.deliveredAlerts.push({ ...content, deliveredAt: this.clock.now() });
  }

  subscribeToTaps(listener: (placeId: string) => void): () => void {
    this.tapListeners.add(listener);
    if (this.launchPlaceId !== undefined) {
      listener(this.launchPlaceId);
      this.launchPlaceId = undefined;
    }
    return () => this.tapListeners.delete(listener);
  }

  /** Returns the alerts shown so far, earliest first. */
  listDelivered(): DeliveredAlert[] {
    this.deliverDueAlerts();
    return [...this.deliveredAlerts].sort(
      (a, b) => a.deliveredAt - b.deliveredAt,
    );
  }

  /** Without a listener, the tap counts as the one that launches the app. */
  tapAlert({ placeId }: Pick<AlertContent, 'placeId'>): void {
    if (this.tapListeners.size === 0) {
      this.launchPlaceId = placeId;
    } else if (placeId !== undefined) {
      this.tapListeners.forEach(listener => listener(placeId));
    }
  }

  /** Loses every pending alert, as some phones do on a reboot. */
  clearPending(): void {
    this.triggers.clear();
  }

  private getFirstFireAt(alert: ScheduledAlert): number {
    let fireAt = alert.fireAt;
    if (alert.repeat && this.platform === 'ios') {
      while (this.addIntervals(alert, fireAt, -1) > this.clock.now()) {
        fireAt = this.addIntervals(alert, fireAt, -1);
      }
    }
    return fireAt;
  }

  private addIntervals(alert: ScheduledAlert, fireAt: number, count: number) {
    const dayCount = count * (alert.repeat === 'weekly' ? 7 : 1);
    return this.platform === 'ios'
      ? addDays(fireAt, dayCount).getTime()
      : fireAt + dayCount * millisecondsInDay;
  }

  private deliverDueAlerts(): void {
    if (this.isDeliveryDeferred) {
      return;
    }
    for (const trigger of this.triggers.values()) {
      const { alert } = trigger;
      while (trigger.nextFireAt <= this.clock.now()) {
        const deliveredAt = trigger.nextFireAt;
        this.deliveredAlerts.push({ ...alert, deliveredAt });
        if (!alert.repeat) {
          this.triggers.delete(alert.id);
          break;
        }
        trigger.nextFireAt = this.addIntervals(alert, deliveredAt, 1);
      }
    }
  }
}
