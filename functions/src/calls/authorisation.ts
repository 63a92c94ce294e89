import type { Role, User } from '@skaftin/domain/accounts';
import { MINUTE_MS } from '@skaftin/domain/campusTime';
import { RefusalError } from '@skaftin/domain/refusals';
import type { Identity } from './handler';

const RECENT_SIGN_IN_MAX_AGE_MS = 5 * MINUTE_MS;

export function requireIdentity(identity: Identity | null): Identity {
  if (!identity) throw new RefusalError('unauthenticated', 'the request has no ID token');
  return identity;
}

export function requireVerifiedIdentity(identity: Identity | null): Identity {
  const signedInIdentity = requireIdentity(identity);
  if (!signedInIdentity.isEmailVerified) {
    throw new RefusalError('email_unverified', 'the email_verified claim is false');
  }
  return signedInIdentity;
}

/** Compares with the system time, not the injected clock, because Firebase Auth sets `auth_time`. */
export function requireRecentSignIn(identity: Identity): void {
  if (Date.now() - identity.authenticatedAt > RECENT_SIGN_IN_MAX_AGE_MS) {
    throw new RefusalError(
      'recent_sign_in_required',
      `auth_time must be within the last ${RECENT_SIGN_IN_MAX_AGE_MS} ms`,
    );
  }
}

export function authoriseCaller(caller: User | null, roles: readonly Role[]): User {
  if (!caller) throw new RefusalError('not_registered', 'the caller has no users document');
  if (caller.status !== 'active') {
    throw new RefusalError('account_inactive', `status must be active, received ${caller.status}`);
  }
  if (!roles.includes(caller.role)) {
    throw new RefusalError(
      'wrong_role',
      `role must be ${roles.join(' or ')}, received ${caller.role}`,
    );
  }
  return caller;
}
