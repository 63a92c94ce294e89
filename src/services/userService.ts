import type { StudentProfile, User } from '@skaftin/domain/accounts';
import { FirebaseError } from 'firebase/app';
import { getDocFromServer, runTransaction, type Firestore } from 'firebase/firestore';
import { ConnectionError, limitDuration } from './connectionError';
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

    async fetchUser(userId: string): Promise<User | null> {
      const snapshot = await awaitResponse(getDocFromServer(getUserReference(userId)));
      return snapshot.data() ?? null;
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

async function awaitResponse<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await limitDuration(request);
  } catch (error) {
    if (error instanceof FirebaseError && error.code === 'permission-denied') throw error;
    throw new ConnectionError('Firestore returned no result', { cause: error });
  }
}
