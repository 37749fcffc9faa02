/**
 * A system setting that stops or delays alerts. Only `notifications` exists on
 * iOS. `autostart` means that the phone has a vendor power manager, whose state
 * an app cannot read.
 */
export type AlertRestriction =
  | 'notifications'
  | 'channel'
  | 'exactAlarms'
  | 'battery'
  | 'autostart';

export interface NotificationPermission {
  /** Shows the system prompt, unless the user has already answered it. */
  request(): Promise<void>;
  listRestrictions(): Promise<AlertRestriction[]>;
  /** Opens the system screen on which the user lifts `restriction`. */
  openSettings(restriction: AlertRestriction): Promise<void>;
}
