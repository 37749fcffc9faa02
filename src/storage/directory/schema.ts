import type { SqlDatabase } from '../../ports/SqlDatabase';

// Constraints validate a snapshot: one bad row rolls its import back. They use
// IS, because a CHECK that evaluates to NULL passes.
const INITIAL_SCHEMA = [
  `CREATE TABLE directory_meta (
    version INTEGER NOT NULL,
    published_at TEXT NOT NULL,
    place_count INTEGER NOT NULL,
    downloaded_at TEXT NOT NULL,
    checked_at INTEGER NOT NULL
  ) STRICT`,
  // sort_index is the rank in list order, and the key of a place in every table.
  `CREATE TABLE place_documents (
    sort_index INTEGER PRIMARY KEY,
    document TEXT NOT NULL CHECK (
      json_type(document, '$.name') IS 'text'
      AND json_type(document, '$.address') IS 'text'
      AND json_type(document, '$.subcategory') IS 'text'
      AND json_type(document, '$.sourceLabel') IS 'text'
      AND json_type(document, '$.lat') IN ('real', 'integer')
      AND json_type(document, '$.lng') IN ('real', 'integer')
      AND json_type(document, '$.tags') IS 'array'
      AND date(document ->> 'sourceCheckedAt') IS NOT NULL
      AND json_type(document, '$.phone') = 'text'
      AND json_type(document, '$.website') = 'text'
      AND json_type(document, '$.facebook') = 'text'
      AND json_type(document, '$.halalStatement') = 'text'
      AND json_type(document, '$.hoursText') = 'text'
    )
  ) STRICT`,
  // The columns that filters and distance ordering scan, kept apart from the
  // documents so that a scan reads few pages.
  `CREATE TABLE places (
    sort_index INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    category TEXT NOT NULL CHECK (category IN ('food', 'mosque', 'stay', 'business')),
    province TEXT NOT NULL,
    city TEXT NOT NULL,
    badge_mask INTEGER NOT NULL,
    hours_id INTEGER,
    lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng REAL NOT NULL CHECK (lng BETWEEN -180 AND 180),
    unit_x REAL NOT NULL,
    unit_y REAL NOT NULL,
    unit_z REAL NOT NULL
  ) STRICT`,
  'CREATE INDEX places_by_province ON places (province)',
  'CREATE INDEX places_by_category ON places (category)',
  // start_minute counts from Sunday 00:00 in Asia/Manila.
  `CREATE TABLE opening_periods (
    hours_id INTEGER NOT NULL,
    start_minute INTEGER NOT NULL,
    duration_minutes INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE iqamah_times (
    place_id TEXT NOT NULL,
    document TEXT NOT NULL CHECK (
      ifnull(document ->> 'prayer', '') IN ('fajr', 'dhuhr', 'asr', 'maghrib', 'isha', 'jumuah')
      AND (json_type(document, '$.time') IS NULL) != (json_type(document, '$.offsetMinutes') IS NULL)
      AND strftime('%H:%M', document ->> 'time') IS document ->> 'time'
      AND json_type(document, '$.offsetMinutes') = 'integer'
      AND json_type(document, '$.days') IS 'array'
      AND date(document ->> 'validFrom') IS NOT NULL
      AND date(document ->> 'validTo') IS document ->> 'validTo'
    )
  ) STRICT`,
  'CREATE INDEX iqamah_times_by_place ON iqamah_times (place_id)',
  `CREATE TABLE place_redirects (
    old_id TEXT PRIMARY KEY,
    new_id TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,
];

/**
 * Entry N upgrades a database from `user_version` N to N + 1. Append, never edit.
 * After a change to the indexed text or to the opening-hours parser, append
 * `DROP TABLE IF EXISTS place_search`: everything derived is then rebuilt
 * from the documents at the next launch.
 */
const MIGRATIONS = [INITIAL_SCHEMA];

export async function migrateSchema(database: SqlDatabase): Promise<void> {
  const [row] = await database.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const statements = MIGRATIONS.slice(row?.user_version).flat();
  if (statements.length > 0) {
    statements.push(`PRAGMA user_version = ${MIGRATIONS.length}`);
    await database.executeBatch(statements.map(sql => ({ sql })));
  }
}
