import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import type { Timetable } from '../../domain/iqamah/timetable';
import { getDayNumber, getWeekday } from '../../domain/manilaTime';
import { formatDayAndMonth, formatShortWeekday } from '../../i18n/formatter';
import { spacing } from '../../styles/tokens';
import { IqamahTable } from './IqamahTable';

interface Props {
  timetable: Timetable;
  now: number;
  /** Shown under the table. */
  children: ReactNode;
}

/** Today's iqamah table, with buttons that step through later days. */
export function IqamahCard({ timetable, now, children }: Props) {
  const { t } = useTranslation();
  const [dayOffset, setDayOffset] = useState(0);
  const day = getDayNumber(now) + dayOffset;
  const weekday = formatShortWeekday(t, getWeekday(day));
  const date = `${weekday} ${formatDayAndMonth(t, day)}`;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" aria-live="polite" variant="rowTitle">
            {dayOffset === 0
              ? t('iqamah.titleToday')
              : t('iqamah.titleOnDay', { day: date })}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('iqamah.philippineTime')}
          </Text>
        </View>
        <IconButton
          variant="filled"
          icon="chevron-left"
          label={t('iqamah.previousDay')}
          disabled={dayOffset === 0}
          hasHaptic
          onPress={() => setDayOffset(dayOffset - 1)}
        />
        <IconButton
          variant="filled"
          icon="chevron-right"
          label={t('iqamah.nextDay')}
          hasHaptic
          onPress={() => setDayOffset(dayOffset + 1)}
        />
      </View>
      <IqamahTable timetable={timetable} day={day} now={now} />
      {dayOffset > 1 && (
        <Button
          variant="link"
          label={t('iqamah.backToToday')}
          onPress={() => setDayOffset(0)}
        />
      )}
      <View>
        <Divider />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
