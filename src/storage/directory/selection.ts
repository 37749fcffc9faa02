import type { PlaceFilter } from '../../domain/directory';
import type { SqlCommand, SqlReader, SqlValue } from '../../ports/SqlDatabase';
import { buildHoursCondition } from './openingPeriods';
import { getBadgeMask } from './placeCommands';

/** The FROM and WHERE clauses that select rows of `places`. */
export interface Selection {
  sql: string;
  params: SqlValue[];
}

function buildConditions({
  category,
  province,
  city,
  badges,
  hours,
}: PlaceFilter): SqlCommand[] {
  const conditions: SqlCommand[] = [];
  if (category) {
    conditions.push({ sql: 'places.category = ?', params: [category] });
  }
  if (province) {
    conditions.push({ sql: 'province = ?', params: [province] });
  }
  if (city) {
    conditions.push({ sql: 'city = ?', params: [city] });
  }
  if (badges?.length) {
    conditions.push({
      sql: '(~badge_mask & ?) = 0',
      params: [getBadgeMask(badges)],
    });
  }
  if (hours) {
    conditions.push(buildHoursCondition(hours));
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
    conditions.push({ sql: 'place_search MATCH ?', params: [match] });
  }
  const where = conditions.map(({ sql }) => sql).join(' AND ');
  return {
    sql: where ? `FROM ${source} WHERE ${where}` : `FROM ${source}`,
    params: conditions.flatMap(({ params = [] }) => params),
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
