import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../styles/theme';
import { radii, spacing } from '../styles/tokens';
import { Card } from './Card';

interface Props {
  cardCount?: number;
}

/** The loading state: grey cards in the shape of list rows. */
export function Skeleton({ cardCount = 5 }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {Array.from({ length: cardCount }, (_item, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { gap: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: 52,
    height: 52,
    borderRadius: radii.input,
    backgroundColor: colors.border,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    width: '75%',
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  shortLine: { width: '45%', height: 10 },
}));
