import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GeometricPattern } from '../../components/GeometricPattern';
import { Text } from '../../components/Text';
import { getDayNumber } from '../../domain/manilaTime';
import { compareFireTimes } from '../../domain/reminders/occurrences';
import { isPhoneOnManilaTime } from '../../domain/reminders/phoneTimeZone';
import { useNow } from '../../hooks/useNow';
import { formatClockTime } from '../../i18n/formatter';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { formatCountdown } from '../iqamah/formatIqamah';
import { formatFireTime } from './formatFireTime';
import type { ReminderEntry } from './useReminderEntries';

interface Props {
  entries: ReminderEntry[];
}

/** The earliest alert of all reminders. Renders nothing without one. */
export function NextReminderCard({ entries }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const [earliest] = entries
    .flatMap(({ reminder, next }) => (next ? { ...next, reminder } : []))
    .sort(compareFireTimes);
  if (!earliest) {
    return null;
  }

  const { fireAt, iqamah, reminder } = earliest;
  const { day, time } = formatFireTime(t, earliest, now);
  const isToday = getDayNumber(fireAt) === getDayNumber(now);
  const descriptionParts = [
    t('iqamah.iqamahAt', {
      prayer: t(`common.prayers.${iqamah.prayer}`),
      time: formatClockTime(iqamah.minuteOfDay),
    }),
    !isPhoneOnManilaTime(now) && t('iqamah.philippineTime'),
    reminder.placeName,
  ];
  return (
    <View accessible style={styles.card}>
      <GeometricPattern color="highlight" background="charcoal" />
      <Text variant="label" color="highlight">
        {t('reminders.next', {
          when: isToday ? formatCountdown(t, fireAt, now) : day,
        })}
      </Text>
      <Text variant="display" color="onCharcoal" maxFontSizeMultiplier={1.3}>
        {time}
      </Text>
      <Text color="onCharcoal" numberOfLines={3}>
        {descriptionParts.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.hero,
    backgroundColor: colors.charcoal,
    overflow: 'hidden',
  },
}));
