import type { PlaceFilter, PlaceQuery } from '../../domain/directory';
import { splitQueryWords } from '../../domain/search/queryTerms';
import { STOP_WORDS } from '../../domain/search/variants';
import type { SqlReader } from '../../ports/SqlDatabase';
import { listCorrections } from './corrections';
import {
  buildMatchExpressions,
  type MatchExpressions,
} from './matchExpressions';
import { buildMatchSelection, buildSelection, countRows } from './selection';

const MIN_NAME_WORD_COUNT = 2;
/** Matches the incomplete name "masjid al". */
const ENDS_IN_PARTICLE = / \S{1,2}$/;

interface ResolvedQuery {
  /** Absent when the text has no word. */
  match?: MatchExpressions;
  totalCount: number;
  correctedText?: string;
}

async function hasMatch(
  database: SqlReader,
  filter: PlaceFilter,
  expression: string,
): Promise<boolean> {
  const { sql, params } = buildMatchSelection(filter, expression);
  return (await database.query(`SELECT 1 ${sql} LIMIT 1`, params)).length > 0;
}

/** Returns the first of `texts` that has a match in `tier`. */
async function findAlternative(
  database: SqlReader,
  filter: PlaceFilter,
  texts: string[],
  tier: keyof MatchExpressions,
): Promise<ResolvedQuery | undefined> {
  for (const correctedText of texts) {
    const match = buildMatchExpressions(correctedText.split(' '));
    if (await hasMatch(database, filter, match[tier])) {
      const selection = buildMatchSelection(filter, match.all);
      const totalCount = await countRows(database, selection);
      return { match, correctedText, totalCount };
    }
  }
  return undefined;
}

/** Returns the leading parts of `words` that could be a name, longest first. */
function listTruncations(words: string[]): string[] {
  return words
    .map((_word, index) => words.slice(0, words.length - 1 - index))
    .filter(
      part =>
        part.length >= MIN_NAME_WORD_COUNT &&
        !part.some(word => STOP_WORDS.includes(word)),
    )
    .map(part => part.join(' '))
    .filter(text => !ENDS_IN_PARTICLE.test(text));
}

/**
 * Tries a typo in a name, a typo in any word, and then a name that is followed by
 * words which its listing lacks, as in "golden mosque quiapo".
 */
async function correctQuery(
  database: SqlReader,
  filter: PlaceFilter,
  words: string[],
): Promise<ResolvedQuery | undefined> {
  const corrections = await listCorrections(database, words);
  return (
    (await findAlternative(database, filter, corrections, 'nameStart')) ??
    (await findAlternative(database, filter, corrections, 'exact')) ??
    findAlternative(database, filter, listTruncations(words), 'nameStart')
  );
}

/** Decides what the query's text matches. The list and the map both start here. */
export async function resolveQuery(
  database: SqlReader,
  query: PlaceQuery,
): Promise<ResolvedQuery> {
  const words = splitQueryWords(query.text ?? '');
  if (words.length === 0) {
    // Text without a letter or digit, such as an emoji, matches nothing.
    return {
      totalCount: query.text?.trim()
        ? 0
        : await countRows(database, buildSelection(query)),
    };
  }
  const match = buildMatchExpressions(words);
  const totalCount = await countRows(
    database,
    buildMatchSelection(query, match.all),
  );
  // Text that only the filters exclude is no typo: "beef" must not become "reef".
  if (totalCount > 0 || (await hasMatch(database, {}, match.all))) {
    return { match, totalCount };
  }
  return (await correctQuery(database, query, words)) ?? { match, totalCount };
}

/** Returns the sort indexes of the `limit` most relevant matches. */
export async function rankMatches(
  database: SqlReader,
  query: PlaceQuery,
  { nameStart, name, exact, all }: MatchExpressions,
  limit: number,
): Promise<number[]> {
  const sortIndexes = new Set<number>();
  for (const tier of new Set([nameStart, name, exact, all])) {
    if (sortIndexes.size >= limit) {
      break;
    }
    const { sql, params } = buildMatchSelection(query, tier);
    const rows = await database.query<{ sort_index: number }>(
      `SELECT place_search.rowid AS sort_index ${sql} ORDER BY place_search.rowid LIMIT ?`,
      [...params, limit],
    );
    rows.forEach(row => sortIndexes.add(row.sort_index));
  }
  return [...sortIndexes].slice(0, limit);
}
