import { formatAddress } from '../../../src/features/detail/placeLabels';
import { buildPlace } from '../../factories/directory';

it.each([
  ['', 'Makati', 'Makati, Metro Manila'],
  ['', '', 'Metro Manila'],
  ['Makati Avenue', 'Makati', 'Makati Avenue, Makati, Metro Manila'],
  ['4 Sample St, makati', 'Makati', '4 Sample St, makati, Metro Manila'],
  [
    'Makati City, Metro Manila, 1229',
    'Makati',
    'Makati City, Metro Manila, 1229',
  ],
])('formats "%s" in "%s" as "%s"', (address, city, expected) => {
  expect(formatAddress(buildPlace({ address, city }))).toBe(expected);
});
