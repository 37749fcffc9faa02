import type { Place } from '../../../src/domain/types';
import { buildMosque, buildPlace } from '../../factories/directory';

const CEBU = { city: 'Cebu City', province: 'Cebu' } as const;

function buildShop(overrides: Partial<Place>): Place {
  return buildPlace({
    category: 'business',
    subcategory: 'shop',
    ...overrides,
  });
}

/** Each search case has a match here, and some a place that it must not match. */
export const places = [
  buildPlace({
    name: "Amina's Kitchen",
    address: '5 Globo de Oro, Quiapo',
    badges: ['muslim_owned'],
  }),
  buildPlace({ name: 'Beef & Rice', ...CEBU }),
  buildPlace({ name: 'Sugbo Grill', tags: ['beef'], ...CEBU, lat: 10.3 }),
  buildPlace({ name: 'Doner Stop', tags: ['shawarma', 'biryani'] }),
  buildPlace({
    name: 'Ranao Diner',
    tags: ['pastil'],
    city: 'Marawi',
    province: 'Lanao del Sur',
  }),
  buildPlace({
    name: 'Lola Ina',
    subcategory: 'carinderia',
    tags: ['tiyula_itum'],
  }),
  buildMosque({ name: 'Masjid Al-Noor' }),
  buildMosque({ name: 'Golden Mosque' }),
  buildMosque({ name: 'مَسْجِد' }),
  buildMosque({ name: 'Islamic Center', subcategory: '', ...CEBU }),
  buildShop({ name: 'Abaca Crafts', address: '1 Golden Street, Mosque Lane' }),
  buildShop({ name: 'Alfajr Books', city: 'Bongao', province: 'Tawi-Tawi' }),
  buildShop({ name: 'Pateros Hardware', city: 'Pateros' }),
  buildShop({ name: 'South Pharmacy', city: 'Parañaque' }),
  buildShop({
    name: 'Valley Tailor',
    city: 'Sto. Niño',
    province: 'South Cotabato',
  }),
  buildShop({ name: 'Lake Bikes', city: 'Santa Cruz', province: 'Laguna' }),
  buildShop({ name: 'Fort Optical', city: 'Taguig' }),
  buildShop({ name: 'Marawi Brassware' }),
  buildShop({
    name: 'River Rafts',
    city: 'Cagayan de Oro',
    province: 'Misamis Oriental',
  }),
  buildShop({ name: 'North Seeds', city: 'Tuguegarao', province: 'Cagayan' }),
  buildShop({ name: 'Circle Prints', city: 'Quezon City' }),
  buildShop({ name: 'Coconut Mill', city: 'Lucena', province: 'Quezon' }),
  buildShop({ name: 'Island Nets', city: 'Quezon', province: 'Quezon' }),
  buildShop({
    name: 'Tuna Traders',
    city: 'General Santos',
    province: 'South Cotabato',
  }),
  buildPlace({
    name: 'Reef Lodge',
    category: 'stay',
    subcategory: 'guest_house',
    city: 'Mandaue',
    province: 'Cebu',
  }),
];
