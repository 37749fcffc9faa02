import type { PlaceFilter, PlaceQuery } from '../../domain/directory';
import { splitQueryWords } from '../../domain/search/queryTerms';
import type { SqlReader } from '../../ports/SqlDatabase';
import { listCorrections } from './corrections';
import {
  buildMatchExpressions,
  type MatchExpressions,
} from './matchExpressions';
import { buildMatchSelection, buildSelection, countRows } from './selection';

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

/** Prefers a correction that starts a name to one that only matches. */
async function correctQuery(
  database: SqlReader,
  filter: PlaceFilter,
  words: string[],
): Promise<ResolvedQuery | undefined> {
  const candidates = (await listCorrections(database, words)).map(text => ({
    correctedText: text,
    match: buildMatchExpressions(text.split(' ')),
  }));
  for (const tier of ['nameStart', 'all'] as const) {
    for (const { match, correctedText } of candidates) {
      if (await hasMatch(database, filter, match[tier])) {
        const selection = buildMatchSelection(filter, match.all);
        return {
          match,
          correctedText,
          totalCount: await countRows(database, selection),
        };
      }
    }
  }
  return undefined;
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
