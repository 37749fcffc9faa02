import { PROVINCES, type Place } from '../types';
import { splitWords } from './words';

const HYPHENATED_WORD = /[^\s-]+(?:-[^\s-]+)+/g;
const PROVINCE_FIRST_WORDS = new Set(PROVINCES.map(name => name.split(' ')[0]));

/** Normalises text, and appends "alnoor" for each word such as "Al-Noor". */
function normalizeText(text: string): string {
  const words = splitWords(text);
  if (text.includes('-')) {
    for (const hyphenatedWord of text.match(HYPHENATED_WORD) ?? []) {
      words.push(splitWords(hyphenatedWord).join(''));
    }
  }
  return words.join(' ');
}

/**
 * The directory stores "Marawi" while people type "Marawi City". A city that is
 * named like a province has the word already, so the town of Quezon gets none.
 */
export function addCitySuffix(city: string): string {
  const needsSuffix =
    city !== '' && !city.endsWith(' City') && !PROVINCE_FIRST_WORDS.has(city);
  return needsSuffix ? `${city} City` : city;
}

/** Returns the indexed name, which is also the list's sort key. */
export function getIndexedName(place: Place): string {
  return normalizeText(place.name);
}

/** Returns the indexed words other than the name and the category. */
export function getIndexedDetails(place: Place): string {
  return normalizeText(
    [
      addCitySuffix(place.city),
      place.province,
      place.address,
      place.subcategory,
      ...place.tags,
      ...place.badges,
    ].join(' '),
  );
}
