import { createPasswordVerifier } from '@/functions/src/accounts/passwordVerifier';

// The emulator never throttles and accepts any API key, so these are production's documented errors.
function verifyWithError(status, message) {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(Response.json({ error: { message } }, { status }));
  return createPasswordVerifier('http://127.0.0.1', 'key')('lerato@campus.example', 'password');
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['INVALID_LOGIN_CREDENTIALS', 'rejected'],
  ['INVALID_PASSWORD', 'rejected'],
  ['EMAIL_NOT_FOUND', 'rejected'],
  ['USER_DISABLED', 'rejected'],
  ['TOO_MANY_ATTEMPTS_TRY_LATER : Access has been temporarily disabled.', 'throttled'],
])('%s resolves to %s', async (message, expectedResult) => {
  expect(await verifyWithError(400, message)).toBe(expectedResult);
});

test.each([
  [400, 'API key not valid. Please pass a valid API key.'],
  [400, 'PASSWORD_LOGIN_DISABLED'],
  [503, 'UNAVAILABLE'],
])('status %d with "%s" is a fault, not a wrong password', async (status, message) => {
  await expect(verifyWithError(status, message)).rejects.toThrow(
    `HTTP status ${status}: ${message}`,
  );
});
