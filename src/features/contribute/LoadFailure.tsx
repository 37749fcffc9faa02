import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

interface Props {
  onRetry(): void;
}

export function LoadFailure({ onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-triangle"
      tone="error"
      title={t('contribute.loadFailed.title')}
      message={t('contribute.loadFailed.message')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
