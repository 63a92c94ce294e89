import type { AuthRefusalCode } from '@skaftin/domain/callables/accounts';
import { RefusalError } from '@skaftin/domain/refusals';
import { FirebaseError } from 'firebase/app';
import { ConnectionError } from './connectionError';

const CONNECTION_ERROR_CODES = ['auth/network-request-failed', 'auth/timeout'];

const REFUSAL_CODES: Partial<Record<string, AuthRefusalCode>> = {
  // Production answers with the first code, and the emulator with the next two.
  'auth/invalid-credential': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/email-already-in-use': 'email_in_use',
  'auth/invalid-email': 'invalid_email',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/user-disabled': 'login_disabled',
  'auth/user-token-expired': 'session_expired',
  'auth/invalid-user-token': 'session_expired',
  'auth/user-mismatch': 'session_expired',
  'auth/too-many-requests': 'too_many_requests',
  'auth/quota-exceeded': 'too_many_requests',
};

const FIELD_BY_REFUSAL_CODE: Partial<Record<AuthRefusalCode, string>> = {
  email_in_use: 'email',
  invalid_email: 'email',
  weak_password: 'password',
};

/** Converts a known Firebase Auth error to a `RefusalError` or `ConnectionError`. */
export function convertAuthError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error;
  const message = `Firebase Auth failed with ${error.code}`;
  if (CONNECTION_ERROR_CODES.includes(error.code)) {
    return new ConnectionError(message, { cause: error });
  }
  const refusalCode = REFUSAL_CODES[error.code];
  if (!refusalCode) return error;
  return new RefusalError(refusalCode, message, { field: FIELD_BY_REFUSAL_CODE[refusalCode] });
}

export function isAuthRefusal(error: unknown, code: AuthRefusalCode): boolean {
  return error instanceof RefusalError && error.code === code;
}
