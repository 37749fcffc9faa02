import type { PageRange, PlacePage, PlaceQuery } from '../../domain/directory';
import { getUnitVector } from '../../domain/distance';
import type { Coordinates, Place } from '../../domain/types';
import type { SqlReader } from '../../ports/SqlDatabase';
import { queryDocuments } from './documents';
import { buildSelection, type Selection } from './selection';
import { rankMatches, resolveQuery } from './textSearch';

/** Reads one page, nearest first with an `origin` and in name order without. */
export function readPage(
  database: SqlReader,
  { sql, params }: Selection,
  { offset, limit }: PageRange,
  origin?: Coordinates,
): Promise<Place[]> {
  const [proximity, order] = origin
    ? ['unit_x * ? + unit_y * ? + unit_z * ?', 'proximity DESC, sort_index']
    : ['0', 'sort_index'];
  return queryDocuments(
    database,
    `SELECT document FROM (
      SELECT sort_index, ${proximity} AS proximity ${sql} ORDER BY ${order} LIMIT ? OFFSET ?
    ) CROSS JOIN place_documents USING (sort_index) ORDER BY ${order}`,
    [...(origin ? getUnitVector(origin) : []), ...params, limit, offset],
  );
}

export async function findPlaces(
  database: SqlReader,
  query: PlaceQuery,
  range: PageRange,
): Promise<PlacePage> {
  const { match, totalCount, correctedText } = await resolveQuery(
    database,
    query,
  );
  if (totalCount === 0) {
    return { places: [], totalCount };
  }
  if (!match || query.origin) {
    const selection = buildSelection(query, match?.all);
    const places = await readPage(database, selection, range, query.origin);
    return { places, totalCount, correctedText };
  }
  const end = Math.min(range.offset + range.limit, totalCount);
  const sortIndexes = await rankMatches(database, query, match, end);
  const places = await queryDocuments<Place>(
    database,
    `SELECT document FROM json_each(?)
      CROSS JOIN place_documents ON sort_index = value ORDER BY key`,
    [JSON.stringify(sortIndexes.slice(range.offset))],
  );
  return { places, totalCount, correctedText };
}

/** Selects all places that `findPlaces` lists for `query`, in no set order. */
export async function selectMatches(
  database: SqlReader,
  query: PlaceQuery,
): Promise<Selection> {
  const { match, totalCount } = await resolveQuery(database, query);
  return totalCount === 0
    ? { sql: 'FROM places WHERE FALSE', params: [] }
    : buildSelection(query, match?.all);
}
