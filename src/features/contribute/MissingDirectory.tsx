import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

interface Props {
  onAddPlace(): void;
}

export function MissingDirectory({ onAddPlace }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="download-cloud"
      title={t('onboarding.connectTitle')}
      message={t('contribute.chooser.needsDirectory')}
    >
      <Button label={t('contribute.chooser.addNew')} onPress={onAddPlace} />
    </EmptyState>
  );
}
