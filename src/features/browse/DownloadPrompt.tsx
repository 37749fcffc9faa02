import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../styles/theme';

/** All that Browse shows before the first download. */
export function DownloadPrompt() {
  const { t } = useTranslation();
  const colors = useColors();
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
        {isUpdating ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={colors.accent}
          />
        ) : (
          <Button
            label={failure ? t('common.retry') : t('browse.download.action')}
            onPress={() => directory.checkForUpdate({ force: true })}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
