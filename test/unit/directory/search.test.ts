import fc from 'fast-check';
import type { PlaceQuery } from '../../../src/domain/directory';
import type { Place } from '../../../src/domain/types';
import type { DirectoryRepository } from '../../../src/storage/directory/directoryRepository';
import { buildMosque, buildSnapshot } from '../../factories/directory';
import { places } from './searchPlaces';
import { listAllPlaces, setUpDirectory } from './setUpDirectory';

let repository: DirectoryRepository;

beforeAll(async () => {
  ({ repository } = await setUpDirectory(buildSnapshot(places)));
});

function searchPlaces(text: string, query: PlaceQuery = {}) {
  return repository.findPlaces({ text, ...query }, { offset: 0, limit: 50 });
}

async function findNames(text: string, query?: PlaceQuery): Promise<string[]> {
  return (await searchPlaces(text, query)).places.map(place => place.name);
}

function getNames(isIncluded: (place: Place) => boolean): string[] {
  return places
    .filter(isIncluded)
    .map(place => place.name)
    .sort();
}

test.each([
  ['aminas', "Amina's Kitchen"],
  ["amina's", "Amina's Kitchen"],
  ['amina’s', "Amina's Kitchen"],
  ['amina´s', "Amina's Kitchen"],
  ['AMINA', "Amina's Kitchen"],
  ['quiapo', "Amina's Kitchen"],
  ['muslim-owned', "Amina's Kitchen"],
  ['alnoor', 'Masjid Al-Noor'],
  ['al noor', 'Masjid Al-Noor'],
  ['al nur', 'Masjid Al-Noor'],
  ['noor', 'Masjid Al-Noor'],
  ['al fajr', 'Alfajr Books'],
  ['tawitawi', 'Alfajr Books'],
  ['tawi-tawi', 'Alfajr Books'],
  ['paranaque', 'South Pharmacy'],
  ['santo nino', 'Valley Tailor'],
  ['sta cruz', 'Lake Bikes'],
  ['sta. cruz city', 'Lake Bikes'],
  ['beef and rice', 'Beef & Rice'],
  ['masjid cebu', 'Islamic Center'],
  ['mosques in cebu', 'Islamic Center'],
  ['marawi city', 'Ranao Diner'],
  ['city of taguig', 'Fort Optical'],
  ['cdo', 'River Rafts'],
  ['cagayan de oro city', 'River Rafts'],
  ['qc', 'Circle Prints'],
  ['quezon city', 'Circle Prints'],
  ['gensan', 'Tuna Traders'],
  ['general santos city', 'Tuna Traders'],
  ['patil', 'Ranao Diner'],
  ['karinderya', 'Lola Ina'],
  ['tiula itum', 'Lola Ina'],
  ['guesthouse', 'Reef Lodge'],
  ['tuluyan sa cebu', 'Reef Lodge'],
  ['best place to stay in cebu, philippines', 'Reef Lodge'],
  ['nearest prayer space cebu', 'Islamic Center'],
  ['saan may masjid sa cebu', 'Islamic Center'],
  ['shawarmas', 'Doner Stop'],
])('"%s" finds only %s, without a correction', async (text, expectedName) => {
  const page = await searchPlaces(text);
  expect(page.places.map(place => place.name)).toEqual([expectedName]);
  expect(page.correctedText).toBeUndefined();
});

test('Arabic text finds a name that has vowel marks', async () => {
  expect((await findNames('مسجد'))[0]).toBe('مَسْجِد');
});

test.each([
  'mosque',
  'masjid',
  'masjed',
  'masgid',
  'musalla',
  'surau',
  'langgal',
  'masj',
])('"%s" finds every mosque, whatever its name', async text => {
  const names = (await findNames(text)).slice(0, 4);
  expect(names.sort()).toEqual(getNames(place => place.category === 'mosque'));
});

test('"kainan" finds every food place', async () => {
  expect((await findNames('kainan')).sort()).toEqual(
    getNames(place => place.category === 'food'),
  );
});

test('"ncr" finds every place in Metro Manila', async () => {
  expect((await findNames('ncr')).sort()).toEqual(
    getNames(place => place.province === 'Metro Manila'),
  );
});

test.each([
  ['pater', ['Ranao Diner', 'Pateros Hardware']],
  ['golden mos', ['Golden Mosque', 'Abaca Crafts']],
  ['marawi', ['Marawi Brassware', 'Ranao Diner']],
])('"%s" ranks %j', async (text, expectedNames) => {
  expect(await findNames(text)).toEqual(expectedNames);
});

test.each([
  ['resturant', 'restaurant', 'Doner Stop'],
  ['shwarma', 'shawarma', 'Doner Stop'],
  ['biryain', 'biryani', 'Doner Stop'],
  ['goldan mosque', 'golden mosque', 'Golden Mosque'],
  ['goldan mosqeu', 'golden mosque', 'Golden Mosque'],
  ['goldan mos', 'golden mos', 'Golden Mosque'],
  ['sugbogrill', 'sugbo grill', 'Sugbo Grill'],
  ['brasw', 'brassware', 'Marawi Brassware'],
  ['reef rice', 'beef rice', 'Beef & Rice'],
])('corrects "%s" to "%s"', async (text, expectedText, expectedName) => {
  expect((await searchPlaces(text)).correctedText).toBe(expectedText);
  expect(await findNames(text)).toContain(expectedName);
});

test('drops the words after a name that its listing lacks', async () => {
  expect(await searchPlaces('golden mosque binondo')).toMatchObject({
    correctedText: 'golden mosque',
    places: [{ name: 'Golden Mosque' }, { name: 'Abaca Crafts' }],
  });
});

test('does not answer a category in an unlisted town with the whole category', async () => {
  expect(await findNames('mosque in boracay')).toEqual([]);
});

test('a corrected word must match whole, not as a prefix', async () => {
  // "ina" is a word of another place, and only begins "Inabanga".
  const directory = await setUpDirectory(
    buildSnapshot([
      buildMosque({ name: 'Ina Mosque' }),
      buildMosque({ name: 'Salam Mosque', city: 'Inabanga' }),
    ]),
  );

  expect(await listAllPlaces(directory.repository, 'inn salam')).toEqual([]);
});

test('does not correct a listed word that no place has', async () => {
  const directory = await setUpDirectory(
    buildSnapshot([buildMosque({ name: 'Moat Mosque' })]),
  );

  expect(await listAllPlaces(directory.repository, 'meat')).toEqual([]);
});

test('does not correct a word that only the filters exclude', async () => {
  expect(await searchPlaces('beef', { category: 'stay' })).toEqual({
    places: [],
    totalCount: 0,
  });
});

test.each(['"beef', 'beef*', '-beef', 'beef AND', '^beef', '(beef'])(
  'treats %s as text',
  async text => {
    expect(await findNames(text)).toEqual(['Beef & Rice', 'Sugbo Grill']);
  },
);

test.each([['NEAR('], ['name:zzz'], ['🍖🍖'], ['???'], ['x'.repeat(10_000)]])(
  'finds nothing for operator-like text %#',
  async text => {
    expect(await findNames(text)).toEqual([]);
  },
);

test('no text makes a query throw, and the count agrees with the rows', async () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.string({ maxLength: 8 }),
    fc.constantFrom(
      '"',
      '*',
      ' OR ',
      ' NOT ',
      'NEAR(',
      'name:',
      '\0',
      '\ud800',
      ' city ',
      ' of ',
      'beef ',
      'mosqe ',
      'sta ',
      'al-',
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fragment, { maxLength: 6 }), async fragments => {
      const page = await searchPlaces(fragments.join(''));
      expect(page.places).toHaveLength(page.totalCount);
    }),
    { seed: 20270115, numRuns: 500 },
  );
});

test.each(['', 'mosque', 'palimbang'])(
  '"%s" lists a named mosque before an unnamed one',
  async text => {
    const unnamed = buildMosque({
      name: 'Mosque in Palimbang',
      city: 'Palimbang',
    });
    const named = buildMosque({ name: 'Salam Mosque', city: 'Palimbang' });
    const directory = await setUpDirectory(buildSnapshot([unnamed, named]));
    expect(await listAllPlaces(directory.repository, text)).toEqual([
      named,
      unnamed,
    ]);
  },
);

test('a generic name that is typed out ranks first', async () => {
  const unnamed = buildMosque({
    name: 'Mosque in Palimbang',
    city: 'Palimbang',
  });
  const named = buildMosque({ name: 'Salam Mosque', city: 'Palimbang' });
  const directory = await setUpDirectory(buildSnapshot([unnamed, named]));
  expect(
    await listAllPlaces(directory.repository, 'mosque in palimbang'),
  ).toEqual([unnamed, named]);
});

test('pages of a ranked search hold each match once, in order', async () => {
  const pagedPlaces: Place[] = [];
  for (let offset = 0; offset < 6; offset += 2) {
    pagedPlaces.push(
      ...(await repository.findPlaces({ text: 'mosque' }, { offset, limit: 2 }))
        .places,
    );
  }
  expect(pagedPlaces).toEqual((await searchPlaces('mosque')).places);
});

test.each(['beef', 'beeef'])(
  'the map has the places of the list for Food, Cebu and "%s"',
  async text => {
    const query = { text, category: 'food', province: 'Cebu' } as const;
    const points = await repository.findMapPoints(query);
    expect(points.map(point => point.name)).toEqual([
      'Beef & Rice',
      'Sugbo Grill',
    ]);
    expect(await findNames(text, query)).toEqual([
      'Beef & Rice',
      'Sugbo Grill',
    ]);
  },
);

test('an origin orders the matches by distance', async () => {
  expect(await findNames('beef', { origin: { lat: 10, lng: 121 } })).toEqual([
    'Sugbo Grill',
    'Beef & Rice',
  ]);
});

test('of two places with one name, the one with an address ranks first', async () => {
  const bare = buildMosque({ name: 'Golden Mosque', address: '' });
  const addressed = buildMosque({ name: 'Golden Mosque' });
  const directory = await setUpDirectory(buildSnapshot([bare, addressed]));
  expect(await listAllPlaces(directory.repository, 'golden mosque')).toEqual([
    addressed,
    bare,
  ]);
});
