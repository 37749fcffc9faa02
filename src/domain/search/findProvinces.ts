import { PROVINCES, type Province } from '../types';
import { parseQueryTerms, splitQueryWords } from './queryTerms';
import { addCitySuffix } from './searchDocument';
import { splitWords } from './words';

interface Town {
  name: string;
  province: Province;
}

/** Returns the provinces that `text` names, then those with a town that it names. */
export function findProvinces(
  text: string,
  towns: readonly Town[],
): Province[] {
  const terms = parseQueryTerms(splitQueryWords(text));

  function isMatch(name: string): boolean {
    const words = splitWords(name);
    const searchedText = ` ${words.join(' ')} ${words.join('')}`;
    return terms.every(term =>
      [term.text, ...term.variants].some(phrase =>
        searchedText.includes(` ${phrase}`),
      ),
    );
  }

  const matchingTowns =
    terms.length > 0
      ? towns.filter(({ name }) => isMatch(addCitySuffix(name)))
      : [];
  return [
    ...new Set([
      ...PROVINCES.filter(isMatch),
      ...matchingTowns.map(town => town.province),
    ]),
  ];
}
