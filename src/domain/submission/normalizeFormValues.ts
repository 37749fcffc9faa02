import { isFacebookUrl, normalizeLink } from '../links';
import { BADGES } from '../types';
import type { FormValues } from './draft';
import { normalizePhoneList } from './phone';

function cleanLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

function cleanParagraphs(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map(cleanLine)
    .join('\n')
    .trim();
}

/** Also drops the invisible marks that come with a pasted link or e-mail. */
function cleanToken(text: string): string {
  return cleanLine(text.replace(/\p{Cf}/gu, ''));
}

const cleanLink = (text: string) => normalizeLink(cleanToken(text));

const TEXT_CLEANERS = {
  name: cleanLine,
  city: cleanLine,
  address: cleanLine,
  sourceLabel: cleanLine,
  halalStatement: cleanParagraphs,
  website: cleanLink,
  facebook: cleanLink,
  hoursText: cleanParagraphs,
  note: cleanParagraphs,
  email: cleanToken,
};

/**
 * Converts typed values to the values that are sent. A field that equals its
 * prefilled value is left exactly as listed, because the server treats any
 * difference as an edit.
 */
export function normalizeFormValues(
  values: FormValues,
  prefilledValues: FormValues,
): FormValues {
  const normalized = {
    ...values,
    phone: normalizePhoneList(values.phone),
    // A listed place cannot lose its position.
    pin: values.pin ?? prefilledValues.pin,
  };
  for (const field of Object.keys(TEXT_CLEANERS) as Array<
    keyof typeof TEXT_CLEANERS
  >) {
    if (values[field] !== prefilledValues[field]) {
      normalized[field] = TEXT_CLEANERS[field](values[field]);
    }
  }
  // Listed badges keep their order, whatever the order of the taps.
  normalized.badges = [
    ...new Set([...prefilledValues.badges, ...BADGES]),
  ].filter(badge => values.badges.includes(badge));
  const isFacebookTypedAsWebsite =
    values.website !== prefilledValues.website &&
    isFacebookUrl(normalized.website);
  if (isFacebookTypedAsWebsite && normalized.facebook === '') {
    return { ...normalized, facebook: normalized.website, website: '' };
  }
  return normalized;
}
