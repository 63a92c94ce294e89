import { normaliseCardCode } from '@skaftin/domain/cardCode';

test.each([
  ['spaces', ' 6001 000417\n', '6001000417'],
  ['lower case', 'uct-00417', 'UCT-00417'],
  ['Codabar start and stop letters', 'A6001000417B', '6001000417'],
  ['the leading zero of an EAN-13', '0600100041712', '600100041712'],
  ['other leading zeros', '0001000417', '0001000417'],
])('a card code with %s is normalised', (_description, text, expectedCode) => {
  expect(normaliseCardCode(text)).toBe(expectedCode);
});

test.each(['', '123', 'kaart-é', '1'.repeat(129)])('%j is not a card code', (text) => {
  expect(normaliseCardCode(text)).toBeNull();
});
