const MIN_SEARCH_TERM_LENGTH = 2;
const MAX_SEARCH_TERM_LENGTH = 12;

/** Splits `text` into lowercase words without diacritics, apostrophes or email domains. */
export function getSearchWords(text: string): string[] {
  return text
    .replace(/@\S*/g, '')
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '');
}

/** Returns the word prefixes of `texts`, for an `array-contains` query. */
export function createSearchTerms(texts: (string | null)[]): string[] {
  const terms = new Set<string>();
  for (const word of getSearchWords(texts.join(' '))) {
    const characters = [...word].slice(0, MAX_SEARCH_TERM_LENGTH);
    for (let length = MIN_SEARCH_TERM_LENGTH; length <= characters.length; length++) {
      terms.add(characters.slice(0, length).join(''));
    }
  }
  return [...terms];
}

/** A query allows one `array-contains` value, and the longest tends to match the fewest documents. */
export function getLongestSearchTerm(searchText: string): string | null {
  const terms = createSearchTerms([searchText]);
  return terms.sort((first, second) => second.length - first.length)[0] ?? null;
}

/** Whether each word of `searchText` starts a word of `texts`. */
export function matchesSearch(texts: (string | null)[], searchText: string): boolean {
  const words = getSearchWords(texts.join(' '));
  return getSearchWords(searchText).every((prefix) =>
    words.some((word) => word.startsWith(prefix)),
  );
}
