import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { PlaceSummary } from '../../../components/PlaceSummary';
import { Text } from '../../../components/Text';
import { useSaveErrorHandler } from '../../../components/useSaveErrorHandler';
import type { Submission } from '../../../domain/submission/queue';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import type { Tone } from '../../../styles/colors';
import { spacing } from '../../../styles/tokens';
import { describeStatus, formatAge } from './submissionLabels';

const STATUS_TONES: Record<Submission['status'], Tone> = {
  queued: 'warning',
  sending: 'business',
  sent: 'accent',
  failed: 'error',
};

interface Props {
  item: Submission;
}

export function SubmissionCard({ item }: Props) {
  const { t } = useTranslation();
  const { submissions } = useServices();
  const navigation = useNavigation();
  const handleSaveError = useSaveErrorHandler();
  const now = useNow();
  const isOnline = useIsOnline();
  const [isDeleting, setIsDeleting] = useState(false);
  const { id, name, status } = item;
  const canRetry =
    status === 'failed' ||
    (status === 'queued' && item.attemptCount > 0 && isOnline);

  const getActionLabels = (action: 'retry' | 'edit' | 'delete') => ({
    label: t(`common.${action}`),
    'aria-label': t('contribute.history.actionLabel', {
      action: t(`common.${action}`),
      name,
    }),
  });

  function deleteItem() {
    setIsDeleting(false);
    submissions.deleteSubmission(id).catch(handleSaveError);
  }

  return (
    <Card style={styles.card}>
      <PlaceSummary
        category={item.category}
        name={name}
        caption={`${t(`contribute.kinds.${item.kind}`)} · ${formatAge(
          t,
          item.createdAt,
          now,
        )}`}
        trailing={
          <Badge
            label={t(`contribute.history.statuses.${status}`)}
            tone={STATUS_TONES[status]}
          />
        }
      />
      <View style={styles.statusRow}>
        <Text variant="caption" color="secondaryText" style={styles.statusText}>
          {describeStatus(t, item, now, isOnline)}
        </Text>
        <IconButton
          icon="trash-2"
          variant="filled"
          label={getActionLabels('delete')['aria-label']}
          disabled={status === 'sending'}
          onPress={() => setIsDeleting(true)}
        />
      </View>
      {canRetry && (
        <View style={styles.actions}>
          <Button
            isCompact
            icon="refresh-cw"
            variant={status === 'failed' ? 'primary' : 'secondary'}
            {...getActionLabels('retry')}
            onPress={() =>
              submissions.retrySubmission(id).catch(handleSaveError)
            }
            style={styles.action}
          />
          {status === 'failed' && (
            <Button
              isCompact
              icon="edit-3"
              variant="secondary"
              {...getActionLabels('edit')}
              onPress={() =>
                navigation.navigate('SubmissionForm', { submissionId: id })
              }
              style={styles.action}
            />
          )}
        </View>
      )}
      <ConfirmSheet
        isVisible={isDeleting}
        title={t('contribute.history.deleteTitle')}
        message={t(
          `contribute.history.${
            status === 'sent' ? 'deleteSent' : 'deleteUnsent'
          }`,
        )}
        confirmLabel={t('common.delete')}
        onConfirm={deleteItem}
        onCancel={() => setIsDeleting(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  statusText: { flex: 1, paddingLeft: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
