import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { PlaceSummary } from '../../../components/PlaceSummary';
import { Touchable } from '../../../components/Touchable';
import { getDraftTarget, type Draft } from '../../../domain/submission/draft';
import { spacing } from '../../../styles/tokens';

interface Props {
  draft: Draft;
}

export function DraftCard({ draft }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = draft.values.name.trim() || t('contribute.draft.untitled');
  const kind = t(`contribute.kinds.${draft.prefill ? 'correction' : 'new'}`);
  return (
    <Touchable
      aria-label={t('contribute.draft.resume', { name })}
      // Popping to a form under this screen keeps two forms from editing one draft.
      onPress={() =>
        navigation.navigate('SubmissionForm', getDraftTarget(draft), {
          pop: true,
        })
      }
    >
      <Card style={styles.card}>
        <PlaceSummary
          category={draft.values.category || 'business'}
          name={name}
          caption={`${kind} · ${t('contribute.draft.tapToResume')}`}
          trailing={<Badge label={t('contribute.draft.status')} />}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md } });
