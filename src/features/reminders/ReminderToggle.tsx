import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { spacing } from '../../styles/tokens';
import { RestrictionNotices } from './RestrictionNotices';
import { useDeleteReminder, useRemindersState } from './useReminders';

const BLOCKING_KINDS = ['notifications', 'channel', 'exactAlarms'] as const;

interface Props {
  placeId: string;
}

/** Switching on opens the settings. Switching off deletes the reminder. */
export function ReminderToggle({ placeId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteReminder = useDeleteReminder();
  const { reminders, restrictions } = useRemindersState();
  const reminder = reminders.find(item => item.placeId === placeId);
  const isBlocked = BLOCKING_KINDS.some(kind => restrictions.includes(kind));
  const openSettings = () =>
    navigation.navigate('ReminderSettings', { placeId });

  return (
    <>
      <SwitchRow
        icon="bell"
        label={t('iqamah.remindMe')}
        isOn={reminder !== undefined}
        onChange={() => (reminder ? deleteReminder(reminder) : openSettings())}
      />
      {reminder && (
        <>
          <Divider />
          <ListRow
            icon="sliders"
            label={t('reminders.edit')}
            value={t('reminders.lead', { minutes: reminder.leadMinutes })}
            onPress={openSettings}
          />
        </>
      )}
      {reminder && isBlocked && (
        <View style={styles.notices}>
          <RestrictionNotices kinds={BLOCKING_KINDS} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingBottom: spacing.md },
});
