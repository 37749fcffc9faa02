import {
  buildDirectionsUrl,
  getPhoneNumbers,
} from '../../../src/domain/placeLinks';
import { buildPlace } from '../../factories/directory';

it("keeps a place's name as text in an Android directions URL", () => {
  const place = buildPlace({ name: 'Beef & Rice (Niño) #2?' });

  expect(buildDirectionsUrl(place, 'android')).toBe(
    'geo:0,0?q=14.5958,120.9853(Beef%20%26%20Rice%20%28Ni%C3%B1o%29%20%232%3F)',
  );
});

it('omits phone values that are not E.164 numbers', () => {
  const place = buildPlace({ phone: '*143#;+639175550100;' });

  expect(getPhoneNumbers(place)).toEqual(['+639175550100']);
});
