import type { DirectoryMeta } from '../../domain/directory';
import {
  CATEGORIES,
  type IqamahTime,
  type Place,
  type Snapshot,
} from '../../domain/types';
import type { SqlCommand, SqlDatabase } from '../../ports/SqlDatabase';
import { queryDocuments } from './documents';
import { buildInsertCommand, mapChunks } from './insertCommands';
import { buildPlaceCommands } from './placeCommands';

const IQAMAH_FIELDS: (keyof IqamahTime)[] = [
  'placeId',
  'prayer',
  'time',
  'offsetMinutes',
  'sessionIndex',
  'days',
  'validFrom',
  'validTo',
];

export async function readMeta(
  database: SqlDatabase,
): Promise<DirectoryMeta | null> {
  const [meta] = await database.query<DirectoryMeta>(
    `SELECT version, published_at AS publishedAt, place_count AS placeCount,
      downloaded_at AS downloadedAt FROM directory_meta`,
  );
  return meta ?? null;
}

/** Returns the time of the last successful update check. */
export async function readCheckTime(
  database: SqlDatabase,
): Promise<number | undefined> {
  const [row] = await database.query<{ checked_at: number }>(
    'SELECT checked_at FROM directory_meta',
  );
  return row?.checked_at;
}

export function writeCheckTime(
  database: SqlDatabase,
  timestamp: number,
): Promise<void> {
  return database.executeBatch([
    { sql: 'UPDATE directory_meta SET checked_at = ?', params: [timestamp] },
  ]);
}

function buildIqamahCommands(rows: IqamahTime[]): SqlCommand[] {
  return [
    buildInsertCommand(
      'iqamah_times',
      ['place_id', 'document'],
      rows.map(row => [row.placeId, JSON.stringify(row, IQAMAH_FIELDS)]),
    ),
  ];
}

/** Replaces the directory in one transaction. A malformed row changes nothing. */
export async function replaceSnapshot(
  database: SqlDatabase,
  { meta, places, iqamahTimes, placeRedirects }: Snapshot,
  timestamp: number,
): Promise<void> {
  await database.executeBatch([
    ...(await buildPlaceCommands(places)),
    { sql: 'DELETE FROM iqamah_times' },
    ...(await mapChunks(iqamahTimes, buildIqamahCommands)),
    { sql: 'DELETE FROM place_redirects' },
    buildInsertCommand(
      'place_redirects',
      ['old_id', 'new_id'],
      Object.entries(placeRedirects),
    ),
    { sql: 'DELETE FROM directory_meta' },
    {
      sql: 'INSERT INTO directory_meta VALUES (?, ?, ?, ?, ?)',
      params: [
        meta.version,
        meta.publishedAt,
        meta.placeCount,
        new Date(timestamp).toISOString(),
        timestamp,
      ],
    },
  ]);
}

async function hasSearchIndex(database: SqlDatabase): Promise<boolean> {
  const tables = await database.query(
    "SELECT 1 FROM sqlite_schema WHERE name IN ('place_search', 'search_words')",
  );
  if (tables.length < 2) {
    return false;
  }
  const matches = await database.query(
    'SELECT rowid FROM place_search WHERE place_search MATCH ? LIMIT 1',
    [CATEGORIES.join(' OR ')],
  );
  return matches.length > 0;
}

/** Rebuilds a missing or empty search index from the saved places. */
export async function ensureSearchIndex(database: SqlDatabase): Promise<void> {
  if (!(await hasSearchIndex(database))) {
    const places = await queryDocuments<Place>(
      database,
      'SELECT document FROM place_documents ORDER BY sort_index',
    );
    await database.executeBatch(await buildPlaceCommands(places));
  }
}
