import { initializeApp } from 'firebase/app';
import {
  browserSessionPersistence,
  connectAuthEmulator,
  getReactNativePersistence,
  initializeAuth,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { Platform } from 'react-native';

import type { FirebaseClients } from '@/src/config/firebase';
import type { StorageService } from '@/src/services/device/storage';

import type { EmulatorAddress } from './emulatorAddress';

export function createEmulatorClients(
  address: EmulatorAddress,
  storage: StorageService,
): FirebaseClients {
  const app = initializeApp({ projectId: address.projectId, apiKey: 'emulator' });

  // Session persistence makes each browser tab a separate phone.
  const persistence =
    Platform.OS === 'web' ? browserSessionPersistence : getReactNativePersistence(storage);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, address.authUrl, { disableWarnings: true });

  const firestore = getFirestore(app);
  const { hostname, port } = new URL(address.firestoreUrl);
  connectFirestoreEmulator(firestore, hostname, Number(port));

  return { auth, firestore, functions: getFunctions(app, address.functionsUrl) };
}
