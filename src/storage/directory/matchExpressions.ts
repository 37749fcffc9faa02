import {
  parseQueryTerms,
  type QueryTerm,
} from '../../domain/search/queryTerms';

/** FTS5 expressions for one query, most relevant first. `all` includes the others. */
export interface MatchExpressions {
  /** The name starts with the text. */
  nameStart: string;
  /** The name has every term. */
  name: string;
  /** Some column has each term. */
  exact: string;
  /** Also matches each term as a prefix, and two words written as one. */
  all: string;
}

const PLURAL_WORD = /^([a-z]{3,}[^s])s$/;

function formatTerm(term: QueryTerm, isPrefix: boolean): string {
  // Words hold only letters and digits, so quoting makes any of them plain text.
  const alternatives = [
    `"${term.text}"${isPrefix ? '*' : ''}`,
    ...term.variants.map(variant => `"${variant}"`),
  ];
  const singular = PLURAL_WORD.exec(term.text)?.[1];
  if (isPrefix && singular) {
    alternatives.push(`"${singular}"`);
  }
  if (term.category) {
    alternatives.push(`category:"${term.category}"`);
  }
  return `(${alternatives.join(' OR ')})`;
}

/** `words` is a non-empty result of `splitQueryWords`. */
export function buildMatchExpressions(words: string[]): MatchExpressions {
  const terms = parseQueryTerms(words);
  const lastTerm = terms[terms.length - 1];
  // A listed word ranks as a whole word: "pater" is the dish before Pateros.
  const exact = terms
    .map(term => {
      const expression = formatTerm(term, term === lastTerm && !term.isListed);
      // Mosques rank above a shop on Mosque Road.
      return term.category ? `{name category}:${expression}` : expression;
    })
    .join(' AND ');
  const prefixed = terms.map(term => formatTerm(term, true)).join(' AND ');
  const all =
    words.length === 2 ? `(${prefixed}) OR "${words.join('')}"*` : prefixed;
  // A generic name ranks first only once its town is typed: "mosque in pal".
  const nameColumns = words.length > 2 ? '{name generic_name}' : 'name';
  const prefixMark = lastTerm?.isListed ? '' : '*';
  const nameStart = `${nameColumns}:^"${words.join(' ')}"${prefixMark}`;
  return { nameStart, name: `name:(${exact})`, exact, all };
}
