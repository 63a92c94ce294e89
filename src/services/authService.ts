import { RefusalError } from '@skaftin/domain/refusals';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  getIdTokenResult,
  onAuthStateChanged,
  reauthenticateWithCredential,
  reload,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';
import { convertAuthError, isAuthRefusal } from './authErrors';
import { limitDuration } from './connectionError';
import type { Unsubscribe } from './subscriptions';

export function createAuthService(auth: Auth) {
  /** Screens render from saved data, so a request can precede Firebase Auth's start-up. */
  function sendUserRequest<Result>(request: (user: User) => Promise<Result>): Promise<Result> {
    return sendRequest(async () => {
      await auth.authStateReady();
      if (!auth.currentUser) throw new RefusalError('session_expired', 'currentUser is null');
      return request(auth.currentUser);
    });
  }

  return {
    subscribeToUserId(listener: (userId: string | null) => void): Unsubscribe {
      return onAuthStateChanged(auth, (user) => listener(user?.uid ?? null));
    },

    subscribeToEmail(listener: (email: string | null) => void): Unsubscribe {
      return onAuthStateChanged(auth, (user) => listener(user?.email ?? null));
    },

    /** Also signs the new user in. */
    async createLogin(email: string, password: string): Promise<void> {
      await sendRequest(() => createUserWithEmailAndPassword(auth, email, password));
    },

    async signIn(email: string, password: string): Promise<void> {
      await sendRequest(() => signInWithEmailAndPassword(auth, email, password));
    },

    signOut: (): Promise<void> => signOut(auth),

    sendVerificationEmail: (): Promise<void> => sendUserRequest(sendEmailVerification),

    /** Resolves to whether the email is verified. If it is, the ID token says so too. */
    checkEmailVerified(): Promise<boolean> {
      return sendUserRequest(async (user) => {
        await reload(user);
        // `reload` leaves the token's `email_verified` claim stale.
        return user.emailVerified && hasVerifiedClaim(user, { forceRefresh: true });
      });
    },

    /** Resolves to whether an ID token without `email_verified` was replaced by one with it. */
    refreshUnverifiedToken(): Promise<boolean> {
      return sendUserRequest(async (user) => {
        if (await hasVerifiedClaim(user, { forceRefresh: false })) return false;
        return hasVerifiedClaim(user, { forceRefresh: true });
      });
    },

    /** Succeeds for an unknown `email` too, so that the result does not reveal who is registered. */
    async sendPasswordReset(email: string): Promise<void> {
      try {
        await sendRequest(() => sendPasswordResetEmail(auth, email));
      } catch (error) {
        if (!isAuthRefusal(error, 'invalid_credentials')) throw error;
      }
    },

    /** Leaves an ID token with a current `auth_time`, or rejects with `wrong_password`. */
    async reauthenticate(password: string): Promise<void> {
      try {
        await sendUserRequest((user) => {
          const credential = EmailAuthProvider.credential(user.email ?? '', password);
          return reauthenticateWithCredential(user, credential);
        });
      } catch (error) {
        if (!isAuthRefusal(error, 'invalid_credentials')) throw error;
        throw new RefusalError('wrong_password', 'password was rejected', { field: 'password' });
      }
    },
  };
}

async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await limitDuration(request());
  } catch (error) {
    throw convertAuthError(error);
  }
}

async function hasVerifiedClaim(user: User, options: { forceRefresh: boolean }): Promise<boolean> {
  const { claims } = await getIdTokenResult(user, options.forceRefresh);
  return claims.email_verified === true;
}
