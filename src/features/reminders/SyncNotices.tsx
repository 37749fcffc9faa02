import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { useSaveErrorHandler } from '../../components/useSaveErrorHandler';
import { useServices } from '../../hooks/useServices';
import { useRemindersState } from './useReminders';

/** Reports removed mosques, a failed sync and an unavailable directory. */
export function SyncNotices() {
  const { t } = useTranslation();
  const { directory, reminders: service } = useServices();
  const { coverage, reminders, removedMosques } = useRemindersState();
  const directoryStatus = useStore(directory.store, state => state.status);
  const handleSaveError = useSaveErrorHandler();

  return (
    <>
      {removedMosques.map(({ placeId, placeName }) => (
        <Notice
          key={placeId}
          icon="bell-off"
          title={t('reminders.removed.title')}
          message={t('reminders.removed.message', { name: placeName })}
          action={{
            label: t('reminders.removed.dismiss'),
            onPress: () =>
              service.dismissRemovedMosque(placeId).catch(handleSaveError),
          }}
        />
      ))}
      {coverage.kind === 'failed' && (
        <Notice
          tone="error"
          title={t('reminders.coverage.failed')}
          message={t('reminders.coverage.failedHint')}
          action={{
            label: t('common.retry'),
            onPress: service.syncScheduledAlerts,
          }}
        />
      )}
      {directoryStatus === 'empty' && reminders.length > 0 && (
        <Notice
          icon="cloud-off"
          title={t('reminders.coverage.noDirectory')}
          message={t('reminders.coverage.noDirectoryHint')}
          action={{
            label: t('common.retry'),
            onPress: () => directory.checkForUpdate({ force: true }),
          }}
        />
      )}
    </>
  );
}
