import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListCard } from '../../components/ListCard';
import { PlaceSummary } from '../../components/PlaceSummary';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import {
  listAvailablePrayers,
  type Timetable,
} from '../../domain/iqamah/timetable';
import { formatLocality } from '../../domain/locality';
import { getDayNumber } from '../../domain/manilaTime';
import { findNextOccurrence } from '../../domain/reminders/occurrences';
import {
  createInitialSettings,
  linkJumuahToDhuhr,
  type Reminder,
  type ReminderSettings,
} from '../../domain/reminders/reminder';
import type { Place } from '../../domain/types';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../styles/tokens';
import { DeleteReminderButton } from './DeleteReminderButton';
import { formatFireTime } from './formatFireTime';
import { LeadTimeStepper } from './LeadTimeStepper';
import { PrayerSwitches } from './PrayerSwitches';
import { RestrictionNotices } from './RestrictionNotices';
import { useSaveReminder } from './useSaveReminder';

interface Props {
  place: Place;
  timetable: Timetable;
  /** Absent for a new reminder. */
  reminder?: Reminder;
}

export function ReminderForm({ place, timetable, reminder }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const availablePrayers = listAvailablePrayers(timetable, getDayNumber(now));
  const [settings, setSettings] = useState<ReminderSettings>(
    reminder ?? createInitialSettings(availablePrayers),
  );
  const { saveReminder, status } = useSaveReminder(
    place,
    linkJumuahToDhuhr(settings, availablePrayers),
  );
  const changeSettings = (changes: Partial<ReminderSettings>) =>
    setSettings({ ...settings, ...changes });
  const firstAlert = findNextOccurrence(settings, timetable, now);

  const footer = (
    <View style={styles.footer}>
      {status === 'denied' ? (
        <RestrictionNotices kinds={['notifications']} />
      ) : (
        <Text
          variant="captionBold"
          color={firstAlert ? 'secondaryText' : 'error'}
          align="center"
          maxFontSizeMultiplier={1.5}
        >
          {firstAlert
            ? t('reminders.settings.firstAlert', {
                ...formatFireTime(t, firstAlert, now),
                prayer: t(`common.prayers.${firstAlert.iqamah.prayer}`),
              })
            : t('reminders.settings.choosePrayer')}
        </Text>
      )}
      <Button
        label={t('reminders.settings.save')}
        disabled={!firstAlert}
        isLoading={status === 'saving'}
        onPress={saveReminder}
      />
    </View>
  );

  return (
    <Screen
      title={t('reminders.settings.title')}
      headerActions={reminder && <DeleteReminderButton reminder={reminder} />}
      footer={footer}
    >
      <Card style={styles.place}>
        <PlaceSummary
          category="mosque"
          name={place.name}
          caption={formatLocality(place)}
        />
      </Card>
      <LeadTimeStepper
        minutes={settings.leadMinutes}
        onChange={leadMinutes => changeSettings({ leadMinutes })}
      />
      <PrayerSwitches
        settings={settings}
        timetable={timetable}
        now={now}
        onChange={changeSettings}
      />
      <ListCard>
        <SwitchRow
          icon={settings.sound ? 'volume-2' : 'volume-x'}
          label={t('reminders.settings.sound')}
          isOn={settings.sound}
          onChange={sound => changeSettings({ sound })}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  place: { paddingVertical: spacing.md },
  footer: { gap: spacing.sm },
});
