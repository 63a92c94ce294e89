import type { StudentProfile, User } from '@skaftin/domain/accounts';
import { runTransaction, type Firestore } from 'firebase/firestore';
import { awaitResponse, fetchDocument } from './firestoreRequests';
import { getDocument, subscribeToDocument, type Observer } from './subscriptions';

export function createUserService(firestore: Firestore) {
  const getUserReference = (userId: string) => getDocument<User>(firestore, 'users', userId);

  return {
    subscribeToUser(userId: string, observer: Observer<User | null>) {
      return subscribeToDocument(getUserReference(userId), observer);
    },

    subscribeToStudentProfile(userId: string, observer: Observer<StudentProfile | null>) {
      const profile = getDocument<StudentProfile>(firestore, 'studentProfiles', userId);
      return subscribeToDocument(profile, observer);
    },

    fetchUser(userId: string): Promise<User | null> {
      return fetchDocument(getUserReference(userId));
    },

    /** Offline, a transaction fails, whereas `updateDoc` would queue the write and apply it later. */
    async updateDisplayName(userId: string, displayName: string): Promise<void> {
      await awaitResponse(
        runTransaction(
          firestore,
          async (transaction) => transaction.update(getUserReference(userId), { displayName }),
          { maxAttempts: 1 },
        ),
      );
    },
  };
}
