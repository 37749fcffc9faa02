import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/Toast';
import { useServices } from '../../hooks/useServices';
import { CoverageStatus } from './CoverageStatus';
import { useRemindersState } from './useReminders';

/** The coverage date, and the actions with which a user checks the alerts. */
export function AlertStatusCard() {
  const { t } = useTranslation();
  const { reminders, reportError } = useServices();
  const { coverage, restrictions } = useRemindersState();
  const isBlocked =
    restrictions.includes('notifications') || restrictions.includes('channel');

  async function sendTestAlert() {
    const isSent = await reminders.sendTestAlert().catch(reportError);
    if (isSent) {
      showToast(t('reminders.test.sent'));
    } else {
      showToast(t('reminders.test.failed'), { icon: 'alert-circle' });
    }
  }

  return (
    <ListCard>
      {'scheduledUntil' in coverage && !isBlocked && (
        <CoverageStatus {...coverage} />
      )}
      <ListRow
        icon="bell"
        label={t('reminders.test.action')}
        onPress={sendTestAlert}
      />
      {restrictions.includes('autostart') && (
        <ListRow
          icon="power"
          label={t('reminders.allowAutostart')}
          onPress={() => reminders.openSettings('autostart')}
        />
      )}
    </ListCard>
  );
}
