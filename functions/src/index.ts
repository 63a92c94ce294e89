import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { createPasswordVerifier } from './accounts/passwordVerifier';
import { createFunctions } from './createFunctions';
import { createDatabase } from './database/database';
import type { Dependencies } from './dependencies';
import { ManualPayoutProvider } from './withdrawals/manualPayoutProvider';

const AUTH_API_URL = 'https://identitytoolkit.googleapis.com';

const callableRegion = defineString('CALLABLE_REGION', {
  default: 'africa-south1',
  description: 'Region of the callable functions. Use the region of the Firestore database.',
});
const schedulerRegion = defineString('SCHEDULER_REGION', {
  default: 'europe-west1',
  description: 'Region of the scheduled functions. It must offer Cloud Scheduler.',
});
const schedulerTimezone = defineString('SCHEDULER_TIMEZONE', {
  default: 'Africa/Johannesburg',
  description: "IANA timezone of the nightly schedules. Use the university's timezone.",
});
const minInstances = defineInt('MIN_INSTANCES', {
  default: 0,
  description: 'Idle instances to keep for each admission and payment function.',
});
const webApiKey = defineString('WEB_API_KEY', {
  description: "The project's web API key, used to verify passwords at student-number sign-in.",
});
const payoutEncryptionKey = defineSecret('PAYOUT_ENCRYPTION_KEY');

let dependencies: Dependencies;

onInit(() => {
  const app = initializeApp();
  const db = createDatabase(getFirestore(app));
  dependencies = {
    db,
    auth: getAuth(app),
    clock: { getNow: Date.now },
    verifyPassword: createPasswordVerifier(AUTH_API_URL, webApiKey.value()),
    payoutProvider: new ManualPayoutProvider(db, payoutEncryptionKey.value()),
  };
});

// Firebase deploys each top-level export under its key, and ES module syntax cannot spread exports.
module.exports = createFunctions(() => dependencies, {
  callable: { region: callableRegion, secrets: [payoutEncryptionKey] },
  latencyCritical: { minInstances },
  scheduled: {
    region: schedulerRegion,
    timeZone: schedulerTimezone,
    secrets: [payoutEncryptionKey],
  },
});
