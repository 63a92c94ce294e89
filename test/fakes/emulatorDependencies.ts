import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createPasswordVerifier } from '@/functions/src/accounts/passwordVerifier';
import { createDatabase } from '@/functions/src/database/database';
import type { Clock, Dependencies } from '@/functions/src/dependencies';
import { ManualPayoutProvider } from '@/functions/src/withdrawals/manualPayoutProvider';
import { EMULATOR_PROJECT_ID } from './emulatorProject';
import { createFileClock, getClockFilePath } from './fileClock';

const EMULATOR_ENCRYPTION_KEY = Buffer.alloc(32, 'emulator').toString('base64');

interface EmulatorOptions {
  projectId: string;
  clock: Clock;
}

export function createEmulatorDependencies({ projectId, clock }: EmulatorOptions): Dependencies {
  const { FIREBASE_AUTH_EMULATOR_HOST, FIRESTORE_EMULATOR_HOST } = process.env;
  if (!FIREBASE_AUTH_EMULATOR_HOST || !FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIREBASE_AUTH_EMULATOR_HOST and FIRESTORE_EMULATOR_HOST must be set');
  }
  const authApiUrl = `http://${FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com`;
  const db = createDatabase(getFirestore(getAdminApp(projectId)));
  return {
    db,
    auth: getAuth(getAdminApp(EMULATOR_PROJECT_ID)),
    clock,
    verifyPassword: createPasswordVerifier(authApiUrl, 'emulator'),
    payoutProvider: new ManualPayoutProvider(db, EMULATOR_ENCRYPTION_KEY),
  };
}

/** Uses the clock that every process shares for `projectId`. */
export function createProjectDependencies(projectId: string) {
  const clock = createFileClock(getClockFilePath(projectId));
  return { ...createEmulatorDependencies({ projectId, clock }), clock };
}

function getAdminApp(projectId: string): App {
  return getApps().find((app) => app.name === projectId) ?? initializeApp({ projectId }, projectId);
}
