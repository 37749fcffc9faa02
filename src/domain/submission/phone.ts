import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { constraints } from '../../api/constraints.gen';

const { pattern, maxLength } = constraints.SubmissionPayload.properties.phone;
const PHONE_LIST_PATTERN = new RegExp(pattern);

function splitPhoneList(text: string): string[] {
  return (
    text
      // Numbers copied from a contact carry direction marks and Unicode dashes.
      .replace(/\p{Cf}/gu, '')
      .replace(/\p{Pd}/gu, '-')
      .replace(/\s+/g, ' ')
      .split(/[;,/]/)
      .map(number => number.trim())
      .filter(number => number !== '')
  );
}

/** Returns undefined unless `text` is a real number in an accepted format. */
function parsePhilippineNumber(text: string) {
  const number = PHONE_LIST_PATTERN.test(text)
    ? parsePhoneNumberFromString(text, 'PH')
    : undefined;
  return number?.country === 'PH' && number.isValid() ? number : undefined;
}

/** Converts each real number to E.164, and leaves the others as typed. */
export function normalizePhoneList(text: string): string {
  return splitPhoneList(text)
    .map(number => parsePhilippineNumber(number)?.number ?? number)
    .join(';');
}

/** Formats an E.164 list for editing. `normalizePhoneList` is its inverse. */
export function formatPhoneList(phoneList: string): string {
  return splitPhoneList(phoneList)
    .map(number => parsePhilippineNumber(number)?.formatNational() ?? number)
    .join(', ');
}

export function isValidPhoneList(normalizedList: string): boolean {
  return (
    normalizedList.length <= maxLength &&
    PHONE_LIST_PATTERN.test(normalizedList)
  );
}

/** Reports whether a number has an accepted format but is in no real range. */
export function hasUnassignedPhoneNumber(text: string): boolean {
  return splitPhoneList(text).some(
    number => PHONE_LIST_PATTERN.test(number) && !parsePhilippineNumber(number),
  );
}
