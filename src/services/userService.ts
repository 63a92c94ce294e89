import type { StudentProfile, User } from '@skaftin/domain/accounts';
import type { Firestore } from 'firebase/firestore';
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
  };
}
