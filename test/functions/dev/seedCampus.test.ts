import { seedCampus } from '@/dev/seed/seedCampus';
import { STUDENTS } from '@/dev/testLogins';
import { readQuery } from '@/functions/src/database/readDocuments';
import { createEmptyProject } from '@/test/fixtures/campus';
import { getLedgerEntries, getVoucher } from '@/test/fixtures/storedData';

// The test logins have fixed emails, so the campus is seeded once and its logins are deleted after.
let campus;

beforeAll(async () => {
  campus = createEmptyProject({ time: '07:15', isClockFrozen: true });
  await seedCampus(campus.dependencies);
}, 240_000);

afterAll(async () => {
  const users = await readQuery(campus.db.users);
  await campus.dependencies.auth.deleteUsers(users.map((user) => user.id));
});

async function readDistinctValues(query, field) {
  const documents = await readQuery(query);
  return [...new Set(documents.map((document) => document[field]))].sort();
}

test.each([
  ['active', ['admin', 'merchant', 'scanner', 'student']],
  ['pending', ['merchant', 'scanner']],
])('the %s accounts have the roles %j', async (status, expectedRoles) => {
  const users = campus.db.users.where('status', '==', status);

  expect(await readDistinctValues(users, 'role')).toEqual(expectedRoles);
});

test('the roster has an email that is free to register with', async () => {
  const rows = await readQuery(campus.db.roster.where('email', '==', 'ndlsip021@campus.example'));

  expect(rows).toMatchObject([{ userId: null }]);
});

test('admissions cover the past week and today', async () => {
  const dates = await readDistinctValues(campus.db.admissions, 'date');

  expect([dates.length, dates.at(0), dates.at(-1)]).toEqual([8, '2027-02-09', '2027-02-16']);
});

test('withdrawals are failed, paid and processing', async () => {
  expect(await readDistinctValues(campus.db.withdrawals, 'status')).toEqual([
    'failed',
    'paid',
    'processing',
  ]);
});

test("the student login's history has vouchers, payments and a refund", async () => {
  const entries = await getLedgerEntries(campus, STUDENTS.lerato);

  expect(new Set(entries.map((entry) => entry.kind))).toEqual(
    new Set(['voucher_credit', 'payment', 'refund']),
  );
});

test("the student login has not requested today's voucher", async () => {
  expect(await getVoucher(campus, STUDENTS.lerato)).toBeUndefined();
});
