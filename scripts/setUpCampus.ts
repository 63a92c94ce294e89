import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createDatabase } from '@/functions/src/database/database';
import { setUpCampus } from '@/functions/src/setup/setUpCampus';
import { runScript } from './support/runScript';

const USAGE = `Usage: npm run setup -- --project ID --timezone AREA/CITY --admin-email EMAIL --admin-name NAME

Creates the campus settings and an admin, with your Application Default Credentials.
Run it again with another --admin-email to add an admin. The timezone cannot change later.`;

runScript(async () => {
  const { values } = parseArgs({
    options: {
      project: { type: 'string' },
      timezone: { type: 'string' },
      'admin-email': { type: 'string' },
      'admin-name': { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  const { project, timezone, 'admin-email': adminEmail, 'admin-name': adminName } = values;
  if (!project || !timezone || !adminEmail || !adminName) throw new Error(USAGE);

  const app = initializeApp({ projectId: project });
  const { passwordResetLink } = await setUpCampus(
    { db: createDatabase(getFirestore(app)), auth: getAuth(app), clock: { getNow: Date.now } },
    { timezone, adminEmail, adminName },
  );
  console.log(`Project ${project} is set up in timezone ${timezone}.`);
  console.log(`This link sets the password of ${adminEmail}. Share it with that admin only:`);
  console.log(passwordResetLink);
});
