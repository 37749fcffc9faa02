import { areNamesSimilar } from '../../../src/domain/submission/resemblance';

it.each([
  ['aminas kitchen', 'Amina’s Kitchen'],
  ['Amina Halal Restaurant', "Amina's Kitchen"],
  ['Al Noor Mosque', 'Masjid An-Nur'],
  ['Ranao Palappa', 'Ranao Palapa Kitchen'],
])('finds %s similar to %s', (typedName, listedName) => {
  expect(areNamesSimilar(typedName, listedName)).toBe(true);
});

it.each([
  ['Halal Kitchen', 'Halal Kitchen Cafe'],
  ['Masjid As-Salam', 'Masjid An-Nur'],
  ['Ranao Bakery', 'Ranao Palapa Kitchen'],
])('finds %s different from %s', (typedName, listedName) => {
  expect(areNamesSimilar(typedName, listedName)).toBe(false);
});
