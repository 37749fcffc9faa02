const NON_ASCII = /[^ -~]/;
// Combining marks (accents, Arabic vowel marks), the Arabic tatweel and the
// characters that people type for an apostrophe.
const IGNORED_CHARACTERS = /[\p{M}\u0640'`´‘’ʻʼʾʿ]/gu;
const WORD = /[\p{L}\p{N}]+/gu;
const ASCII_WORD = /[a-z0-9]+/g;

/**
 * Splits text into lower-case words of letters and digits, without accents or
 * apostrophes. The index and the queries both use it, so they always agree.
 */
export function splitWords(text: string): string[] {
  // Unicode classes are several times slower in an interpreted regex engine.
  if (!NON_ASCII.test(text)) {
    return text.toLowerCase().replace(/['`]/g, '').match(ASCII_WORD) ?? [];
  }
  // NFKD turns ´ into a space, so characters are removed before it as well.
  const folded = text
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '');
  return folded.match(WORD) ?? [];
}
