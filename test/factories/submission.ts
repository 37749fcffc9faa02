import { buildSubmissionContent } from '../../src/domain/submission/content';
import {
  EMPTY_FORM_VALUES,
  type FormValues,
  type Prefill,
} from '../../src/domain/submission/draft';
import { createFormSchema } from '../../src/domain/submission/formSchema';

/** Returns the values of a valid new place. */
export function buildFormValues(
  overrides: Partial<FormValues> = {},
): FormValues {
  return {
    ...EMPTY_FORM_VALUES,
    category: 'food',
    name: 'Pastil sa Kanto',
    province: 'Metro Manila',
    consent: true,
    ...overrides,
  };
}

/** Throws unless the form accepts `values`. */
export function buildContent(values: FormValues, prefill?: Prefill) {
  return buildSubmissionContent(
    createFormSchema(prefill).parse(values),
    prefill,
  );
}

export function buildSubmitRequest(overrides: Partial<FormValues> = {}) {
  const values = buildFormValues(overrides);
  return { content: buildContent(values), draft: { values } };
}
