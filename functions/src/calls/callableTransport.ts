import { SECOND_MS } from '@skaftin/domain/campusTime';
import type { RefusalCode, RefusalError, SerialisedRefusal } from '@skaftin/domain/refusals';
import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type { Identity } from './handler';

const STATUS_BY_REFUSAL_CODE: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  email_unverified: 'permission-denied',
  not_registered: 'permission-denied',
  account_inactive: 'permission-denied',
  wrong_role: 'permission-denied',
  invalid_request: 'invalid-argument',
  not_found: 'not-found',
};

export function getIdentity({ auth }: CallableRequest): Identity | null {
  if (!auth) return null;
  return {
    userId: auth.uid,
    email: auth.token.email?.toLowerCase() ?? null,
    isEmailVerified: auth.token.email_verified === true,
    authenticatedAt: auth.token.auth_time * SECOND_MS,
  };
}

export function createHttpsError({ code, message, details }: RefusalError): HttpsError {
  const refusal: SerialisedRefusal = { ...details, code };
  return new HttpsError(STATUS_BY_REFUSAL_CODE[code] ?? 'failed-precondition', message, refusal);
}
