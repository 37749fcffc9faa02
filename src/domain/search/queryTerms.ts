import { CATEGORIES, type Category } from '../types';
import { CATEGORY_WORDS, STOP_WORDS, VARIANT_GROUPS } from './variants';
import { splitWords } from './words';

// The longest name has 120 characters, so longer text cannot narrow a search.
const MAX_TEXT_LENGTH = 160;
const MAX_WORD_COUNT = 12;
const MAX_PHRASE_WORD_COUNT = 3;
const MIN_COMPLETION_LENGTH = 4;

/** One condition of a query: a word, or a phrase of the variant tables. */
export interface QueryTerm {
  text: string;
  /** Other spellings, which match as whole words. */
  variants: readonly string[];
  category?: Category;
  /** True when `text` is an entry of the tables and thus likely complete. */
  isListed: boolean;
}

/** Every word and phrase of the variant tables. */
export const LISTED_PHRASES: ReadonlySet<string> = new Set([
  ...VARIANT_GROUPS.flat(),
  ...Object.values(CATEGORY_WORDS).flat(),
]);

export function splitQueryWords(text: string): string[] {
  return splitWords(text.trim().slice(0, MAX_TEXT_LENGTH)).slice(
    0,
    MAX_WORD_COUNT,
  );
}

/** Returns the listed phrase that `text` is, or that it begins while typed. */
function findListedPhrase(text: string, isLast: boolean): string | undefined {
  if (LISTED_PHRASES.has(text)) {
    return text;
  }
  return isLast && text.length >= MIN_COMPLETION_LENGTH
    ? [...LISTED_PHRASES].find(
        phrase => phrase.startsWith(text) && !phrase.includes(' '),
      )
    : undefined;
}

function createTerm(text: string, isLast: boolean): QueryTerm {
  const phrase = findListedPhrase(text, isLast);
  if (phrase === undefined) {
    return { text, variants: [], isListed: false };
  }
  const group = VARIANT_GROUPS.find(entries => entries.includes(phrase)) ?? [
    phrase,
  ];
  return {
    text,
    variants: group.filter(variant => !variant.startsWith(text)),
    category: CATEGORIES.find(category =>
      CATEGORY_WORDS[category].some(word => group.includes(word)),
    ),
    isListed: phrase === text,
  };
}

/** Returns how many words from `start` form one phrase. */
function getPhraseLength(words: string[], start: number): number {
  const maxLength = Math.min(MAX_PHRASE_WORD_COUNT, words.length - start);
  for (let length = maxLength; length > 1; length -= 1) {
    const phrase = words.slice(start, start + length).join(' ');
    if (LISTED_PHRASES.has(phrase) || STOP_WORDS.includes(phrase)) {
      return length;
    }
  }
  // As a phrase, "cebu city" excludes the rest of the province of Cebu.
  return words[start + 1] === 'city' && words[start + 2] !== 'of' ? 2 : 1;
}

export function parseQueryTerms(words: string[]): QueryTerm[] {
  const phrases: string[] = [];
  for (let start = 0; start < words.length; ) {
    const end = start + getPhraseLength(words, start);
    phrases.push(words.slice(start, end).join(' '));
    start = end;
  }
  const terms = phrases.map((phrase, index) =>
    createTerm(phrase, index === phrases.length - 1),
  );
  const significantTerms = terms.filter(
    term => !STOP_WORDS.includes(term.text),
  );
  return significantTerms.length > 0 ? significantTerms : terms;
}
