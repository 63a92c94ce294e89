import { abbreviateName } from '@skaftin/domain/payments';

test.each([
  ['Lerato Mokoena', 'Lerato M.'],
  ['Mary Jane Smith', 'Mary S.'],
  ['Johan van der Merwe', 'Johan V.'],
  ['Zoë  Évrard ', 'Zoë É.'],
  ['Thandeka', 'Thandeka'],
])('abbreviates %j to %j', (fullName, expectedName) => {
  expect(abbreviateName(fullName)).toBe(expectedName);
});
