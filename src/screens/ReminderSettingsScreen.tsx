import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { listAvailablePrayers } from '../domain/iqamah/timetable';
import { getDayNumber } from '../domain/manilaTime';
import { NoTimetableCard } from '../features/iqamah/NoTimetableCard';
import { DeleteReminderButton } from '../features/reminders/DeleteReminderButton';
import { ReminderForm } from '../features/reminders/ReminderForm';
import { useRemindersState } from '../features/reminders/useReminders';
import { useShowMosques } from '../features/reminders/useShowMosques';
import { useDirectoryQuery } from '../hooks/useDirectoryQuery';
import { useNow } from '../hooks/useNow';
import type { RootScreenProps } from '../navigation/types';
import { loadTimetable } from '../services/loadTimetable';

export function ReminderSettingsScreen({
  route,
}: RootScreenProps<'ReminderSettings'>) {
  const { t } = useTranslation();
  const showMosques = useShowMosques();
  const today = getDayNumber(useNow());
  const { isLoaded, reminders } = useRemindersState();
  const { data, isPending, isError, isPlaceholderData, refetch } =
    useDirectoryQuery(
      ['mosque', route.params.placeId],
      async repository => {
        const place = await repository.getPlace(route.params.placeId);
        return (
          place && { place, timetable: await loadTimetable(repository, place) }
        );
      },
      // A directory update must not reset the form.
      { keepsPreviousData: true },
    );
  const placeId = data?.place.id ?? route.params.placeId;
  const reminder = reminders.find(item => item.placeId === placeId);
  const isLoading = isPending || isPlaceholderData || !isLoaded;

  if (data && isLoaded && listAvailablePrayers(data.timetable, today).length) {
    return <ReminderForm key={placeId} {...data} reminder={reminder} />;
  }
  return (
    <Screen
      title={t('reminders.settings.title')}
      headerActions={reminder && <DeleteReminderButton reminder={reminder} />}
    >
      {isLoading && <Skeleton cardCount={3} />}
      {!isLoading && data && <NoTimetableCard placeId={placeId} />}
      {!isLoading && !data && (
        <EmptyState
          icon="map-pin"
          tone="warning"
          title={t('reminders.settings.unavailable')}
          message={t('reminders.settings.unavailableHint')}
        >
          {isError ? (
            <Button label={t('common.retry')} onPress={refetch} />
          ) : (
            <Button label={t('reminders.empty.action')} onPress={showMosques} />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
