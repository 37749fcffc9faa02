import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { listAvailablePrayers } from '../../domain/iqamah/timetable';
import { getDayNumber } from '../../domain/manilaTime';
import type { Place } from '../../domain/types';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../styles/tokens';
import { ReminderToggle } from '../reminders/ReminderToggle';
import { CalculatedTimesCard } from './CalculatedTimesCard';
import { IqamahCard } from './IqamahCard';
import { NoTimetableCard } from './NoTimetableCard';
import { useTimetable } from './useTimetable';

interface Props {
  place: Place;
}

/** The cards of a mosque: iqamah table, reminder, calculated times and qibla. */
export function MosqueTimes({ place }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const today = getDayNumber(now);
  const { data: timetable, isError, refetch } = useTimetable(place);

  function renderIqamah() {
    if (isError) {
      return (
        <Notice
          tone="error"
          title={t('iqamah.loadFailed')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      );
    }
    if (!timetable) {
      return <Skeleton cardCount={1} />;
    }
    if (listAvailablePrayers(timetable, today).length === 0) {
      return <NoTimetableCard placeId={place.id} />;
    }
    return (
      <IqamahCard timetable={timetable} now={now}>
        <ReminderToggle placeId={place.id} />
      </IqamahCard>
    );
  }

  return (
    <View style={styles.cards}>
      {renderIqamah()}
      <CalculatedTimesCard place={place} day={today} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
