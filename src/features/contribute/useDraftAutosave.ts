import { useEffect, useState } from 'react';
import type { UseFormSubscribe } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import {
  areFormValuesEqual,
  formValuesSchema,
  getDraftTarget,
  isBlankDraft,
  type Draft,
  type FormValues,
} from '../../domain/submission/draft';
import { useServices } from '../../hooks/useServices';

/**
 * Stores the draft on every change, without a debounce, because the system can
 * kill the app at any moment. Once `isSubmitted` returns true, a late change,
 * such as a time that is reformatted on blur, must not store the draft again.
 */
export function useDraftAutosave(
  subscribe: UseFormSubscribe<FormValues>,
  initialDraft: Draft,
  isSubmitted: () => boolean,
): void {
  const { t } = useTranslation();
  const { submissions } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    let previousValues = initialDraft.values;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        if (isSubmitted() || areFormValuesEqual(values, previousValues)) {
          return;
        }
        // The form mutates its values, so the draft needs a copy.
        previousValues = formValuesSchema.parse(values);
        const draft = { ...initialDraft, values: previousValues };
        const write = isBlankDraft(draft)
          ? submissions.discardDraft(getDraftTarget(draft))
          : submissions.saveDraft(draft);
        write.then(
          () => setHasFailed(false),
          () => setHasFailed(true),
        );
      },
    });
  }, [initialDraft, isSubmitted, submissions, subscribe]);

  useEffect(() => {
    if (hasFailed) {
      showToast(t('contribute.draft.saveFailed'), { icon: 'alert-circle' });
    }
  }, [hasFailed, t]);
}
