import { LISTED_PHRASES } from '../../domain/search/queryTerms';
import { listOneEditVariants, listSplits } from '../../domain/search/typos';
import type { SqlReader } from '../../ports/SqlDatabase';

const MIN_TEXT_LENGTH = 4;
const MIN_WORD_LENGTH = 2;
const MAX_WORD_LENGTH = 24;
const MIN_PREFIX_LENGTH = 5;
const MAX_MISSPELLED_WORD_COUNT = 3;
const MAX_CANDIDATE_COUNT = 12;

/** Returns those of `words` that are indexed, most frequent first, or listed. */
async function findKnownWords(
  database: SqlReader,
  words: string[],
): Promise<string[]> {
  const rows = await database.query<{ word: string }>(
    `SELECT word FROM json_each(?) CROSS JOIN search_words ON word = value
      ORDER BY place_count DESC`,
    [JSON.stringify(words)],
  );
  return [
    ...new Set([
      ...rows.map(row => row.word),
      ...words.filter(word => LISTED_PHRASES.has(word)),
    ]),
  ];
}

/** Returns the most frequent indexed words that start with one of `prefixes`. */
async function findCompletions(
  database: SqlReader,
  prefixes: string[],
): Promise<string[]> {
  const rows = await database.query<{ word: string }>(
    `SELECT DISTINCT word FROM json_each(?)
      CROSS JOIN search_words ON word >= value AND word < value || char(0x10FFFF)
      ORDER BY place_count DESC LIMIT ${MAX_CANDIDATE_COUNT}`,
    [JSON.stringify(prefixes)],
  );
  return rows.map(row => row.word);
}

async function findReplacements(
  database: SqlReader,
  word: string,
  isLast: boolean,
): Promise<string[]> {
  if (
    word.length < MIN_WORD_LENGTH ||
    word.length > MAX_WORD_LENGTH ||
    /^\d+$/.test(word) ||
    LISTED_PHRASES.has(word)
  ) {
    return [];
  }
  const variants = listOneEditVariants(word);
  const replacements = await findKnownWords(database, variants);
  const splits = listSplits(word);
  const knownParts = await findKnownWords(database, splits.flat());
  for (const parts of splits) {
    if (parts.every(part => knownParts.includes(part))) {
      replacements.push(parts.join(' '));
    }
  }
  const mayBeUnfinished = isLast && word.length >= MIN_PREFIX_LENGTH;
  return replacements.length === 0 && mayBeUnfinished
    ? findCompletions(database, variants)
    : replacements;
}

async function replaceWord(
  database: SqlReader,
  candidates: string[][],
  index: number,
): Promise<string[][]> {
  const [words = []] = candidates;
  const replacements = await findReplacements(
    database,
    words[index] ?? '',
    index === words.length - 1,
  );
  return replacements
    .flatMap(replacement =>
      candidates.map(candidate =>
        candidate.map((word, at) => (at === index ? replacement : word)),
      ),
    )
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns the texts that `words` may have been meant as, most likely first. */
export async function listCorrections(
  database: SqlReader,
  words: string[],
): Promise<string[]> {
  if (words.join('').length < MIN_TEXT_LENGTH) {
    return [];
  }
  const knownWords = await findKnownWords(database, words);
  const unknownIndexes = words.flatMap((word, index) =>
    knownWords.includes(word) ? [] : [index],
  );
  if (unknownIndexes.length > MAX_MISSPELLED_WORD_COUNT) {
    return [];
  }
  const candidates: string[][] = [];
  if (unknownIndexes.length > 1) {
    let combinations = [words];
    for (const index of unknownIndexes) {
      combinations = await replaceWord(database, combinations, index);
    }
    candidates.push(...combinations);
  }
  // A typo can be another real word, and an unknown word can be an unfinished one.
  for (const index of unknownIndexes.length > 0
    ? unknownIndexes
    : words.keys()) {
    candidates.push(...(await replaceWord(database, [words], index)));
  }
  return candidates.map(candidate => candidate.join(' '));
}
