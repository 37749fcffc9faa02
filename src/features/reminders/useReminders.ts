import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '../../components/Toast';
import { useSaveErrorHandler } from '../../components/useSaveErrorHandler';
import type { Reminder } from '../../domain/reminders/reminder';
import { useServices } from '../../hooks/useServices';

export function useRemindersState() {
  return useStore(useServices().reminders.store);
}

/** Returns a function that deletes a reminder and offers to undo it. */
export function useDeleteReminder(): (reminder: Reminder) => Promise<void> {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const handleSaveError = useSaveErrorHandler();

  function offerUndo(reminder: Reminder) {
    showToast(t('reminders.deleted'), {
      icon: 'trash-2',
      action: {
        label: t('common.undo'),
        onPress: () =>
          reminders.restoreReminder(reminder).catch(handleSaveError),
      },
    });
  }

  return reminder =>
    reminders
      .deleteReminder(reminder.id)
      .then(() => offerUndo(reminder), handleSaveError);
}
