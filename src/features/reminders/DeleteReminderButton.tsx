import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import type { Reminder } from '../../domain/reminders/reminder';
import { useDeleteReminder } from './useReminders';

interface Props {
  reminder: Reminder;
}

/** Deletes `reminder` and leaves its settings screen. */
export function DeleteReminderButton({ reminder }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteReminder = useDeleteReminder();
  return (
    <IconButton
      icon="trash-2"
      label={t('reminders.delete')}
      onPress={() => {
        navigation.goBack();
        deleteReminder(reminder);
      }}
    />
  );
}
