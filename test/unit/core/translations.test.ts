import { createI18n } from '../../../src/i18n/createI18n';
import { en } from '../../../src/i18n/en';
import { fil } from '../../../src/i18n/fil';

function flattenTexts(texts: object, prefix = ''): Array<[string, string]> {
  return Object.entries(texts).flatMap(
    ([key, value]): Array<[string, string]> =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(texts: object) {
  return Object.fromEntries(
    flattenTexts(texts).map(([key, text]) => [
      key,
      new Set(text.match(/{{.*?}}/g)),
    ]),
  );
}

test('Filipino has exactly the keys of English', () => {
  const listKeys = (texts: object) =>
    flattenTexts(texts)
      .map(([key]) => key)
      .sort();

  expect(listKeys(fil)).toEqual(listKeys(en));
});

test('each Filipino text has the placeholders of its English text', () => {
  expect(listPlaceholders(fil)).toEqual(listPlaceholders(en));
});

// CLDR selects "one" for most Filipino numbers, and Hermes has no plural rules.
test('a Filipino text is the same in both plural forms', () => {
  const texts = new Map(flattenTexts(fil));

  const differingKeys = [...texts.keys()].filter(
    key =>
      key.endsWith('_one') &&
      texts.get(key) !== texts.get(key.replace(/_one$/, '_other')),
  );

  expect(differingKeys).toEqual([]);
});

test('English plurals work without Intl.PluralRules, as on Hermes', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is undefined');
  });
  const { t } = createI18n('en');

  const texts = [1, 1240].map(count => t('common.placeCount', { count }));
  pluralRules.mockRestore();

  expect(texts).toEqual(['1 place', '1,240 places']);
});
