import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { AlertStatusCard } from '../features/reminders/AlertStatusCard';
import { NextReminderCard } from '../features/reminders/NextReminderCard';
import { ReminderRow } from '../features/reminders/ReminderRow';
import { RestrictionNotices } from '../features/reminders/RestrictionNotices';
import { SyncNotices } from '../features/reminders/SyncNotices';
import { useReminderEntries } from '../features/reminders/useReminderEntries';
import { useRemindersState } from '../features/reminders/useReminders';
import { useShowMosques } from '../features/reminders/useShowMosques';

export function RemindersScreen() {
  const { t } = useTranslation();
  const showMosques = useShowMosques();
  const { isLoaded, reminders, restrictions } = useRemindersState();
  const entries = useReminderEntries(reminders);
  const hasReminders = reminders.length > 0;

  const addButton = (
    <IconButton
      icon="plus"
      label={t('reminders.addAnother')}
      onPress={showMosques}
    />
  );

  return (
    <Screen
      isTab
      title={t('reminders.title')}
      headerActions={hasReminders && addButton}
    >
      <SyncNotices />
      {!isLoaded && <Skeleton cardCount={2} />}
      {isLoaded && !hasReminders && (
        <EmptyState
          icon="bell"
          title={t('reminders.empty.title')}
          message={t('reminders.empty.message')}
        >
          <Button label={t('reminders.empty.action')} onPress={showMosques} />
        </EmptyState>
      )}
      {hasReminders && (
        <>
          <RestrictionNotices
            kinds={['notifications', 'channel', 'exactAlarms']}
          />
          {!restrictions.includes('notifications') && (
            <NextReminderCard entries={entries} />
          )}
          {entries.map(entry => (
            <ReminderRow key={entry.reminder.id} entry={entry} />
          ))}
          <RestrictionNotices kinds={['battery']} />
          <AlertStatusCard />
        </>
      )}
    </Screen>
  );
}
