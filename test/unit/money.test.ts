import { formatAmount, formatSignedAmount, parseAmountCents } from '@skaftin/domain/money';

test.each([
  [0, 'R0.00'],
  [1, 'R0.01'],
  [4500, 'R45.00'],
  [482050, 'R4\u00A0820.50'],
  [123456789, 'R1\u00A0234\u00A0567.89'],
  [-3250, '−R32.50'],
])('formatAmount(%i) is %s', (amountCents, expectedText) => {
  expect(formatAmount(amountCents)).toBe(expectedText);
});

test.each([
  [4500, '+R45.00'],
  [-3000, '−R30.00'],
])('formatSignedAmount(%i) is %s', (amountCents, expectedText) => {
  expect(formatSignedAmount(amountCents)).toBe(expectedText);
});

test.each([
  ['45', 4500],
  ['0.01', 1],
  ['12.5', 1250],
  ['12,50', 1250],
  ['19.99', 1999],
  ['R45.00', 4500],
  ['r 45', 4500],
  [' R4 820.50 ', 482050],
  ['1\u00A0045,00', 104500],
])('parseAmountCents(%j) is %i', (text, expectedCents) => {
  expect(parseAmountCents(text)).toBe(expectedCents);
});

test.each([
  '',
  'R',
  '1,234',
  '1.234',
  '1,234.50',
  '12 34',
  '-5',
  '1e3',
  '4.5.0',
  '$45',
  '9'.repeat(20),
])('parseAmountCents(%j) is null', (text) => {
  expect(parseAmountCents(text)).toBeNull();
});
