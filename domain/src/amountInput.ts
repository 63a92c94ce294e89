import { formatAmount, MAX_AMOUNT_CENTS, parseAmountCents } from './money';

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type KeypadKey = Digit | '.' | 'backspace';

/**
 * Returns the keypad text (`''`, `'30'`, `'30.'`, `'30.5'`) after `key`. A second point, a third
 * decimal and a digit that would exceed `MAX_AMOUNT_CENTS` leave `text` unchanged.
 */
export function applyKeypadKey(text: string, key: KeypadKey): string {
  if (key === 'backspace') return text.slice(0, -1);
  if (key === '.') return text.includes('.') ? text : `${text || '0'}.`;

  const nextText = text === '0' ? key : text + key;
  const amountCents = parseAmountCents(nextText);
  return amountCents !== null && amountCents <= MAX_AMOUNT_CENTS ? nextText : text;
}

/** Returns the amount that keypad `text` denotes; empty text is 0. */
export function getInputAmountCents(text: string): number {
  return parseAmountCents(text.replace(/\.$/, '')) ?? 0;
}

/** Returns the keypad text for a non-negative `amountCents`: 4500 is `'45'`, 1250 is `'12.50'`. */
export function toInputText(amountCents: number): string {
  return formatAmount(amountCents)
    .replace(/[^\d.]/g, '')
    .replace(/\.00$/, '');
}

/** Splits the formatted amount into the typed part and the decimals not yet typed. */
export function formatInputText(text: string): { typedText: string; placeholderText: string } {
  const formattedAmount = formatAmount(getInputAmountCents(text));
  const typedFraction = /\.\d*$/.exec(text)?.[0] ?? '';
  const splitIndex = text === '' ? 0 : formattedAmount.indexOf('.') + typedFraction.length;
  return {
    typedText: formattedAmount.slice(0, splitIndex),
    placeholderText: formattedAmount.slice(splitIndex),
  };
}
