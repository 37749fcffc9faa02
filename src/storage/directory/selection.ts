import type { PlaceFilter } from '../../domain/directory';
import type { SqlReader, SqlValue } from '../../ports/SqlDatabase';
import { getBadgeMask } from './placeCommands';

/** The FROM and WHERE clauses that select rows of `places`. */
export interface Selection {
  sql: string;
  params: SqlValue[];
}

type Condition = [sql: string, ...params: SqlValue[]];

function buildConditions({
  category,
  province,
  city,
  badges,
}: PlaceFilter): Condition[] {
  const conditions: Condition[] = [];
  if (category) {
    conditions.push(['places.category = ?', category]);
  }
  if (province) {
    conditions.push(['province = ?', province]);
  }
  if (city) {
    conditions.push(['city = ?', city]);
  }
  if (badges?.length) {
    conditions.push(['(~badge_mask & ?) = 0', getBadgeMask(badges)]);
  }
  return conditions;
}

/** `match` is an FTS5 expression. */
export function buildSelection(filter: PlaceFilter, match?: string): Selection {
  const conditions = buildConditions(filter);
  let source = 'places';
  if (match !== undefined) {
    // CROSS JOIN keeps the index in the outer loop, so MATCH runs once.
    source =
      'place_search CROSS JOIN places ON sort_index = place_search.rowid';
    conditions.push(['place_search MATCH ?', match]);
  }
  const where = conditions.map(([sql]) => sql).join(' AND ');
  return {
    sql: where ? `FROM ${source} WHERE ${where}` : `FROM ${source}`,
    params: conditions.flatMap(([, ...params]) => params),
  };
}

/** Like `buildSelection`, but only `place_search.rowid` may be selected. */
export function buildMatchSelection(
  filter: PlaceFilter,
  match: string,
): Selection {
  return buildConditions(filter).length > 0
    ? buildSelection(filter, match)
    : { sql: 'FROM place_search WHERE place_search MATCH ?', params: [match] };
}

export async function countRows(
  database: SqlReader,
  { sql, params }: Selection,
): Promise<number> {
  const [row] = await database.query<{ row_count: number }>(
    `SELECT count(*) AS row_count ${sql}`,
    params,
  );
  return row?.row_count ?? 0;
}
