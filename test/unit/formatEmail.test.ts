import { formatEmail } from '@/src/components/accounts/formatEmail';

test.each([
  ['mknler004@campus.ac.za', ['mknler004', '@campus.ac.za']],
  ['lerato.mokoena@campus.ac.za', ['lerato', '.mokoena', '@campus.ac.za']],
])('%s can wrap between %j', (email, expectedParts) => {
  expect(formatEmail(email).split('\u200B')).toEqual(expectedParts);
});
