import { CATEGORY_WORDS, STOP_WORDS, VARIANT_GROUPS } from '../search/variants';
import { splitWords } from '../search/words';

const MIN_SIMILARITY = 0.7;
const MIN_WORD_LENGTH = 3;

// Words that many unrelated names share.
const GENERIC_WORDS = new Set([
  ...STOP_WORDS,
  ...Object.values(CATEGORY_WORDS).flat(),
  ...['halal', 'muslim', 'islamic', 'center', 'cafe', 'kitchen', 'eatery'],
  ...['carinderia', 'grill', 'house', 'inn', 'store', 'shop', 'grocery'],
]);

function getCanonicalWord(word: string): string {
  return VARIANT_GROUPS.find(group => group.includes(word))?.[0] ?? word;
}

/** Returns the words that tell `name` from other names, in one spelling. */
export function getDistinctiveWords(name: string): string[] {
  return splitWords(name)
    .filter(word => word.length >= MIN_WORD_LENGTH)
    .map(getCanonicalWord)
    .filter(word => !GENERIC_WORDS.has(word));
}

function getBigrams(name: string): Set<string> {
  const letters = [...getDistinctiveWords(name).join('')];
  return new Set(
    letters.slice(1).map((letter, index) => letters[index] + letter),
  );
}

/** Compares the distinctive words by the Sørensen–Dice coefficient. */
export function areNamesSimilar(a: string, b: string): boolean {
  const bigramsA = getBigrams(a);
  const bigramsB = getBigrams(b);
  const sharedCount = [...bigramsA].filter(bigram =>
    bigramsB.has(bigram),
  ).length;
  return (
    sharedCount > 0 &&
    (2 * sharedCount) / (bigramsA.size + bigramsB.size) >= MIN_SIMILARITY
  );
}
