import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ListCard } from '../../components/ListCard';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import {
  listAvailablePrayers,
  listSessions,
  type Timetable,
} from '../../domain/iqamah/timetable';
import { getDayNumber } from '../../domain/manilaTime';
import { findNextOccurrence } from '../../domain/reminders/occurrences';
import type { ReminderSettings } from '../../domain/reminders/reminder';
import { PRAYERS, type Prayer } from '../../domain/types';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { formatClockTime } from '../../i18n/formatter';
import { spacing } from '../../styles/tokens';
import { formatUpcomingTime } from '../iqamah/formatIqamah';

interface Props {
  settings: ReminderSettings;
  timetable: Timetable;
  now: number;
  onChange(changes: Partial<ReminderSettings>): void;
}

/** One switch for each prayer, with the time of its next alert. */
export function PrayerSwitches({ settings, timetable, now, onChange }: Props) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const today = getDayNumber(now);
  const availablePrayers = listAvailablePrayers(timetable, today);
  const findNextIqamahOf = (prayer: Prayer) =>
    availablePrayers.includes(prayer)
      ? findNextOccurrence({ ...settings, prayers: [prayer] }, timetable, now)
          ?.iqamah
      : undefined;

  const jumuah = findNextIqamahOf('jumuah');
  const sessions = jumuah ? listSessions(timetable, 'jumuah', jumuah.day) : [];

  function setPrayer(changedPrayer: Prayer, isOn: boolean) {
    const prayers = PRAYERS.filter(prayer =>
      prayer === changedPrayer ? isOn : settings.prayers.includes(prayer),
    );
    onChange({ prayers });
  }

  return (
    <ListCard>
      {PRAYERS.map(prayer => {
        const iqamah = findNextIqamahOf(prayer);
        const alertTime = iqamah
          ? formatUpcomingTime(t, iqamah, today, settings.leadMinutes)
          : t('reminders.settings.noTime');
        return (
          <SwitchRow
            key={prayer}
            label={t(`common.prayers.${prayer}`)}
            value={hasLargeText ? undefined : alertTime}
            description={hasLargeText ? alertTime : undefined}
            disabled={!iqamah}
            isOn={iqamah !== undefined && settings.prayers.includes(prayer)}
            onChange={isOn => setPrayer(prayer, isOn)}
          />
        );
      })}
      {sessions.length > 1 && settings.prayers.includes('jumuah') && (
        <View style={styles.sessions}>
          <Text variant="caption" color="secondaryText">
            {t('reminders.settings.session')}
          </Text>
          <View role="radiogroup" style={styles.chips}>
            {sessions.map(({ sessionIndex, minuteOfDay }) => (
              <Chip
                key={sessionIndex}
                role="radio"
                label={formatClockTime(minuteOfDay)}
                isSelected={sessionIndex === jumuah?.sessionIndex}
                onPress={() => onChange({ jumuahSessionIndex: sessionIndex })}
              />
            ))}
          </View>
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  sessions: { gap: spacing.sm, paddingVertical: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
