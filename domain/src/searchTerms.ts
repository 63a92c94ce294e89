export const MIN_SEARCH_TERM_LENGTH = 2;
export const MAX_SEARCH_TERM_LENGTH = 12;

/** Splits `text` into lowercase words without diacritics or apostrophes. */
export function getSearchWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '');
}

/** Returns the word prefixes of `texts`, for an `array-contains` query. Email domains are omitted. */
export function createSearchTerms(texts: (string | null)[]): string[] {
  const words = texts.flatMap((text) => getSearchWords(text?.replace(/@\S*/, '') ?? ''));
  const terms = new Set<string>();
  for (const word of words) {
    const maxLength = Math.min(word.length, MAX_SEARCH_TERM_LENGTH);
    for (let length = MIN_SEARCH_TERM_LENGTH; length <= maxLength; length++) {
      terms.add(word.slice(0, length));
    }
  }
  return [...terms];
}
