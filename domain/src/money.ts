export const MAX_AMOUNT_CENTS = 999_999_999;

const AMOUNT_PATTERN = /^R?\s?(\d+|\d{1,3}(?:\s\d{3})+)(?:[.,](\d{1,2}))?$/i;

/** Formats a non-negative integer with a no-break space between thousands: `2 184`. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, '\u00A0');
}

/** Formats `count` with a `noun` whose plural adds an s: `1 payment`, `38 payments`. */
export function formatQuantity(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats `amountCents` as `R4 820.50`. `Intl` is avoided because `en-ZA` output varies by OS. */
export function formatAmount(amountCents: number): string {
  const sign = amountCents < 0 ? '−' : '';
  const absoluteCents = Math.abs(amountCents);
  const rands = formatCount(Math.floor(absoluteCents / 100));
  const cents = String(absoluteCents % 100).padStart(2, '0');
  return `${sign}R${rands}.${cents}`;
}

/** Formats a ledger amount with an explicit sign: `+R45.00` or `−R30.00`. */
export function formatSignedAmount(amountCents: number): string {
  return amountCents > 0 ? `+${formatAmount(amountCents)}` : formatAmount(amountCents);
}

/**
 * Parses `text` with a decimal point or comma, an optional `R` and spaces between thousands.
 * Returns `null` for any other input, including the ambiguous `1,234`.
 */
export function parseAmountCents(text: string): number | null {
  const match = AMOUNT_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, rands = '', cents = ''] = match;
  const amountCents = Number(rands.replace(/\s/g, '') + cents.padEnd(2, '0'));
  return Number.isSafeInteger(amountCents) ? amountCents : null;
}
