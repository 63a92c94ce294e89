import { requireRecentSignIn } from '@/functions/src/calls/authorisation';

const IDENTITY = { userId: 'merchant', email: null, isEmailVerified: true, authenticatedAt: 0 };

afterEach(() => jest.restoreAllMocks());

test('a password entered exactly 5 minutes ago is recent', () => {
  jest.spyOn(Date, 'now').mockReturnValue(300_000);

  expect(() => requireRecentSignIn(IDENTITY)).not.toThrow();
});

test('a password entered 5 minutes and 1 ms ago is refused', () => {
  jest.spyOn(Date, 'now').mockReturnValue(300_001);

  expect(() => requireRecentSignIn(IDENTITY)).toThrow(
    'auth_time must be within the last 300000 ms',
  );
});
