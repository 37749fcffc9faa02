import { useQuery } from '@tanstack/react-query';
import { useId, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import type { DraftTarget } from '../../domain/submission/draft';
import { useServices } from '../../hooks/useServices';
import { FormLayout } from './FormLayout';
import { loadDraft } from './loadDraft';
import { LoadFailure } from './LoadFailure';
import { MissingDirectory } from './MissingDirectory';
import { SubmissionForm, type SubmissionFormProps } from './SubmissionForm';

interface Props extends SubmissionFormProps {
  target: DraftTarget;
}

/** Loads the draft of `target` once, and then shows its form. */
export function DraftLoader({ target, ...formProps }: Props) {
  const { t } = useTranslation();
  const services = useServices();
  const isAwaitingDirectory = useStore(
    services.directory.store,
    ({ status }) => target.placeId !== undefined && status === 'empty',
  );
  const [loadCount, reload] = useReducer((count: number) => count + 1, 0);
  // A cached draft would be outdated, so the key is unique to this mount.
  const { data, isPending, isError } = useQuery({
    queryKey: ['draft', useId(), loadCount, target, isAwaitingDirectory],
    queryFn: () => loadDraft(services, target),
  });
  const { mode, onChangeMode } = formProps;
  const addPlace = () => onChangeMode('new');

  if (data) {
    return <SubmissionForm {...data} {...formProps} onDiscarded={reload} />;
  }
  return (
    <FormLayout mode={mode} onChangeMode={onChangeMode}>
      {isPending && <Skeleton />}
      {isError && <LoadFailure onRetry={reload} />}
      {data === null && isAwaitingDirectory && (
        <MissingDirectory onAddPlace={addPlace} />
      )}
      {data === null && !isAwaitingDirectory && (
        <EmptyState
          icon="map-pin"
          title={t('contribute.missing.title')}
          message={t('contribute.missing.message')}
        >
          <Button label={t('contribute.chooser.addNew')} onPress={addPlace} />
        </EmptyState>
      )}
    </FormLayout>
  );
}
