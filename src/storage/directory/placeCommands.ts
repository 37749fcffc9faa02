import { getUnitVector } from '../../domain/distance';
import {
  buildSearchDocument,
  type SearchDocument,
} from '../../domain/search/searchDocument';
import { BADGES, type Badge, type Place } from '../../domain/types';
import type { SqlCommand } from '../../ports/SqlDatabase';
import { buildInsertCommand, mapChunks } from './insertCommands';
import { buildOpeningPeriods } from './openingPeriods';

/** Any other field of a downloaded place is dropped. */
const PLACE_FIELDS: (keyof Place)[] = [
  'id',
  'category',
  'subcategory',
  'name',
  'address',
  'city',
  'province',
  'lat',
  'lng',
  'phone',
  'website',
  'facebook',
  'badges',
  'halalStatement',
  'sourceLabel',
  'sourceCheckedAt',
  'hoursText',
  'tags',
  'updatedAt',
];

// A wholly halal place also carries the bit of "Halal options", so that filter
// does not hide it.
const BADGE_MASKS: Record<Badge, number> = {
  halal_options: 0b0001,
  all_halal: 0b0011,
  muslim_owned: 0b0100,
  vegetarian: 0b1000,
};

const RESET_STATEMENTS = [
  'DELETE FROM places',
  'DELETE FROM place_documents',
  'DELETE FROM opening_periods',
  'DROP TABLE IF EXISTS place_search',
  'DROP TABLE IF EXISTS search_words',
  'DROP TABLE IF EXISTS towns',
  // The text is normalised already, so the tokenizer only has to split it.
  `CREATE VIRTUAL TABLE place_search USING fts5(
    name, generic_name, category, details,
    content = '', columnsize = 0, tokenize = 'ascii', prefix = '1 2 3'
  )`,
  'CREATE TABLE search_words (word TEXT PRIMARY KEY, place_count INTEGER) WITHOUT ROWID',
];

const FINISH_STATEMENTS = [
  "INSERT INTO place_search (place_search) VALUES ('optimize')",
  "CREATE VIRTUAL TABLE temp.search_vocabulary USING fts5vocab('main', 'place_search', 'row')",
  'INSERT INTO search_words SELECT term, doc FROM temp.search_vocabulary',
  'DROP TABLE temp.search_vocabulary',
  // Every map labels towns, and grouping all places each time would delay Detail.
  `CREATE TABLE towns AS
    SELECT city AS name, province, avg(lat) AS lat, avg(lng) AS lng, count(*) AS place_count
    FROM places WHERE city != '' GROUP BY province, city`,
];

interface IndexedPlace extends SearchDocument {
  place: Place;
}

export function getBadgeMask(badges: readonly Badge[]): number {
  // eslint-disable-next-line no-bitwise
  return badges.reduce((mask, badge) => mask | BADGE_MASKS[badge], 0);
}

function createIndexedPlace(place: Place): IndexedPlace {
  // A badge added by a later server has no label in this release.
  const badges = place.badges.filter(badge => BADGES.includes(badge));
  const supportedPlace = { ...place, badges };
  return { place: supportedPlace, ...buildSearchDocument(supportedPlace) };
}

function compareSortKeys(first: IndexedPlace, second: IndexedPlace): number {
  if (first.sortKey === second.sortKey) {
    return 0;
  }
  return first.sortKey < second.sortKey ? -1 : 1;
}

function buildChunkCommands(
  chunk: IndexedPlace[],
  startIndex: number,
  hoursIdsByText: Map<string | undefined, number>,
): SqlCommand[] {
  return [
    buildInsertCommand(
      'place_documents',
      ['sort_index', 'document'],
      chunk.map(({ place }, index) => [
        startIndex + index,
        JSON.stringify(place, PLACE_FIELDS),
      ]),
    ),
    buildInsertCommand(
      'places',
      [
        'sort_index',
        'id',
        'name',
        'category',
        'province',
        'city',
        'badge_mask',
        'hours_id',
        'lat',
        'lng',
        'unit_x',
        'unit_y',
        'unit_z',
      ],
      chunk.map(({ place }, index) => [
        startIndex + index,
        place.id,
        place.name,
        place.category,
        place.province,
        place.city,
        getBadgeMask(place.badges),
        hoursIdsByText.get(place.hoursText) ?? null,
        place.lat,
        place.lng,
        ...getUnitVector(place),
      ]),
    ),
    buildInsertCommand(
      'place_search',
      ['rowid', 'name', 'generic_name', 'category', 'details'],
      chunk.map(({ place, name, genericName, details }, index) => [
        startIndex + index,
        name,
        genericName,
        place.category,
        details,
      ]),
    ),
  ];
}

/** Returns the commands that replace all places and their search index. */
export async function buildPlaceCommands(
  places: Place[],
): Promise<SqlCommand[]> {
  const indexedPlaces = await mapChunks(places, chunk =>
    chunk.map(createIndexedPlace),
  );
  indexedPlaces.sort(compareSortKeys);
  const { hoursIdsByText, commands: hoursCommands } = await buildOpeningPeriods(
    places,
  );
  return [
    ...RESET_STATEMENTS.map(sql => ({ sql })),
    ...hoursCommands,
    ...(await mapChunks(indexedPlaces, (chunk, startIndex) =>
      buildChunkCommands(chunk, startIndex, hoursIdsByText),
    )),
    ...FINISH_STATEMENTS.map(sql => ({ sql })),
  ];
}
