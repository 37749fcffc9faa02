import { parseIsoDate } from '../../../src/domain/manilaTime';
import type {
  FormValues,
  IqamahEntry,
  Prefill,
} from '../../../src/domain/submission/draft';
import { createFormSchema } from '../../../src/domain/submission/formSchema';
import type { IqamahTime, Place, Prayer } from '../../../src/domain/types';
import { createPrefill } from '../../../src/features/contribute/createPrefill';
import {
  buildIqamahTime,
  buildMosque,
  buildPlace,
} from '../../factories/directory';
import { buildContent } from '../../factories/submission';

const FRIDAY = parseIsoDate('2027-01-15');

function prefillFrom(place: Place, iqamahTimes: IqamahTime[] = []): Prefill {
  return createPrefill({ place, iqamahTimes, directoryVersion: 7 }, FRIDAY);
}

function buildCorrection(prefill: Prefill, changes: Partial<FormValues>) {
  return buildContent(
    { ...prefill.values, consent: true, ...changes },
    prefill,
  );
}

function listErrors(prefill: Prefill, changes: Partial<FormValues>) {
  const values = { ...prefill.values, consent: true, ...changes };
  return createFormSchema(prefill)
    .safeParse(values)
    .error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

describe('a correction', () => {
  const untidyFields = {
    name: 'Amina’s  Kitchen ',
    address: '12 Sample Street\nQuiapo',
    phone: '+63285550100;+639175550100',
    website: 'https://facebook.com/amina',
    badges: ['muslim_owned', 'all_halal'],
    halalStatement: ' No pork.\r\n\tNo alcohol.',
    hoursText: 'Mo-Fr  08:00-17:00',
    lat: 14.59581234567,
  } satisfies Partial<Place>;

  it('sends every untouched field exactly as listed', () => {
    const prefill = prefillFrom(buildPlace(untidyFields));

    const { payload } = buildCorrection(prefill, { city: 'Pasay' });

    expect(payload).toMatchObject({ ...untidyFields, city: 'Pasay' });
  });

  it('names the place and the directory version that it started from', () => {
    const prefill = prefillFrom(buildPlace({ id: 'osm-way-1' }));

    expect(buildCorrection(prefill, { city: 'Pasay' })).toMatchObject({
      kind: 'correction',
      placeId: 'osm-way-1',
      directoryVersion: 7,
    });
  });

  it('omits a cleared field', () => {
    const prefill = prefillFrom(buildPlace({ phone: '+639175550100' }));

    expect(
      buildCorrection(prefill, { phone: '' }).payload.phone,
    ).toBeUndefined();
  });

  it('keeps the listed position when the pin is removed', () => {
    const prefill = prefillFrom(buildPlace({ lat: 8, lng: 124 }));

    expect(
      buildCorrection(prefill, { pin: null, city: 'Marawi' }).payload,
    ).toMatchObject({ lat: 8, lng: 124 });
  });

  it('clears the subcategory only with a new category', () => {
    const prefill = prefillFrom(buildPlace());

    expect(
      buildCorrection(prefill, { category: 'stay' }).payload.subcategory,
    ).toBe('');
    expect(
      buildCorrection(prefill, { city: 'Pasay' }).payload.subcategory,
    ).toBeUndefined();
  });

  it('is refused when it says nothing new', () => {
    const prefill = prefillFrom(buildPlace(untidyFields));

    expect(listErrors(prefill, { email: 'amina@example.ph' })).toEqual([
      'note: unchanged',
    ]);
  });

  it.each<Partial<FormValues>>([
    { note: 'It moved.' },
    { reportType: 'closed' },
    { reportType: 'not_halal' },
  ])('needs no changed detail beside %j', changes => {
    expect(buildCorrection(prefillFrom(buildPlace()), changes)).toMatchObject(
      changes,
    );
  });

  it('refuses a page name in place of a Facebook link', () => {
    expect(
      listErrors(prefillFrom(buildPlace()), { facebook: 'amina.kitchen' }),
    ).toEqual(['facebook: facebook']);
  });
});

describe('the iqamah times of a correction', () => {
  const mosque = buildMosque();
  const placeId = mosque.id;
  const prefill = prefillFrom(mosque, [
    buildIqamahTime({ placeId, prayer: 'dhuhr', time: '12:30' }),
    buildIqamahTime({ placeId, prayer: 'maghrib', offsetMinutes: 0 }),
    buildIqamahTime({ placeId, prayer: 'isha', time: '19:30' }),
    buildIqamahTime({ placeId, prayer: 'jumuah', time: '12:15' }),
    buildIqamahTime({
      placeId,
      prayer: 'jumuah',
      time: '13:15',
      sessionIndex: 1,
    }),
  ]);

  function changeEntry(prayer: Prayer, changes: Partial<IqamahEntry>) {
    const iqamahEntries = prefill.values.iqamahEntries.map(entry =>
      entry.prayer === prayer ? { ...entry, ...changes } : entry,
    );
    return { iqamahEntries, note: 'Seen on the board.' };
  }

  it('are prefilled, with Dhuhr also on a Friday', () => {
    expect(prefill.values.iqamahEntries.map(({ text }) => text)).toEqual([
      '',
      '12:30 PM',
      '',
      '0',
      '7:30 PM',
      '12:15 PM',
      '1:15 PM',
    ]);
  });

  it('hold only the changed time', () => {
    const { iqamahTimes } = buildCorrection(
      prefill,
      changeEntry('isha', { text: '7.45' }),
    );

    expect(iqamahTimes).toEqual([{ prayer: 'isha', time: '19:45' }]);
  });

  it.each(['19:30', '730', ''])(
    'are absent when Isha is retyped as %j',
    text => {
      expect(
        buildCorrection(prefill, changeEntry('isha', { text })).iqamahTimes,
      ).toBeUndefined();
    },
  );

  it('are absent when the place is no longer a mosque', () => {
    const changes = changeEntry('isha', { text: 'not a time' });

    expect(
      buildCorrection(prefill, { ...changes, category: 'business' })
        .iqamahTimes,
    ).toBeUndefined();
  });

  it('must be plausible', () => {
    expect(
      listErrors(prefill, changeEntry('dhuhr', { text: '12:33 AM' })),
    ).toEqual(['iqamahEntries.1.text: iqamahTime']);
  });
});
