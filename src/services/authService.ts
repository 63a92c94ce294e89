import { onAuthStateChanged, signInWithEmailAndPassword, signOut, type Auth } from 'firebase/auth';
import { limitDuration } from './connectionError';
import type { Unsubscribe } from './subscriptions';

export function createAuthService(auth: Auth) {
  return {
    subscribeToUserId(listener: (userId: string | null) => void): Unsubscribe {
      return onAuthStateChanged(auth, (user) => listener(user?.uid ?? null));
    },

    async signIn(email: string, password: string): Promise<void> {
      await limitDuration(signInWithEmailAndPassword(auth, email, password));
    },

    signOut: (): Promise<void> => signOut(auth),
  };
}
