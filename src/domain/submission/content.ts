import type { SubmissionBody } from '../types';
import { EMPTY_FORM_VALUES, type Prefill } from './draft';
import type { ValidFormValues } from './formSchema';
import { getChangedEntries, parseIqamahEntry } from './iqamahEntries';

export type SubmissionContent = Omit<SubmissionBody, 'id' | 'createdAt'>;

/** The API takes an absent field as empty, and refuses some empty values. */
function omitEmpty<Value extends string | unknown[]>(value: Value) {
  return value.length > 0 ? value : undefined;
}

export function buildSubmissionContent(
  values: ValidFormValues,
  prefill?: Prefill,
): SubmissionContent {
  const changedEntries = getChangedEntries(
    values,
    prefill?.values ?? EMPTY_FORM_VALUES,
  );
  const isRecategorized =
    prefill && prefill.values.category !== values.category;
  return {
    kind: prefill ? 'correction' : 'new',
    placeId: prefill?.placeId,
    directoryVersion: prefill?.directoryVersion,
    payload: {
      category: values.category,
      // The listed subcategory belongs to the listed category. Absent keeps it.
      subcategory: isRecategorized ? '' : undefined,
      name: values.name,
      address: omitEmpty(values.address),
      city: omitEmpty(values.city),
      province: values.province,
      ...values.pin,
      phone: omitEmpty(values.phone),
      website: omitEmpty(values.website),
      facebook: omitEmpty(values.facebook),
      badges: omitEmpty(values.badges),
      halalStatement: omitEmpty(values.halalStatement),
      sourceLabel: omitEmpty(values.sourceLabel),
      hoursText: omitEmpty(values.hoursText),
    },
    iqamahTimes: omitEmpty(
      changedEntries.flatMap(entry => parseIqamahEntry(entry) ?? []),
    ),
    reportType: values.reportType || undefined,
    note: omitEmpty(values.note),
    email: omitEmpty(values.email),
    consent: true,
  };
}
