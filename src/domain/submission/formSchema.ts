import { z } from 'zod';
import { constraints } from '../../api/constraints.gen';
import { isFacebookUrl, isHttpsUrl } from '../links';
import {
  areFormValuesEqual,
  EMPTY_FORM_VALUES,
  formValuesSchema,
  type FormValues,
  type Prefill,
} from './draft';
import { getChangedEntries, parseIqamahEntry } from './iqamahEntries';
import { normalizeFormValues } from './normalizeFormValues';
import { isValidPhoneList } from './phone';

const { Latitude, Longitude } = constraints;

/** The API's limits by field name. Lengths are in code points, as in zod. */
export const fieldLimits = {
  ...constraints.Submission.properties,
  ...constraints.SubmissionPayload.properties,
};

/** The message of each issue. The form translates it. */
export type FormErrorCode =
  | 'category'
  | 'name'
  | 'province'
  | 'pin'
  | 'iqamahTime'
  | 'iqamahOffset'
  | 'source'
  | 'phone'
  | 'link'
  | 'facebook'
  | 'email'
  | 'consent'
  | 'tooLong'
  | 'unchanged';

const toError = (code: FormErrorCode) => ({ error: code });

function limitText({ maxLength }: { maxLength: number }) {
  return z.string().max(maxLength, toError('tooLong'));
}

function checkOptionalText(
  isValid: (text: string) => boolean,
  code: FormErrorCode,
) {
  return z.string().refine(text => text === '' || isValid(text), toError(code));
}

const EMAIL_PATTERN = new RegExp(fieldLimits.email.pattern);
const pinSchema = z.object({
  lat: z.number().min(Latitude.minimum).max(Latitude.maximum),
  lng: z.number().min(Longitude.minimum).max(Longitude.maximum),
});
const { shape } = formValuesSchema;

// Every rule is a check and not a type, so that the rules across fields still
// run and one press of Submit shows all errors.
const fieldRulesSchema = formValuesSchema.extend({
  category: shape.category.refine(value => value !== '', toError('category')),
  name: z
    .string()
    .min(fieldLimits.name.minLength, toError('name'))
    .max(fieldLimits.name.maxLength, toError('name')),
  province: shape.province.refine(value => value !== '', toError('province')),
  city: limitText(fieldLimits.city),
  address: limitText(fieldLimits.address),
  pin: shape.pin.refine(
    pin => pin === null || pinSchema.safeParse(pin).success,
    toError('pin'),
  ),
  sourceLabel: limitText(fieldLimits.sourceLabel),
  halalStatement: limitText(fieldLimits.halalStatement),
  phone: checkOptionalText(isValidPhoneList, 'phone'),
  website: checkOptionalText(isHttpsUrl, 'link'),
  facebook: checkOptionalText(isHttpsUrl, 'facebook'),
  hoursText: limitText(fieldLimits.hoursText),
  note: limitText(fieldLimits.note),
  email: checkOptionalText(text => EMAIL_PATTERN.test(text), 'email').max(
    fieldLimits.email.maxLength,
    toError('email'),
  ),
  consent: z.boolean().refine(hasConsent => hasConsent, toError('consent')),
});

function isUnchanged(values: FormValues, prefilledValues: FormValues): boolean {
  const { email, consent, iqamahEntries } = values;
  const listedValues = normalizeFormValues(prefilledValues, prefilledValues);
  return (
    getChangedEntries(values, prefilledValues).length === 0 &&
    areFormValuesEqual(values, {
      ...listedValues,
      email,
      consent,
      iqamahEntries,
    })
  );
}

function findCrossFieldIssues(values: FormValues, prefill?: Prefill) {
  const prefilledValues = prefill?.values ?? EMPTY_FORM_VALUES;
  const issues: Array<{ message: FormErrorCode; path: PropertyKey[] }> = [];
  for (const entry of getChangedEntries(values, prefilledValues)) {
    if (!parseIqamahEntry(entry)) {
      issues.push({
        message: entry.mode === 'fixed' ? 'iqamahTime' : 'iqamahOffset',
        path: ['iqamahEntries', values.iqamahEntries.indexOf(entry), 'text'],
      });
    }
  }
  if (values.badges.length > 0 && values.sourceLabel === '') {
    issues.push({ message: 'source', path: ['sourceLabel'] });
  }
  // A page name such as "amina.kitchen" would otherwise pass as a host name.
  const isFacebookTyped = !['', prefilledValues.facebook].includes(
    values.facebook,
  );
  if (isFacebookTyped && !isFacebookUrl(values.facebook)) {
    issues.push({ message: 'facebook', path: ['facebook'] });
  }
  if (prefill && isUnchanged(values, prefilledValues)) {
    issues.push({ message: 'unchanged', path: ['note'] });
  }
  return issues;
}

/** Normalises and validates the form. `prefill` is absent for a new place. */
export function createFormSchema(prefill?: Prefill) {
  return formValuesSchema
    .transform(values =>
      normalizeFormValues(values, prefill?.values ?? EMPTY_FORM_VALUES),
    )
    .pipe(
      fieldRulesSchema.superRefine((values, context) =>
        findCrossFieldIssues(values, prefill).forEach(issue =>
          context.addIssue({ code: 'custom', ...issue }),
        ),
      ),
    );
}

export type ValidFormValues = z.output<ReturnType<typeof createFormSchema>>;
