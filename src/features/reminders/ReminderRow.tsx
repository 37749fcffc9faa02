import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { PlaceSummary } from '../../components/PlaceSummary';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../styles/tokens';
import { formatFireTime } from './formatFireTime';
import { SwipeToDelete } from './SwipeToDelete';
import type { ReminderEntry } from './useReminderEntries';
import { useDeleteReminder } from './useReminders';

interface Props {
  entry: ReminderEntry;
}

export function ReminderRow({ entry }: Props) {
  const { reminder, hasTimetable, prayers, next } = entry;
  const { placeId, placeName } = reminder;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteReminder = useDeleteReminder();
  const now = useNow();
  const hasLargeText = useHasLargeText();

  const lead = t('reminders.lead', { minutes: reminder.leadMinutes });
  const fireTime = next && formatFireTime(t, next, now);
  const warning = hasTimetable && !next && t('reminders.noUpcomingTimes');
  const prayerNames = prayers.map(prayer => t(`common.prayers.${prayer}`));
  const when = fireTime && `${fireTime.day} ${fireTime.time}`;
  const labelParts = [placeName, when, lead, warning, ...prayerNames];

  const trailing = fireTime && !hasLargeText && (
    <View>
      <Text variant="rowTitle" align="right">
        {fireTime.time}
      </Text>
      <Text variant="caption" color="secondaryText" align="right">
        {fireTime.day}
      </Text>
    </View>
  );

  return (
    <SwipeToDelete
      label={t('reminders.deleteFor', { name: placeName })}
      onDelete={() => deleteReminder(reminder)}
    >
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint={t('reminders.editHint')}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => deleteReminder(reminder)}
        onPress={() => navigation.navigate('ReminderSettings', { placeId })}
        style={styles.row}
      >
        <PlaceSummary
          category="mosque"
          name={placeName}
          caption={lead}
          trailing={trailing}
        />
        {when && hasLargeText ? <Text variant="rowTitle">{when}</Text> : null}
        <View style={styles.badges}>
          {warning ? <Badge tone="warning" label={warning} /> : null}
          {prayerNames.map(name => (
            <Badge key={name} label={name} />
          ))}
        </View>
      </Touchable>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, padding: spacing.lg },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
