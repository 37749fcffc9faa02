import type {
  PageRange,
  PlaceFilter,
  PlacePage,
  PlaceQuery,
} from '../../domain/directory';
import type { MapPoint, Town } from '../../domain/map/MapPoint';
import type {
  Coordinates,
  IqamahTime,
  Place,
  Province,
} from '../../domain/types';
import type { SqlReader } from '../../ports/SqlDatabase';
import { queryDocuments } from './documents';
import { findPlaces, readPage, selectMatches } from './placeQueries';
import { buildSelection } from './selection';
import { resolveQuery } from './textSearch';

interface NameCount<Name extends string> {
  name: Name;
  placeCount: number;
}

/** Reads the saved directory. */
export interface DirectoryRepository {
  /** Follows a redirect, so the result's `id` can differ from `id`. */
  getPlace(id: string): Promise<Place | undefined>;
  /** Keeps the order of `ids`, omits unknown ones and follows no redirect. */
  getPlaces(ids: readonly string[]): Promise<Place[]>;
  getIqamahTimes(placeIds: readonly string[]): Promise<IqamahTime[]>;
  /** Returns the id that `id` was merged into, or else `id` itself. */
  resolvePlaceId(id: string): Promise<string>;
  findPlaces(query: PlaceQuery, range: PageRange): Promise<PlacePage>;
  countPlaces(query: PlaceQuery): Promise<number>;
  /** Returns every place that `findPlaces` lists for `query`. */
  findMapPoints(query: PlaceQuery): Promise<MapPoint[]>;
  findNearest(
    origin: Coordinates,
    options: PlaceFilter & { limit: number },
  ): Promise<Place[]>;
  /** Omits provinces without a match, and sorts by name. */
  getProvinceCounts(query?: PlaceQuery): Promise<NameCount<Province>[]>;
  getCityCounts(query: PlaceQuery): Promise<NameCount<string>[]>;
  /** Sorts by place count, highest first. */
  getTowns(): Promise<Town[]>;
}

export function createDirectoryRepository(
  database: SqlReader,
): DirectoryRepository {
  function getPlaces(ids: readonly string[]): Promise<Place[]> {
    return queryDocuments(
      database,
      `SELECT document FROM json_each(?) CROSS JOIN places ON places.id = value
        CROSS JOIN place_documents USING (sort_index) ORDER BY key`,
      [JSON.stringify(ids)],
    );
  }

  async function resolvePlaceId(id: string): Promise<string> {
    // UNION discards repeated rows, so a redirect cycle ends.
    const [row] = await database.query<{ id: string }>(
      `WITH RECURSIVE chain (id) AS (
        SELECT ? UNION SELECT new_id FROM chain JOIN place_redirects ON old_id = id
      ) SELECT id FROM chain CROSS JOIN places USING (id) LIMIT 1`,
      [id],
    );
    return row?.id ?? id;
  }

  async function countByColumn<Name extends string>(
    column: 'province' | 'city',
    query: PlaceQuery,
  ): Promise<NameCount<Name>[]> {
    const { sql, params } = await selectMatches(database, query);
    return database.query(
      `SELECT ${column} AS name, count(*) AS placeCount ${sql}
        GROUP BY ${column} HAVING ${column} != '' ORDER BY ${column} COLLATE NOCASE`,
      params,
    );
  }

  return {
    getPlaces,
    resolvePlaceId,
    async getPlace(id) {
      const [place] = await getPlaces([await resolvePlaceId(id)]);
      return place;
    },
    getIqamahTimes: placeIds =>
      queryDocuments(
        database,
        'SELECT document FROM iqamah_times WHERE place_id IN (SELECT value FROM json_each(?))',
        [JSON.stringify(placeIds)],
      ),
    findPlaces: (query, range) => findPlaces(database, query, range),
    countPlaces: async query =>
      (await resolveQuery(database, query)).totalCount,
    async findMapPoints(query) {
      const { sql, params } = await selectMatches(database, query);
      // Parsing one JSON array is faster than building thousands of row objects.
      const [points = []] = await queryDocuments<MapPoint[]>(
        database,
        `SELECT json_group_array(json_object(
          'id', id, 'name', places.name, 'category', places.category,
          'city', city, 'lat', lat, 'lng', lng
        )) AS document ${sql}`,
        params,
      );
      return points;
    },
    findNearest: (origin, { limit, ...filter }) =>
      readPage(database, buildSelection(filter), { offset: 0, limit }, origin),
    getProvinceCounts: (query = {}) => countByColumn('province', query),
    getCityCounts: query => countByColumn('city', query),
    getTowns: () =>
      database.query(
        'SELECT name, province, lat, lng, place_count AS placeCount FROM towns ORDER BY place_count DESC',
      ),
  };
}
