import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { useSaveErrorHandler } from '../../components/useSaveErrorHandler';
import type { ReminderSettings } from '../../domain/reminders/reminder';
import type { Place } from '../../domain/types';
import { useServices } from '../../hooks/useServices';
import { useRemindersState } from './useReminders';

/**
 * Saves `settings` and goes back. When notifications are denied the screen
 * stays, and the save completes once the user has allowed them in Settings.
 */
export function useSaveReminder(place: Place, settings: ReminderSettings) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reminders } = useServices();
  const handleSaveError = useSaveErrorHandler();
  const [status, setStatus] = useState<'idle' | 'saving' | 'denied'>('idle');
  const isAllowed = !useRemindersState().restrictions.includes('notifications');

  async function saveReminder(): Promise<void> {
    setStatus('saving');
    try {
      if (!(await reminders.saveReminder(place, settings))) {
        setStatus('denied');
        return;
      }
      if (reminders.store.getState().coverage.kind === 'failed') {
        showToast(t('reminders.coverage.failed'), { icon: 'alert-circle' });
      } else {
        showToast(t('reminders.settings.saved'));
      }
      setStatus('idle');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      setStatus('idle');
      handleSaveError(error);
    }
  }

  const completeSave = useEffectEvent(saveReminder);
  useEffect(() => {
    if (status === 'denied' && isAllowed) {
      completeSave();
    }
  }, [status, isAllowed]);

  return { saveReminder, status };
}
