import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';

/** All that Browse shows before the first download. */
export function DownloadPrompt() {
  const { t } = useTranslation();
  const { directory } = useServices();
  const { isUpdating, failure } = useStore(directory.store);
  const messageKey = isUpdating ? 'inProgressMessage' : failure ?? 'message';
  return (
    <Screen isTab title={t('common.appName')}>
      <EmptyState
        icon={messageKey === 'offline' ? 'wifi-off' : 'download-cloud'}
        title={t(`browse.download.${isUpdating ? 'inProgress' : 'title'}`)}
        message={t(`browse.download.${messageKey}`)}
      >
        <Button
          label={
            failure && !isUpdating
              ? t('common.retry')
              : t('browse.download.action')
          }
          isLoading={isUpdating}
          onPress={() => directory.checkForUpdate({ force: true })}
        />
      </EmptyState>
    </Screen>
  );
}
