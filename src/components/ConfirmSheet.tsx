import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            variant="destructive"
            label={confirmLabel}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        </>
      }
    >
      <Text variant="bodyLarge" color="secondaryText">
        {message}
      </Text>
    </BottomSheet>
  );
}
