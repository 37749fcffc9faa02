import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import {
  findNextIqamah,
  listNextJumuahSessions,
} from '../../domain/iqamah/nextIqamah';
import {
  listIqamahs,
  type Iqamah,
  type Timetable,
} from '../../domain/iqamah/timetable';
import { getDayNumber, type DayNumber } from '../../domain/manilaTime';
import { formatClockTime, formatRelativeDay } from '../../i18n/formatter';
import { spacing } from '../../styles/tokens';
import { formatCountdown } from './formatIqamah';
import { IqamahRow } from './IqamahRow';

interface Props {
  timetable: Timetable;
  day: DayNumber;
  now: number;
}

/** The iqamahs of `day`, then the coming Jumu'ah, with the next highlighted. */
export function IqamahTable({ timetable, day, now }: Props) {
  const { t } = useTranslation();
  const today = getDayNumber(now);
  const iqamahs = listIqamahs(timetable, day);
  const jumuahSessions = listNextJumuahSessions(timetable, day);
  const next = findNextIqamah(timetable, now);
  const isNext = (iqamah: Iqamah) =>
    iqamah.startsAt === next?.startsAt && iqamah.prayer === next.prayer;

  const rows = [...iqamahs, ...jumuahSessions.filter(item => item.day !== day)];
  // After the last iqamah of today, the next one gets a row of its own.
  if (next && day === today && !rows.some(isNext)) {
    rows.splice(iqamahs.length, 0, next);
  }

  function getLabel({ prayer, sessionIndex }: Iqamah): string {
    return prayer === 'jumuah' && jumuahSessions.length > 1
      ? t('iqamah.session', { number: sessionIndex + 1 })
      : t(`common.prayers.${prayer}`);
  }

  function getNote(iqamah: Iqamah): string | undefined {
    if (isNext(iqamah) && iqamah.day === day) {
      return formatCountdown(t, iqamah.startsAt, now);
    }
    if (iqamah.day !== day) {
      return jumuahSessions.some(
        session => session.startsAt === iqamah.startsAt,
      )
        ? t('iqamah.fridays')
        : formatRelativeDay(t, iqamah.day, today);
    }
    return iqamah.offsetMinutes
      ? t('iqamah.offset', { minutes: iqamah.offsetMinutes })
      : undefined;
  }

  return (
    <View>
      {iqamahs.length === 0 && (
        <Text color="secondaryText" style={styles.emptyText}>
          {t('iqamah.noTimesOnDay')}
        </Text>
      )}
      {rows.map(iqamah => (
        <IqamahRow
          key={`${iqamah.day}:${iqamah.prayer}:${iqamah.sessionIndex}`}
          label={getLabel(iqamah)}
          note={getNote(iqamah)}
          time={formatClockTime(iqamah.minuteOfDay)}
          isNext={isNext(iqamah)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyText: { paddingVertical: spacing.sm },
});
