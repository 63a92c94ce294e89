import type { StudentProfile, User } from '@skaftin/domain/accounts';
import { FirebaseError } from 'firebase/app';
import { runTransaction, type Firestore } from 'firebase/firestore';
import { ConnectionError, limitDuration } from './connectionError';
import { getDocument, subscribeToDocument, type Observer } from './subscriptions';

export function createUserService(firestore: Firestore) {
  return {
    subscribeToUser(userId: string, observer: Observer<User | null>) {
      return subscribeToDocument(getDocument<User>(firestore, 'users', userId), observer);
    },

    subscribeToStudentProfile(userId: string, observer: Observer<StudentProfile | null>) {
      const profile = getDocument<StudentProfile>(firestore, 'studentProfiles', userId);
      return subscribeToDocument(profile, observer);
    },

    /** Offline, a transaction fails, whereas `updateDoc` would queue the write and apply it later. */
    async updateDisplayName(userId: string, displayName: string): Promise<void> {
      const user = getDocument<User>(firestore, 'users', userId);
      const update = runTransaction(
        firestore,
        async (transaction) => transaction.update(user, { displayName }),
        { maxAttempts: 1 },
      );
      try {
        await limitDuration(update);
      } catch (error) {
        if (error instanceof FirebaseError && error.code === 'permission-denied') throw error;
        throw new ConnectionError('the displayName update returned no result', { cause: error });
      }
    },
  };
}
