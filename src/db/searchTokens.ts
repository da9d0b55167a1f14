export interface SearchToken {
  /** In lower case and without accents. */
  value: string;
  /** The token's range in the source text. */
  start: number;
  end: number;
}

// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul do not mark every word with a space.
const UNSPACED_SCRIPTS =
  '\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3040-\\u30FF\\u3400-\\u9FFF\\uAC00-\\uD7AF\\uF900-\\uFAFF\\uFF66-\\uFF9F\\u{20000}-\\u{3FFFF}';

/** A word of a spaced script, or any other single character with its combining marks. */
const TOKEN_PATTERN = new RegExp(
  `(?:(?![${UNSPACED_SCRIPTS}])[\\p{L}\\p{N}]\\p{M}*)+|[^\\s\\p{Cc}\\p{Cf}\\p{M}][\\p{M}\\uFF9E\\uFF9F]*`,
  'gu',
);

/** Accents, Hebrew and Arabic vowel points, variation selectors, and spaces from decomposition. */
const IGNORED_CHARACTERS = /[\u0300-\u036F\u0591-\u05BD\u064B-\u0652\uFE00-\uFE0F\s]/g;

/** Characters that users type differently and that Unicode does not decompose. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

export function foldText(text: string): string {
  if (/^[!-~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}

/** Splits text for the index, for queries and for highlighting. A change needs a rebuilt index. */
export function tokenizeText(text: string): SearchToken[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    value: foldText(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  })).filter((token) => token.value !== '');
}

/** The tokens of one term, which must be adjacent. The last one matches as a prefix. */
export type SearchPhrase = string[];

/** Returns one phrase for each whitespace-separated term of `query`. */
export function parseSearchQuery(query: string): SearchPhrase[] {
  return query
    .split(/\s+/)
    .map((term) => tokenizeText(term).map((token) => token.value))
    .filter((phrase) => phrase.length > 0);
}
