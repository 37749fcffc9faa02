import type {
  AlertRestriction,
  NotificationPermission,
} from '../../src/ports/NotificationPermission';

/** Allows everything until `restrictions` is set. */
export class FakeNotificationPermission implements NotificationPermission {
  restrictions: AlertRestriction[] = [];
  requestCount = 0;
  readonly openedSettings: AlertRestriction[] = [];

  async request(): Promise<void> {
    this.requestCount += 1;
  }

  async listRestrictions(): Promise<AlertRestriction[]> {
    return [...this.restrictions];
  }

  async openSettings(restriction: AlertRestriction): Promise<void> {
    this.openedSettings.push(restriction);
  }
}
