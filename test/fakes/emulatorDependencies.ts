import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createPasswordVerifier } from '@/functions/src/accounts/passwordVerifier';
import { createDatabase } from '@/functions/src/database/database';
import type { Clock, Dependencies } from '@/functions/src/dependencies';
import { ManualPayoutProvider } from '@/functions/src/withdrawals/manualPayoutProvider';

/** The Auth emulator serves clients from this one project, whatever their Firestore project. */
export const AUTH_PROJECT_ID = 'demo-skaftin';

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
    auth: getAuth(getAdminApp(AUTH_PROJECT_ID)),
    clock,
    verifyPassword: createPasswordVerifier(authApiUrl, 'emulator'),
    payoutProvider: new ManualPayoutProvider(db, EMULATOR_ENCRYPTION_KEY),
  };
}

function getAdminApp(projectId: string): App {
  return getApps().find((app) => app.name === projectId) ?? initializeApp({ projectId }, projectId);
}
