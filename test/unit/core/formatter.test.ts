import { parseIsoDate } from '../../../src/domain/manilaTime';
import { createI18n } from '../../../src/i18n/createI18n';
import {
  formatClockTime,
  formatDate,
  formatRelativeDay,
} from '../../../src/i18n/formatter';

test.each([
  [0, '12:00 AM'],
  [12 * 60, '12:00 PM'],
  [19 * 60 + 5, '7:05 PM'],
  [26 * 60, '2:00 AM'],
  [-10, '11:50 PM'],
])('formats minute %i as %s', (minuteOfDay, expected) => {
  expect(formatClockTime(minuteOfDay)).toBe(expected);
});

test.each([
  ['en', '3 Dec 2026'],
  ['fil', '3 Dis 2026'],
] as const)('formats a date in %s', (language, expected) => {
  expect(formatDate(createI18n(language).t, parseIsoDate('2026-12-03'))).toBe(
    expected,
  );
});

test.each([
  ['2027-01-09', '9 Jan'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-11', 'Today'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-15', 'Friday'],
  ['2027-01-18', '18 Jan'],
])('formats %s as %s on 2027-01-11', (isoDate, expected) => {
  const { t } = createI18n('en');

  expect(
    formatRelativeDay(t, parseIsoDate(isoDate), parseIsoDate('2027-01-11')),
  ).toBe(expected);
});
