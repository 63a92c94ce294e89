import { randomUUID } from 'node:crypto';
import { DEFAULT_MEAL_WINDOWS, DEFAULT_SETTINGS } from '@skaftin/domain/campus';
import { campusSetupSchema, type CampusSetup } from '@skaftin/domain/campusSetup';
import { ignoreUserNotFound } from '../accounts/ignoreUserNotFound';
import { createUserDocument } from '../accounts/userDocument';
import type { Database } from '../database/database';
import type { Dependencies } from '../dependencies';

/** A client cannot choose its user id, so this prefix proves that set-up created the login. */
const ADMIN_ID_PREFIX = 'admin-';

type SetupDependencies = Pick<Dependencies, 'db' | 'auth' | 'clock'>;

/**
 * Creates whichever of the settings, meal windows and admin account are missing. The admin has
 * no password until someone opens `passwordResetLink`.
 */
export async function setUpCampus(
  dependencies: SetupDependencies,
  options: CampusSetup,
): Promise<{ adminId: string; passwordResetLink: string }> {
  const { db, auth } = dependencies;
  const setup = campusSetupSchema.validateSync(options);
  const { timezone, adminEmail: email } = setup;

  const existingLogin = await auth.getUserByEmail(email).catch(ignoreUserNotFound);
  if (existingLogin && !existingLogin.uid.startsWith(ADMIN_ID_PREFIX)) {
    throw new Error(
      `adminEmail ${email} belongs to an account that set-up did not create; use another address`,
    );
  }
  await createSettings(db, timezone);

  const adminId = existingLogin?.uid ?? `${ADMIN_ID_PREFIX}${randomUUID()}`;
  if (!existingLogin) await auth.createUser({ uid: adminId, email, emailVerified: true });
  await createAdminDocument(dependencies, adminId, setup);
  return { adminId, passwordResetLink: await auth.generatePasswordResetLink(email) };
}

function createSettings(db: Database, timezone: string): Promise<void> {
  return db.firestore.runTransaction(async (transaction) => {
    const settings = (await transaction.get(db.settings)).data();
    if (settings?.timezone === timezone) return;
    if (settings) {
      throw new Error(`timezone is fixed at ${settings.timezone}, received ${timezone}`);
    }

    transaction.create(db.settings, { ...DEFAULT_SETTINGS, timezone });
    for (const window of DEFAULT_MEAL_WINDOWS) {
      transaction.create(db.mealWindows.doc(window.meal), window);
    }
  });
}

async function createAdminDocument(
  { db, clock }: SetupDependencies,
  adminId: string,
  { adminEmail, adminName }: CampusSetup,
): Promise<void> {
  const reference = db.users.doc(adminId);
  if ((await reference.get()).exists) return;
  await reference.create(
    createUserDocument({
      id: adminId,
      email: adminEmail,
      studentNumber: null,
      role: 'admin',
      emailVerified: true,
      status: 'active',
      registeredName: adminName,
      shopName: null,
      createdAt: clock.getNow(),
    }),
  );
}
