const GARBLED_PATTERNS = [
  // A decoder's replacement character, an encoder's question mark, or a control character.
  /[\uFFFD?\p{Cc}\p{Co}]/u,
  // UTF-8 that was read as Windows-1252 and saved again: "AndrÃ©", "Oâ€™Neill", "á¹±".
  /[ÂÃÄÅÌÐÑ][¡-¿€‚ƒ„…†‡ˆ‰‹‘’“”•–—˜™›œŸ]|\p{Ll}[ÂÃÄÅ]|â€|[à-ï][¡-¿]/u,
  // UTF-8 that was read as Mac Roman or a DOS code page: "Andr√©", "Andr├⌐".
  /[√\u2500-\u259F]|‚Ä/,
];

const WRONG_CODE_PAGE_PATTERNS = [
  // A symbol, or a letter whose byte is far more common in another code page: "Andr‚", "Ayþe".
  /[^ -~àáâãäåæçèéêëíîïñóôõöøúûüßšž’–]/iu,
  // A capital inside a word: "AndrŽ", "OÕNeill".
  /[a-z][À-ÞŠŽ]|[A-Z][À-ÞŠŽ][A-Z]?[a-z]/,
  // A Mac Roman letter that became punctuation: "Mar’a".
  /[a-z]’(?!s\b)[a-z]|[a-z]–[a-z]/,
  // A Central European consonant that became a vowel: "Dvoøák", "Petroviæ", "Kovaè".
  /[aeiou][øæ]|[øæ][aáií]|[aeo]è/,
  // Another alphabet: "Èâàí".
  /[À-ÿ]{4}/,
];

export function isGarbled(text: string): boolean {
  return GARBLED_PATTERNS.some((pattern) => pattern.test(text));
}

/** Whether `text`, decoded as Windows-1252, was probably saved in another code page. */
export function suggestsWrongCodePage(text: string): boolean {
  return WRONG_CODE_PAGE_PATTERNS.some((pattern) => pattern.test(text));
}

export function isAscii(text: string): boolean {
  return /^[ -~]*$/.test(text);
}
