import type {
  IqamahTime,
  Place,
  Prayer,
  Snapshot,
} from '../../src/domain/types';

type PlaceFields = Pick<
  Place,
  'id' | 'name' | 'category' | 'subcategory' | 'lat' | 'lng'
> &
  Partial<Place>;

function createPlace(fields: PlaceFields): Place {
  return {
    address: '',
    city: 'Manila',
    province: 'Metro Manila',
    badges: [],
    tags: [],
    sourceLabel: 'Sample data',
    sourceCheckedAt: '2026-12-03',
    updatedAt: '2026-12-03T00:00:00Z',
    ...fields,
  };
}

function createIqamahTime(
  placeId: string,
  prayer: Prayer,
  rule: Partial<IqamahTime>,
): IqamahTime {
  const days = prayer === 'jumuah' ? [5] : [0, 1, 2, 3, 4, 5, 6];
  return { placeId, prayer, days, validFrom: '2026-01-01', ...rule };
}

const placeFields: PlaceFields[] = [
  {
    id: 'ranao',
    name: 'Ranao Palapa Kitchen',
    category: 'food',
    subcategory: 'restaurant',
    lat: 14.5975,
    lng: 120.9866,
    address: '12 Sample St, Quiapo, Manila',
    phone: '+639175550100;+63285550100',
    website: 'https://ranao.example.ph',
    facebook: 'https://www.facebook.com/example',
    badges: ['all_halal', 'muslim_owned'],
    halalStatement:
      'All meat comes from a halal supplier. No pork or alcohol is served.',
    hoursText: 'Mo-Su 09:00-22:00',
    tags: ['maranao', 'beef'],
  },
  {
    id: 'salam',
    name: 'Masjid As-Salam',
    category: 'mosque',
    subcategory: 'mosque',
    lat: 14.6031,
    lng: 120.9875,
    address: '4 Sample Lane, Quiapo, Manila',
    phone: '+63285550101',
  },
  {
    id: 'bayside',
    name: 'Bayside Islamic Center',
    category: 'mosque',
    subcategory: 'mosque',
    lat: 14.5311,
    lng: 120.9934,
    city: 'Parañaque',
  },
  {
    id: 'barakah',
    name: 'Barakah Meat Shop',
    category: 'business',
    subcategory: 'butcher',
    lat: 14.6055,
    lng: 120.9801,
    badges: ['all_halal'],
    hoursText: 'Mo-Sa 06:00-17:00; Su off',
    tags: ['beef'],
  },
  {
    id: 'bayview',
    name: 'Bayview Crescent Inn',
    category: 'stay',
    subcategory: 'hotel',
    lat: 14.5548,
    lng: 120.9921,
    city: 'Pasay',
    badges: ['halal_options'],
    hoursText: '24/7',
    sourceCheckedAt: '2025-06-14',
  },
  {
    id: 'satti',
    name: 'Satti Corner',
    category: 'food',
    subcategory: 'carinderia',
    lat: 14.5012,
    lng: 121.0531,
    city: 'Taguig',
    badges: ['all_halal'],
    hoursText: 'After Maghrib',
    tags: ['satti'],
  },
  {
    id: 'long-name',
    name: 'The Original Zamboanga Curacha, Tiyula Itum and Chicken Pianggang Family Restaurant and Catering Services of Santa Maria',
    category: 'food',
    subcategory: 'restaurant',
    lat: 6.9244,
    lng: 122.0731,
    city: 'Zamboanga City',
    province: 'Zamboanga del Sur',
    badges: ['halal_options', 'muslim_owned', 'vegetarian'],
  },
  {
    id: 'oro',
    name: 'Oro Pater House',
    category: 'food',
    subcategory: 'restaurant',
    lat: 8.4772,
    lng: 124.6459,
    city: 'Cagayan de Oro',
    province: 'Misamis Oriental',
    badges: ['all_halal', 'muslim_owned'],
    tags: ['pastil'],
  },
  {
    id: 'nur',
    name: 'Masjid An-Nur',
    category: 'mosque',
    subcategory: 'mosque',
    lat: 8.0034,
    lng: 124.2851,
    city: 'Marawi',
    province: 'Lanao del Sur',
  },
  {
    id: 'amanah',
    name: 'Amanah Grocery',
    category: 'business',
    subcategory: 'grocery',
    lat: 7.0731,
    lng: 125.6128,
    city: 'Davao City',
    province: 'Davao del Sur',
    badges: ['muslim_owned'],
  },
  {
    id: 'sugbo',
    name: 'Sugbo Crescent Guest House',
    category: 'stay',
    subcategory: 'guest_house',
    lat: 10.3157,
    lng: 123.8854,
    city: 'Cebu City',
    province: 'Cebu',
    badges: ['muslim_owned'],
  },
];

const places = placeFields.map(createPlace);

/** The fixed, fictional directory that the stand-in API serves. */
export const standInSnapshot: Snapshot = {
  meta: {
    version: 1,
    publishedAt: '2027-01-08T02:00:00Z',
    placeCount: places.length,
  },
  places,
  iqamahTimes: [
    createIqamahTime('salam', 'fajr', { time: '05:25' }),
    createIqamahTime('salam', 'dhuhr', { time: '12:30' }),
    createIqamahTime('salam', 'asr', { time: '15:45' }),
    createIqamahTime('salam', 'maghrib', { offsetMinutes: 5 }),
    createIqamahTime('salam', 'isha', { time: '19:30' }),
    createIqamahTime('salam', 'jumuah', { time: '12:15' }),
    createIqamahTime('bayside', 'jumuah', { time: '12:15' }),
    createIqamahTime('bayside', 'jumuah', { time: '13:15', sessionIndex: 1 }),
  ],
  placeRedirects: {},
};
