import { z } from 'zod';
import { constraints } from '../../api/constraints.gen';
import { BADGES, CATEGORIES, PRAYERS, PROVINCES } from '../types';

export const REPORT_TYPES = constraints.ReportType.enum;

const iqamahEntrySchema = z.object({
  prayer: z.enum(PRAYERS),
  sessionIndex: z.number(),
  mode: z.enum(['fixed', 'offset']),
  text: z.string(),
});

/** The form's state, in display order. Its values may be incomplete or invalid. */
export const formValuesSchema = z.object({
  reportType: z.enum([...REPORT_TYPES, '']),
  category: z.enum([...CATEGORIES, '']),
  name: z.string(),
  province: z.enum([...PROVINCES, '']),
  iqamahEntries: z.array(iqamahEntrySchema),
  badges: z.array(z.enum(BADGES)),
  sourceLabel: z.string(),
  halalStatement: z.string(),
  city: z.string(),
  address: z.string(),
  pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  phone: z.string(),
  website: z.string(),
  facebook: z.string(),
  hoursText: z.string(),
  note: z.string(),
  email: z.string(),
  consent: z.boolean(),
});

/** The listing that a correction started from. */
const prefillSchema = z.object({
  placeId: z.string(),
  directoryVersion: z.number(),
  values: formValuesSchema,
});

export const draftSchema = z.object({
  values: formValuesSchema,
  /** Absent for a new place. */
  prefill: prefillSchema.optional(),
  /** The failed submission that this draft replaces when it is submitted. */
  replacedSubmissionId: z.string().optional(),
});

export type IqamahEntry = z.infer<typeof iqamahEntrySchema>;
export type FormValues = z.infer<typeof formValuesSchema>;
export type Prefill = z.infer<typeof prefillSchema>;
export type Draft = z.infer<typeof draftSchema>;

/** What a form is about. With neither id, it is about a new place. */
export interface DraftTarget {
  placeId?: string;
  submissionId?: string;
}

export const EMPTY_FORM_VALUES: FormValues = {
  reportType: '',
  category: '',
  name: '',
  province: '',
  iqamahEntries: PRAYERS.map(prayer => ({
    prayer,
    sessionIndex: 0,
    mode: 'fixed',
    text: '',
  })),
  badges: [],
  sourceLabel: '',
  halalStatement: '',
  city: '',
  address: '',
  pin: null,
  phone: '',
  website: '',
  facebook: '',
  hoursText: '',
  note: '',
  email: '',
  consent: false,
};

export function getDraftTarget(draft: Draft): DraftTarget {
  return {
    placeId: draft.prefill?.placeId,
    submissionId: draft.replacedSubmissionId,
  };
}

/** At most one draft is stored per key. */
export function getDraftKey({ placeId, submissionId }: DraftTarget): string {
  if (submissionId) {
    return `submission:${submissionId}`;
  }
  return placeId ? `place:${placeId}` : 'new';
}

export function hasTarget(draft: Draft, target: DraftTarget): boolean {
  return getDraftKey(getDraftTarget(draft)) === getDraftKey(target);
}

export function areFormValuesEqual(a: FormValues, b: FormValues): boolean {
  // Parsing puts the keys of both objects in the schema's order.
  const serialize = (values: FormValues) =>
    JSON.stringify(formValuesSchema.parse(values));
  return serialize(a) === serialize(b);
}

/** Reports whether the draft holds nothing that the user entered. */
export function isBlankDraft(draft: Draft): boolean {
  return (
    draft.replacedSubmissionId === undefined &&
    areFormValuesEqual(draft.values, draft.prefill?.values ?? EMPTY_FORM_VALUES)
  );
}
