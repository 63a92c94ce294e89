import { setUpCampus } from '@/functions/src/setup/setUpCampus';
import { createEmail, createLogin } from '../../fixtures/accounts';
import { createEmptyProject } from '../../fixtures/campus';
import { getUser, hasLogin } from '../../fixtures/registration';
import { getAllDocuments } from '../../fixtures/storedData';

let project;
let adminEmail;
beforeEach(() => {
  project = createEmptyProject({ isClockFrozen: true });
  adminEmail = createEmail();
});

function runSetup(options = {}) {
  return setUpCampus(project.dependencies, {
    timezone: 'Africa/Johannesburg',
    adminEmail,
    adminName: 'Naledi Khumalo',
    ...options,
  });
}

test('creates the settings, meal windows and an active admin', async () => {
  const { adminId } = await runSetup();

  expect(await getAllDocuments(project)).toMatchObject({
    'settings/campus': { timezone: 'Africa/Johannesburg', voucherValueCents: 4500 },
    'mealWindows/breakfast': { start: '07:00' },
    'mealWindows/lunch': { start: '12:00' },
    'mealWindows/dinner': { start: '17:30' },
    [`users/${adminId}`]: { role: 'admin', status: 'active', emailVerified: true },
  });
});

test('gives the admin a password-reset link and no password', async () => {
  const { adminId, passwordResetLink } = await runSetup();

  expect((await project.dependencies.auth.getUser(adminId)).passwordHash).toBeUndefined();
  expect(passwordResetLink).toContain('mode=resetPassword');
});

test('a second run keeps later changes', async () => {
  const { adminId } = await runSetup();
  await project.db.settings.update({ voucherValueCents: 5000 });
  await project.db.users.doc(adminId).update({ status: 'suspended' });
  const documentsBefore = await getAllDocuments(project);

  await runSetup();

  expect(await getAllDocuments(project)).toEqual(documentsBefore);
});

test('a second run completes a run that stopped before the users document', async () => {
  const { adminId } = await runSetup();
  await project.db.users.doc(adminId).delete();

  await runSetup();

  expect(await getUser(project, { id: adminId })).toMatchObject({ role: 'admin' });
});

test('refuses another timezone and creates no login', async () => {
  await runSetup({ adminEmail: createEmail() });

  await expect(runSetup({ timezone: 'Africa/Nairobi' })).rejects.toThrow(
    'timezone is fixed at Africa/Johannesburg, received Africa/Nairobi',
  );

  expect(await hasLogin(project, { email: adminEmail })).toBe(false);
});

test.each(['Africa/Joburg', 'SAST', 'EST', '+02:00'])(
  'refuses the timezone %s',
  async (timezone) => {
    await expect(runSetup({ timezone })).rejects.toThrow('timezone must be an IANA name');
  },
);

test.each([true, false])(
  'refuses a self-registered login with emailVerified %s',
  async (emailVerified) => {
    await createLogin(project, { email: adminEmail, emailVerified });

    await expect(runSetup()).rejects.toThrow('belongs to an account that set-up did not create');

    expect(await getAllDocuments(project)).toEqual({});
  },
);
