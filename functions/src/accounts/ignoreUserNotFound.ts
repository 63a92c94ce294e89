import { FirebaseAuthError } from 'firebase-admin/auth';

/** A `catch` handler that turns `auth/user-not-found` into `null` and rethrows any other error. */
export function ignoreUserNotFound(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
  throw error;
}
