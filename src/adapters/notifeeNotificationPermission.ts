import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type {
  AlertRestriction,
  NotificationPermission,
} from '../ports/NotificationPermission';

async function findBlockedChannelId(): Promise<string | undefined> {
  const channels = await notifee.getChannels();
  return channels.find(channel => channel.blocked)?.id;
}

const SETTINGS_OPENERS: Record<AlertRestriction, () => Promise<void>> = {
  // Notifee's openNotificationSettings does nothing on iOS.
  notifications: () =>
    Platform.OS === 'ios'
      ? Linking.openSettings()
      : notifee.openNotificationSettings(),
  channel: async () =>
    notifee.openNotificationSettings(await findBlockedChannelId()),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
  autostart: () => notifee.openPowerManagerSettings(),
};

export const notifeeNotificationPermission: NotificationPermission = {
  async request() {
    await notifee.requestPermission({ alert: true, sound: true, badge: false });
  },

  // On iOS, Notifee answers the Android queries with "not restricted".
  async listRestrictions() {
    const { authorizationStatus, android } =
      await notifee.getNotificationSettings();
    const checks: [AlertRestriction, boolean][] = [
      ['notifications', authorizationStatus < AuthorizationStatus.AUTHORIZED],
      ['channel', (await findBlockedChannelId()) !== undefined],
      ['exactAlarms', android.alarm === AndroidNotificationSetting.DISABLED],
      ['battery', await notifee.isBatteryOptimizationEnabled()],
      ['autostart', Boolean((await notifee.getPowerManagerInfo()).activity)],
    ];
    return checks
      .filter(([, isActive]) => isActive)
      .map(([restriction]) => restriction);
  },

  openSettings: restriction => SETTINGS_OPENERS[restriction](),
};
