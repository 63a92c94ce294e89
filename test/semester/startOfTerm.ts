import { setUpCampus } from '@/functions/src/setup/setUpCampus';
import { createEmail, createLogin } from '@/test/fixtures/accounts';
import { createEmptyProject, TIMEZONE } from '@/test/fixtures/campus';

const ROSTER_ROW_COUNT = 7000;

/** Takes an empty project through set-up, the roster import and registration, on 25 January. */
export async function startTerm() {
  const campus = createEmptyProject({ isClockFrozen: true, date: '2027-01-25', time: '09:00' });
  const admin = await setUpAdmin(campus);
  const residenceIds = await configureCampus(campus, admin);
  const rosterRows = createRosterRows();
  const importedCount = await importRoster(campus, admin, rosterRows);

  async function registerStudent({ email, ...details }) {
    return registerAccount(campus, email, { ...details, role: 'student' });
  }

  async function registerStaff(details) {
    const account = await registerAccount(campus, createEmail(), details);
    await campus.call(admin, 'activateAccount', { userId: account.id });
    return account;
  }

  return {
    campus,
    admin,
    importedCount,
    ...residenceIds,
    lerato: await registerStudent({ ...rosterRows[0], fullName: 'Lerato Mokoena' }),
    aisha: await registerStudent({ ...rosterRows[3500], fullName: 'Aisha Patel' }),
    johan: await registerStudent({ ...rosterRows[6999], fullName: 'Johan van Wyk' }),
    scanner: await registerStaff({ role: 'scanner', fullName: 'Sibongile Dlamini' }),
    kotaCorner: await registerStaff({
      role: 'merchant',
      fullName: 'Thabo Nkosi',
      shopName: 'Kota Corner',
    }),
    libraryCafe: await registerStaff({
      role: 'merchant',
      fullName: 'Mei Chen',
      shopName: 'Library Café',
    }),
  };
}

async function setUpAdmin(campus) {
  const email = createEmail();
  const setup = { timezone: TIMEZONE, adminEmail: email, adminName: 'Naledi Khumalo' };
  const { adminId } = await setUpCampus(campus.dependencies, setup);
  return {
    identity: { userId: adminId, email, isEmailVerified: true, authenticatedAt: Date.now() },
  };
}

async function configureCampus(campus, admin) {
  await campus.call(admin, 'updateSettings', { isMonthEndExpiryEnabled: true });
  await campus.call(admin, 'saveDiningPlan', {
    id: null,
    name: 'Full board',
    meals: ['breakfast', 'lunch', 'dinner'],
    lunchVoucherEligible: true,
    isWeekdayOnly: false,
  });
  const protea = await campus.call(admin, 'saveResidence', { id: null, name: 'Protea House' });
  const aloe = await campus.call(admin, 'saveResidence', { id: null, name: 'Aloe Court' });
  return { proteaHouseId: protea.residence.id, aloeCourtId: aloe.residence.id };
}

function createRosterRows() {
  const emailSuffix = createEmail();
  return Array.from({ length: ROSTER_ROW_COUNT }, (_, index) => ({
    studentNumber: `STU${10_000 + index}`,
    email: `${index}.${emailSuffix}`,
  }));
}

/** Returns the number of students that the import added. */
async function importRoster(campus, admin, rosterRows) {
  const lines = rosterRows.map(({ studentNumber, email }, index) => {
    const residence = index % 2 === 0 ? 'Protea House' : 'Aloe Court';
    return `${studentNumber},Student ${index},${email},${residence},Full board,${6_000_000 + index}`;
  });
  const csv = ['Student number,Full name,Email,Residence,Dining plan,Card code', ...lines].join(
    '\n',
  );
  const fileBase64 = Buffer.from(csv).toString('base64');
  const { preview } = await campus.call(admin, 'previewRosterImport', { fileBase64 });

  let addedCount = 0;
  for (const chunkId of preview.chunkIds) {
    addedCount += (await campus.call(admin, 'applyRosterImport', { chunkId })).addedCount;
  }
  return addedCount;
}

async function registerAccount(campus, email, details) {
  const login = await createLogin(campus, { email, emailVerified: false });
  await campus.call(login, 'registerAccount', { studentNumber: null, shopName: null, ...details });
  await campus.dependencies.auth.updateUser(login.id, { emailVerified: true });
  const account = { ...login, identity: { ...login.identity, isEmailVerified: true } };
  await campus.call(account, 'confirmRegistration');
  return account;
}
