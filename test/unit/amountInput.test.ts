import {
  applyKeypadKey,
  formatInputText,
  getInputAmountCents,
  toInputText,
} from '@skaftin/domain/amountInput';

describe('applyKeypadKey', () => {
  test.each([
    ['appends a digit', '3', '0', '30'],
    ['replaces a leading zero', '0', '5', '5'],
    ['ignores a repeated leading zero', '0', '0', '0'],
    ['puts a zero before a leading point', '', '.', '0.'],
    ['ignores a second point', '1.5', '.', '1.5'],
    ['accepts a second decimal', '0.0', '1', '0.01'],
    ['ignores a third decimal', '1.23', '4', '1.23'],
    ['accepts the maximum amount', '9999999.9', '9', '9999999.99'],
    ['ignores a digit past the maximum amount', '1000000', '0', '1000000'],
    ['deletes the last character', '30.', 'backspace', '30'],
    ['ignores backspace on empty text', '', 'backspace', ''],
  ])('%s', (_title, text, key, expectedText) => {
    expect(applyKeypadKey(text, key)).toBe(expectedText);
  });
});

describe('getInputAmountCents', () => {
  test.each([
    ['', 0],
    ['0.', 0],
    ['0.01', 1],
    ['19.99', 1999],
    ['30.', 3000],
    ['30.5', 3050],
  ])('reads %j as %d cents', (text, expectedCents) => {
    expect(getInputAmountCents(text)).toBe(expectedCents);
  });
});

describe('toInputText', () => {
  test.each([
    [0, '0'],
    [1, '0.01'],
    [1250, '12.50'],
    [10_000, '100'],
    [12_345_678, '123456.78'],
  ])('writes %d cents as %j', (amountCents, expectedText) => {
    expect(toInputText(amountCents)).toBe(expectedText);
  });
});

describe('formatInputText', () => {
  test.each([
    ['', '', 'R0.00'],
    ['30', 'R30', '.00'],
    ['30.', 'R30.', '00'],
    ['30.5', 'R30.5', '0'],
    ['4820.50', 'R4\u00A0820.50', ''],
  ])('splits %j into %j and the placeholder %j', (text, typedText, placeholderText) => {
    expect(formatInputText(text)).toEqual({ typedText, placeholderText });
  });
});
