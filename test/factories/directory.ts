import type { IqamahTime, Place, Snapshot } from '../../src/domain/types';

let placeCount = 0;

export function buildPlace(overrides: Partial<Place> = {}): Place {
  placeCount += 1;
  return {
    id: `place-${placeCount}`,
    category: 'food',
    subcategory: 'restaurant',
    name: `Place ${placeCount}`,
    address: '12 Sample Street',
    city: 'Manila',
    province: 'Metro Manila',
    lat: 14.5958,
    lng: 120.9853,
    badges: [],
    sourceLabel: 'Sample data',
    sourceCheckedAt: '2026-12-03',
    tags: [],
    updatedAt: '2026-12-03T00:00:00Z',
    ...overrides,
  };
}

export function buildMosque(overrides: Partial<Place> = {}): Place {
  return buildPlace({
    category: 'mosque',
    subcategory: 'mosque',
    ...overrides,
  });
}

export function buildIqamahTime(
  row: Pick<IqamahTime, 'placeId' | 'prayer'> & Partial<IqamahTime>,
): IqamahTime {
  return {
    days: row.prayer === 'jumuah' ? [5] : [0, 1, 2, 3, 4, 5, 6],
    validFrom: '2026-01-01',
    ...row,
  };
}

type SnapshotOptions = Partial<Omit<Snapshot, 'meta' | 'places'>> & {
  version?: number;
};

export function buildSnapshot(
  places: Place[],
  { version = 1, iqamahTimes = [], placeRedirects = {} }: SnapshotOptions = {},
): Snapshot {
  return {
    meta: {
      version,
      publishedAt: '2027-01-08T02:00:00Z',
      placeCount: places.length,
    },
    places,
    iqamahTimes,
    placeRedirects,
  };
}
