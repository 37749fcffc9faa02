import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getDayNumber, getMinuteOfDay } from '../../domain/manilaTime';
import { formatClockTime, formatDate } from '../../i18n/formatter';
import { spacing } from '../../styles/tokens';

interface Props {
  kind: 'repeating' | 'limited';
  scheduledUntil: number;
}

/** Says until when every alert fires without the app being opened. */
export function CoverageStatus({ kind, scheduledUntil }: Props) {
  const { t } = useTranslation();
  // A date without a time covers its whole day, so it is the last complete one.
  const lastDay = getDayNumber(scheduledUntil) - (kind === 'repeating' ? 1 : 0);
  return (
    <View accessible style={styles.row}>
      <Icon
        name={kind === 'repeating' ? 'repeat' : 'calendar'}
        color="accent"
      />
      <View style={styles.texts}>
        <Text variant="label">
          {t(`reminders.coverage.${kind}`, {
            date: formatDate(t, lastDay),
            time: formatClockTime(getMinuteOfDay(scheduledUntil)),
          })}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t(`reminders.coverage.${kind}Hint`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
