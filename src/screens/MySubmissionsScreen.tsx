import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { getDraftKey, getDraftTarget } from '../domain/submission/draft';
import { DraftCard } from '../features/contribute/history/DraftCard';
import { SubmissionCard } from '../features/contribute/history/SubmissionCard';
import { LoadFailure } from '../features/contribute/LoadFailure';
import { useServices } from '../hooks/useServices';
import type { RootScreenProps } from '../navigation/types';

export function MySubmissionsScreen({
  navigation,
}: RootScreenProps<'MySubmissions'>) {
  const { t } = useTranslation();
  const { submissions } = useServices();
  const items = useStore(submissions.store);
  const drafts = useStore(submissions.draftStore);
  const { isPending, isError, refetch } = useQuery({
    queryKey: ['submissionStores'],
    queryFn: submissions.loadStores,
  });

  function renderEmptyState() {
    if (isPending) {
      return <Skeleton cardCount={3} />;
    }
    if (isError) {
      return <LoadFailure onRetry={refetch} />;
    }
    return (
      <EmptyState
        icon="send"
        title={t('contribute.history.emptyTitle')}
        message={t('contribute.history.emptyMessage')}
      >
        <Button
          icon="plus"
          label={t('contribute.titles.new')}
          onPress={() =>
            navigation.navigate('SubmissionForm', {}, { pop: true })
          }
        />
      </EmptyState>
    );
  }

  return (
    <Screen title={t('contribute.titles.history')}>
      {items.length + drafts.length === 0 && renderEmptyState()}
      {drafts.map(draft => (
        <DraftCard key={getDraftKey(getDraftTarget(draft))} draft={draft} />
      ))}
      {[...items].reverse().map(item => (
        <SubmissionCard key={item.id} item={item} />
      ))}
    </Screen>
  );
}
