import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import type { Submission } from '../../domain/submission/queue';
import { useServices } from '../../hooks/useServices';

/** Automatic retries stay silent until they succeed or end. */
function isWorthReporting({ status, attemptCount }: Submission): boolean {
  return status === 'queued' ? attemptCount <= 1 : status !== 'sending';
}

function showAttemptToast(t: TFunction, item: Submission): void {
  if (item.status === 'sent') {
    showToast(t('contribute.toasts.sent'));
  } else if (item.status === 'failed') {
    showToast(t('contribute.toasts.failed', { name: item.name }), {
      icon: 'alert-circle',
    });
  } else if (item.lastFailure?.reason === 'serverError') {
    showToast(t('contribute.toasts.delayed'), { icon: 'clock' });
  } else {
    showToast(t('contribute.toasts.queued'), { icon: 'cloud-off' });
  }
}

/** Reports the outcome of each send, whichever screen is open. Mount once. */
export function SubmissionToasts() {
  const { t } = useTranslation();
  const { submissions } = useServices();
  useEffect(
    () =>
      submissions.store.subscribe((items, previousItems) => {
        const attemptedId = previousItems.find(
          ({ status }) => status === 'sending',
        )?.id;
        const item = items.find(({ id }) => id === attemptedId);
        if (item && isWorthReporting(item)) {
          showAttemptToast(t, item);
        }
      }),
    [submissions, t],
  );
  return null;
}
