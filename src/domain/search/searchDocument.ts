import { PROVINCES, type Place } from '../types';
import { splitWords } from './words';

const HYPHENATED_WORD = /[^\s-]+(?:-[^\s-]+)+/g;
const PROVINCE_FIRST_WORDS = new Set(PROVINCES.map(name => name.split(' ')[0]));
// Most mapped mosques have no name, and are published as "Mosque in Palimbang".
const GENERIC_NAME = /^(?:mosque|masjid)(?:$| in )/;
const LAST_CHARACTER = '\uffff';

/** The text of a place as the search index holds it. */
export interface SearchDocument {
  /** Empty for a generic name, so that named places rank first. */
  name: string;
  genericName: string;
  details: string;
  /** Orders by name, with generic names last and, within a name, addresses first. */
  sortKey: string;
}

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

export function buildSearchDocument(place: Place): SearchDocument {
  const name = normalizeText(place.name);
  const details = normalizeText(
    [
      addCitySuffix(place.city),
      place.province,
      place.address,
      place.subcategory,
      ...place.tags,
      ...place.badges,
    ].join(' '),
  );
  const sortKey = `${name}\t${place.address ? 0 : 1}`;
  return GENERIC_NAME.test(name)
    ? {
        name: '',
        genericName: name,
        details,
        sortKey: LAST_CHARACTER + sortKey,
      }
    : { name, genericName: '', details, sortKey };
}
