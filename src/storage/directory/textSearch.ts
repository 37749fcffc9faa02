import type { PlaceQuery } from '../../domain/directory';
import { splitQueryWords } from '../../domain/search/queryTerms';
import type { SqlReader } from '../../ports/SqlDatabase';
import {
  buildMatchExpressions,
  type MatchExpressions,
} from './matchExpressions';
import { buildMatchSelection, buildSelection, countRows } from './selection';

export interface ResolvedQuery {
  /** Absent when the query has no text. */
  match?: MatchExpressions;
  totalCount: number;
  correctedText?: string;
}

/** Decides what the query's text matches. The list and the map both start here. */
export async function resolveQuery(
  database: SqlReader,
  query: PlaceQuery,
): Promise<ResolvedQuery> {
  const words = splitQueryWords(query.text ?? '');
  if (words.length === 0) {
    return { totalCount: await countRows(database, buildSelection(query)) };
  }
  const match = buildMatchExpressions(words);
  return {
    match,
    totalCount: await countRows(
      database,
      buildMatchSelection(query, match.all),
    ),
  };
}

/** Returns the sort indexes of the `limit` most relevant matches. */
export async function rankMatches(
  database: SqlReader,
  query: PlaceQuery,
  { tiers }: MatchExpressions,
  limit: number,
): Promise<number[]> {
  const sortIndexes = new Set<number>();
  for (const tier of tiers) {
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
