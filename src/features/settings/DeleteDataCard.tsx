import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toast';
import { useServices } from '../../hooks/useServices';
import { deletePersonalData } from '../../services/deletePersonalData';

export function DeleteDataCard() {
  const { t } = useTranslation();
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function deleteData() {
    setIsConfirming(false);
    setHasFailed(false);
    if (await deletePersonalData(services)) {
      showToast(t('settings.deleteData.done'));
    } else {
      setHasFailed(true);
    }
  }

  return (
    <>
      {hasFailed && (
        <Notice
          tone="error"
          title={t('settings.deleteData.failed')}
          message={t('settings.deleteData.failedMessage')}
          action={{ label: t('common.retry'), onPress: deleteData }}
        />
      )}
      <ListCard>
        <ListRow
          isDestructive
          icon="trash-2"
          label={t('settings.deleteData.title')}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('settings.deleteData.question')}
        message={t('settings.deleteData.message')}
        confirmLabel={t('settings.deleteData.confirm')}
        onConfirm={deleteData}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
