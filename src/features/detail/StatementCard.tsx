import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Place } from '../../domain/types';
import { spacing } from '../../styles/tokens';
import { formatSource, getStatement } from './placeLabels';

interface Props {
  place: Place;
}

/** What the source says about halal status, or that it says nothing. */
export function StatementCard({ place }: Props) {
  const { t } = useTranslation();
  const statement = getStatement(t, place);
  return (
    <Card style={styles.card}>
      {statement ? (
        <>
          <Text role="heading" variant="captionBold" color="secondaryText">
            {t('detail.statement')}
          </Text>
          <Text variant="bodyLarge">{statement}</Text>
        </>
      ) : (
        <>
          <View style={styles.titleRow}>
            <Icon name="help-circle" color="warning" />
            <Text
              role="heading"
              variant="rowTitle"
              color="warning"
              style={styles.title}
            >
              {t('detail.noClaim')}
            </Text>
          </View>
          <Text>{t('detail.noClaimMessage')}</Text>
        </>
      )}
      <Text variant="caption" color="secondaryText">
        {formatSource(t, place)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs + 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
