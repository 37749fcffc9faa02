import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';

interface Props {
  label: string;
  note?: string;
  time: string;
  isNext: boolean;
}

export function IqamahRow({ label, note, time, isNext }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isNext ? 'accent' : 'text';
  const labelParts = [isNext && t('iqamah.next'), label, time, note];
  return (
    <View
      accessible
      role="group"
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[styles.row, isNext && styles.nextRow]}
    >
      <Text
        variant={isNext ? 'rowTitle' : 'bodyLarge'}
        color={color}
        style={styles.label}
      >
        {label}
        {note ? (
          <Text
            variant={isNext ? 'captionBold' : 'caption'}
            color={isNext ? 'accent' : 'secondaryText'}
          >
            {` · ${note}`}
          </Text>
        ) : null}
      </Text>
      <Text variant="rowTitle" color={color}>
        {time}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.input,
  },
  nextRow: { backgroundColor: colors.accentTint },
  label: { flex: 1 },
}));
