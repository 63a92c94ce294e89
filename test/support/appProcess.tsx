import { renderAsync } from '@testing-library/react-native';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getReactNativePersistence,
  initializeAuth,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/app';
import type { StorageService } from '@/src/services/device/storage';
import { createServices } from '@/src/services/services';

import { getCallableBasePath } from '../fakes/emulatorProject';
import type { FakeDevice } from '../fakes/fakeDevice';
import type { EmulatorNetwork } from './emulatorNetwork';

// Firestore logs each lost connection. Its errors still reach the app's callbacks.
setLogLevel('silent');

export interface Credentials {
  email: string;
  password: string;
}

interface AppProcessOptions {
  /** Part of the key under which Firebase Auth stores the signed-in user. */
  appName: string;
  projectId: string;
  device: FakeDevice;
  network: EmulatorNetwork;
  account?: Credentials;
}

/** One run of the app, from launch to exit: what index.tsx does, connected to the emulators. */
export async function startAppProcess(options: AppProcessOptions) {
  const { appName, projectId, device, network, account } = options;
  let isRunning = true;
  const storage = guardStorageWrites(device.services.storage, () => isRunning);

  const app = initializeApp({ projectId, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence: getReactNativePersistence(storage) });
  connectAuthEmulator(auth, network.auth.url, { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, network.firestore.hostname, network.firestore.port);
  const functions = getFunctions(app, network.functions.url + getCallableBasePath(projectId));

  if (account) {
    await signInWithEmailAndPassword(auth, account.email, account.password);
  }

  const services = createServices({ auth, firestore, functions }, { ...device.services, storage });
  const screen = await renderAsync(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );

  async function stop(): Promise<void> {
    isRunning = false;
    await screen.unmountAsync();
    await deleteApp(app);
  }

  return { screen, services, stop };
}

// A stopped app's promises still settle in Jest, but a killed process writes nothing.
function guardStorageWrites(storage: StorageService, isRunning: () => boolean): StorageService {
  return {
    ...storage,
    async setItem(key, value) {
      if (isRunning()) await storage.setItem(key, value);
    },
    async removeItem(key) {
      if (isRunning()) await storage.removeItem(key);
    },
    async multiRemove(keys) {
      if (isRunning()) await storage.multiRemove(keys);
    },
  };
}
