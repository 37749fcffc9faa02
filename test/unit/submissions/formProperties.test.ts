import fc from 'fast-check';
import { z } from 'zod';
import { constraints } from '../../../src/api/constraints.gen';
import { buildSubmissionContent } from '../../../src/domain/submission/content';
import { createFormSchema } from '../../../src/domain/submission/formSchema';
import {
  BADGES,
  CATEGORIES,
  PRAYERS,
  PROVINCES,
} from '../../../src/domain/types';
import { buildFormValues } from '../../factories/submission';

const SAMPLE_COUNT = 3000;
const MAX_BODY_BYTES = 64 * 1024;

// The generated constraints leave out the schemas that the app never reads.
const referencedSchemas: Record<string, object> = {
  ...constraints,
  SubmissionKind: {},
  PlaceId: {},
  SubmittedIqamahTime: {
    type: 'object',
    properties: {
      prayer: constraints.Prayer,
      time: constraints.ClockTime,
      offsetMinutes: constraints.OffsetMinutes,
      sessionIndex: constraints.SessionIndex,
    },
  },
};

function inlineReferences(schema: object): object {
  return JSON.parse(JSON.stringify(schema), (_key, value) =>
    value?.$ref
      ? inlineReferences(referencedSchemas[value.$ref.split('/').pop()] ?? {})
      : value,
  );
}

const contractSchema = z.fromJSONSchema(
  inlineReferences(constraints.Submission) as z.core.JSONSchema.JSONSchema,
);

const joinFragments = (...fragments: string[]) =>
  fc
    .array(fc.constantFrom(...fragments), { minLength: 1, maxLength: 5 })
    .map(parts => parts.join(''));

const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc
    .tuple(
      fc.constantFrom('a', '🕌', 'م', ' ', '\n', '\0'),
      fc.constantFrom(1, 80, 120, 200, 300, 500, 1000, 2000),
      fc.nat(1),
    )
    .map(([character, limit, excess]) => character.repeat(limit + excess)),
);
const link = joinFragments(
  'https://',
  'HTTP://',
  'facebook.com',
  'example.ph',
  '/',
  '@',
  ' ',
  '\0',
  '🕌',
  ':',
);

const fieldArbitraries = {
  category: fc.constantFrom('', ...CATEGORIES),
  province: fc.constantFrom('', ...PROVINCES),
  name: text,
  city: text,
  address: text,
  sourceLabel: text,
  halalStatement: text,
  hoursText: text,
  note: text,
  website: link,
  facebook: link,
  phone: joinFragments(
    '0917 555 0100',
    '+63',
    '0',
    '(02)',
    '8555',
    '0100',
    '-',
    ' ',
    '/',
    '\u2011',
  ),
  email: joinFragments('amina@example.ph', 'amina', '@', '.', ' ', '\0', 'ñ'),
  badges: fc.subarray([...BADGES]),
  pin: fc.record({
    lat: fc.double({ min: 3, max: 23 }),
    lng: fc.double({ min: 113, max: 128 }),
  }),
  iqamahEntries: fc.array(
    fc.record({
      prayer: fc.constantFrom(...PRAYERS),
      sessionIndex: fc.constant(0),
      mode: fc.constantFrom('fixed', 'offset'),
      text: joinFragments('1', '2', '5', '30', ':', '+', 'pm'),
    }),
    { maxLength: 2 },
  ),
};

// One field varies at a time, since a form of random fields is never valid.
const changes = fc.oneof(
  ...Object.entries(fieldArbitraries).map(([name, arbitrary]) =>
    (arbitrary as fc.Arbitrary<unknown>).map(value => ({ [name]: value })),
  ),
);

it('accepts only what satisfies the API’s constraints', () => {
  const formSchema = createFormSchema();
  const baseValues = buildFormValues({
    category: 'mosque',
    sourceLabel: 'Sign',
  });
  const property = fc.property(changes, change => {
    const { data: values } = formSchema.safeParse({ ...baseValues, ...change });
    fc.pre(values !== undefined);
    const json = JSON.stringify({
      ...buildSubmissionContent(values),
      id: '00000000-0000-4000-8000-000000000001',
      createdAt: '2027-01-15T04:00:00.000Z',
    });

    expect(contractSchema.safeParse(JSON.parse(json)).error).toBeUndefined();
    expect(json).not.toContain('\\u0000');
    expect(Buffer.byteLength(json)).toBeLessThan(MAX_BODY_BYTES);
  });

  fc.assert(property, { seed: 20270115, numRuns: SAMPLE_COUNT });
});
