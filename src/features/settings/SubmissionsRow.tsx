import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListRow } from '../../components/ListRow';
import { countPendingSubmissions } from '../../domain/submission/queue';
import { useServices } from '../../hooks/useServices';

/** Shows the count of the status that most needs the user's attention. */
export function SubmissionsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const submissions = useStore(useServices().submissions.store);
  const counts = [
    {
      status: 'failed',
      total: submissions.filter(({ status }) => status === 'failed').length,
    },
    { status: 'queued', total: countPendingSubmissions(submissions) },
    { status: 'sent', total: submissions.length },
  ] as const;
  const count = counts.find(({ total }) => total > 0);
  return (
    <ListRow
      icon="send"
      label={t('settings.submissions.title')}
      value={
        count &&
        t(`settings.submissions.${count.status}`, { total: count.total })
      }
      onPress={() => navigation.navigate('MySubmissions')}
    />
  );
}
