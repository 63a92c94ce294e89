import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import type { StorageService } from '@/src/services/device/storage';
import type { FirebaseSettings } from './firebaseSettings';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClients(
  settings: FirebaseSettings,
  storage: StorageService,
): FirebaseClients {
  const app = initializeApp(settings.options);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(storage) }),
    firestore: getFirestore(app),
    functions: getFunctions(app, settings.functionsRegion),
  };
}
