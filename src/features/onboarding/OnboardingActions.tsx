import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useSaveErrorHandler } from '../../components/useSaveErrorHandler';
import { useServices } from '../../hooks/useServices';

/** Continue, or Retry while the first download has failed. */
export function OnboardingActions() {
  const { t } = useTranslation();
  const { directory, preferences } = useServices();
  const { status, failure, isUpdating } = useStore(directory.store);
  const handleSaveError = useSaveErrorHandler();

  if (status === 'ready' || !failure) {
    return (
      <Button
        label={t('onboarding.continue')}
        onPress={() => preferences.completeOnboarding().catch(handleSaveError)}
      />
    );
  }

  const messages = {
    offline: undefined,
    failed: t('onboarding.serverFailedText'),
    storage_full: t('common.saveFailed'),
  };
  return (
    <>
      <Notice
        icon="wifi-off"
        title={t('onboarding.connectTitle')}
        message={messages[failure]}
      />
      <Button
        icon="refresh-cw"
        label={t('common.retry')}
        isLoading={isUpdating}
        onPress={() => directory.checkForUpdate({ force: true })}
      />
    </>
  );
}
