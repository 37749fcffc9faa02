import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';

interface Props {
  isVisible: boolean;
  onDiscard(): void;
  onClose(): void;
}

export function DiscardDraftSheet({ isVisible, onDiscard, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('contribute.draft.discardTitle')}
      message={t('contribute.draft.discardMessage')}
      confirmLabel={t('contribute.draft.confirmDiscard')}
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
      onCancel={onClose}
    />
  );
}
