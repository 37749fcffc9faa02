import { LISTED_PHRASES } from '../../../src/domain/search/queryTerms';
import {
  STOP_WORDS,
  VARIANT_GROUPS,
} from '../../../src/domain/search/variants';
import { splitWords } from '../../../src/domain/search/words';

test('every entry is normalised and has at most three words', () => {
  const entries = [...LISTED_PHRASES, ...STOP_WORDS];
  expect(entries.map(entry => splitWords(entry).slice(0, 3).join(' '))).toEqual(
    entries,
  );
});

test('no variant is in two groups', () => {
  const variants = VARIANT_GROUPS.flat();
  expect([...new Set(variants)]).toEqual(variants);
});
