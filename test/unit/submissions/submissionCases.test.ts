import cases from '../../../server/api/submission-cases.json';
import { buildSubmissionContent } from '../../../src/domain/submission/content';
import { EMPTY_FORM_VALUES } from '../../../src/domain/submission/draft';
import { createFormSchema } from '../../../src/domain/submission/formSchema';

// The server's tests post the `body` of the same cases.

function parseForm(form: object) {
  return createFormSchema().safeParse({ ...EMPTY_FORM_VALUES, ...form });
}

function toFormField(apiPath: string): string {
  return apiPath
    .replace(/^payload\./, '')
    .replace(/^(lat|lng)$/, 'pin')
    .replace(/^iqamahTimes\..*/, 'iqamahEntries');
}

it.each(cases.filter(({ invalidFields }) => invalidFields.length === 0))(
  'builds the body for $name',
  ({ form, body }) => {
    const { data: values, error } = parseForm(form);

    expect(error).toBeUndefined();
    expect({
      ...(values && buildSubmissionContent(values)),
      id: body.id,
      createdAt: body.createdAt,
    }).toEqual(body);
  },
);

it.each(cases.filter(({ invalidFields }) => invalidFields.length > 0))(
  'refuses $name',
  ({ form, invalidFields }) => {
    const issues = parseForm(form).error?.issues ?? [];

    expect(new Set(issues.map(issue => issue.path[0]))).toEqual(
      new Set(invalidFields.map(toFormField)),
    );
  },
);
