import { FirebaseError } from 'firebase/app';
import { getErrorMessage } from '@/src/messages/errorMessages';
import { convertAuthError } from '@/src/services/authErrors';

const MISMATCH_MESSAGE = "Those details don't match an account. Check them and try again.";

test.each([
  ['auth/invalid-credential', MISMATCH_MESSAGE],
  ['auth/user-not-found', MISMATCH_MESSAGE],
  ['auth/wrong-password', MISMATCH_MESSAGE],
  ['auth/too-many-requests', 'Too many tries. Wait a few minutes, then try again.'],
  ['auth/user-disabled', "This account can't sign in. Contact the residence office."],
  ['auth/password-does-not-meet-requirements', 'Choose a longer password that is harder to guess.'],
  ['auth/network-request-failed', 'No connection, try again'],
  ['auth/operation-not-allowed', 'Something went wrong. Try again.'],
])('%s reads "%s"', (code, expectedMessage) => {
  expect(getErrorMessage(convertAuthError(new FirebaseError(code, code)))).toBe(expectedMessage);
});
