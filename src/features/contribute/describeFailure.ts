import type { TFunction } from 'i18next';
import type { UnsentSubmission } from '../../domain/submission/queue';

const LABELED_FIELDS = [
  'category',
  'name',
  'province',
  'city',
  'address',
  'halalStatement',
  'phone',
  'website',
  'facebook',
  'hoursText',
  'note',
  'email',
] as const;

/** Returns the form's label for an API path such as payload.name. */
function findFieldLabel(t: TFunction, apiPath: string): string | undefined {
  const [name] = apiPath.replace(/^payload\./, '').split('.');
  switch (name) {
    case 'lat':
    case 'lng':
      return t('contribute.fields.pin');
    case 'badges':
    case 'sourceLabel':
      return t('contribute.sections.claims');
    case 'iqamahTimes':
      return t('contribute.sections.iqamah');
    default:
      const field = LABELED_FIELDS.find(labeled => labeled === name);
      return field && t(`contribute.fields.${field}`);
  }
}

/** Says why a failed submission failed, and what to check. */
export function describeFailure(
  t: TFunction,
  { lastFailure, attemptCount }: UnsentSubmission,
): string {
  const { reason = 'unreachable', invalidFields = [] } = lastFailure ?? {};
  if (invalidFields.includes('placeId')) {
    return t('contribute.history.unknownPlace');
  }
  const cause = t(`contribute.history.failures.${reason}`, {
    attempts: attemptCount,
  });
  const labels = new Set(
    invalidFields.flatMap(path => findFieldLabel(t, path) ?? []),
  );
  return labels.size > 0
    ? `${cause} ${t('contribute.history.checkFields', {
        fields: [...labels].join(', '),
      })}`
    : cause;
}
