import { findProvinces } from '../../../src/domain/search/findProvinces';
import { PROVINCES } from '../../../src/domain/types';

const TOWNS = [
  { name: 'Marawi', province: 'Lanao del Sur' },
  { name: 'Cagayan de Oro', province: 'Misamis Oriental' },
] as const;

test.each([
  ['', PROVINCES],
  ['lanao', ['Lanao del Norte', 'Lanao del Sur']],
  ['lanao sur', ['Lanao del Sur']],
  ['tawitawi', ['Tawi-Tawi']],
  ['NCR', ['Metro Manila']],
  ['marawi city', ['Lanao del Sur']],
  ['cagayan', ['Cagayan', 'Misamis Oriental']],
  ['cdo', ['Misamis Oriental']],
  ['sabah', []],
])('"%s" finds its provinces', (text, expectedProvinces) => {
  expect(findProvinces(text, TOWNS)).toEqual(expectedProvinces);
});
