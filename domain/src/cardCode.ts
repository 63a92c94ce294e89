const CARD_CODE_PATTERN = /^[!-~]{4,128}$/;
const CODABAR_PATTERN = /^[A-D]([\d$:/.+-]+)[A-D]$/;
const ZERO_PREFIXED_EAN_13_PATTERN = /^0(\d{12})$/;

/**
 * Returns the canonical code of a scanned, typed or imported card, or `null` when `text` is not
 * 4 to 128 printable ASCII characters. Decoders differ in whether they report Codabar's start and
 * stop letters and the leading zero of an EAN-13, so the canonical code has neither.
 */
export function normaliseCardCode(text: string): string | null {
  const cardCode = text
    .replace(/\s/g, '')
    .toUpperCase()
    .replace(CODABAR_PATTERN, '$1')
    .replace(ZERO_PREFIXED_EAN_13_PATTERN, '$1');
  return CARD_CODE_PATTERN.test(cardCode) ? cardCode : null;
}
