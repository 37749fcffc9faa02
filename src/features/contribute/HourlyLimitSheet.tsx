import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { HOURLY_SUBMISSION_LIMIT } from '../../domain/submission/queue';

interface Props {
  blockedMinutes: number;
  onClose(): void;
}

export function HourlyLimitSheet({ blockedMinutes, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible
      title={t('contribute.limit.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Text variant="bodyLarge" color="secondaryText">
        {t('contribute.limit.message', {
          limit: HOURLY_SUBMISSION_LIMIT,
          minutes: blockedMinutes,
        })}
      </Text>
    </BottomSheet>
  );
}
