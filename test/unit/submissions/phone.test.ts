import {
  formatPhoneList,
  hasUnassignedPhoneNumber,
  normalizePhoneList,
} from '../../../src/domain/submission/phone';

it.each([
  ['0917 555 010', true],
  ['0000000000', true],
  ['0917 555 0100, 0918 555 010', true],
  ['0917 555 0100', false],
  ['0917 5', false],
])('reports %s as unassigned: %s', (text, expected) => {
  expect(hasUnassignedPhoneNumber(text)).toBe(expected);
});

it('formats a listed phone in the national format', () => {
  expect(formatPhoneList('+639175550100;+63285550100')).toBe(
    '0917 555 0100, (02) 8555 0100',
  );
});

it.each(['+639175550100', '+63285550100;+63322550100', '+63000000000', ''])(
  'restores %j from its formatted text',
  phoneList => {
    expect(normalizePhoneList(formatPhoneList(phoneList))).toBe(phoneList);
  },
);
