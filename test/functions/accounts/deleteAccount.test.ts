import { MINUTE_MS } from '@skaftin/domain/campusTime';
import { accountJobs } from '@/functions/src/accounts/accountJobs';
import {
  createAdmin,
  createLogin,
  createMerchant,
  createScanner,
  createStudent,
} from '../../fixtures/accounts';
import { createCampus } from '../../fixtures/campus';
import { getUser, hasLogin, STUDENT_DETAILS } from '../../fixtures/registration';
import { getAllDocuments, getBalanceCents, getLedgerEntries } from '../../fixtures/storedData';

let campus;
beforeEach(async () => {
  campus = await createCampus({ isClockFrozen: true });
});

function deleteAccount(account, forfeitCents = 0) {
  return campus.call(account, 'deleteAccount', { forfeitCents });
}

function expireSignIn(account) {
  return {
    ...account,
    identity: { ...account.identity, authenticatedAt: Date.now() - 6 * MINUTE_MS },
  };
}

async function interruptDeletion(account, forfeitCents) {
  jest
    .spyOn(campus.dependencies.auth, 'deleteUser')
    .mockRejectedValueOnce(new Error('unavailable'));
  await expect(deleteAccount(account, forfeitCents)).rejects.toThrow('unavailable');
}

test.each([
  ['an unregistered login', () => createLogin(campus, { emailVerified: false })],
  ['an unverified student', () => createStudent(campus, { emailVerified: false, isLinked: false })],
  ['a pending merchant', () => createMerchant(campus, { status: 'pending' })],
  ['a rejected scanner', () => createScanner(campus, { status: 'rejected' })],
])('deletes %s without a recent password', async (_title, createAccount) => {
  const account = expireSignIn(await createAccount());

  await deleteAccount(account);

  expect(await getUser(campus, account)).toBeUndefined();
  expect(await hasLogin(campus, account)).toBe(false);
});

test.each([
  ['recent_sign_in_required', 0, async () => expireSignIn(await createStudent(campus))],
  ['account_inactive', 0, () => createStudent(campus, { status: 'suspended' })],
  ['last_admin', 0, () => createAdmin(campus)],
  ['balance_changed', 1000, () => createStudent(campus, { balanceCents: 4500 })],
  ['balance_withdrawable', 5000, () => createMerchant(campus, { balanceCents: 5000 })],
])('refuses with %s and changes nothing', async (code, forfeitCents, createAccount) => {
  const account = await createAccount();
  const documentsBefore = await getAllDocuments(campus);

  await expect(deleteAccount(account, forfeitCents)).rejects.toMatchObject({ code });

  expect(await getAllDocuments(campus)).toEqual(documentsBefore);
  expect(await hasLogin(campus, account)).toBe(true);
});

test('when the only two admins leave at once, one remains', async () => {
  const admins = await Promise.all([createAdmin(campus), createAdmin(campus)]);

  const results = await Promise.allSettled(admins.map((admin) => deleteAccount(admin)));

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'last_admin' } },
  ]);
});

test.each([
  ['student', createStudent],
  ['merchant', createMerchant],
])('a %s forfeits R49.99 through a ledger entry', async (_role, createAccount) => {
  const account = await createAccount(campus, { balanceCents: 4999 });
  campus.advanceClock(1);

  await deleteAccount(account, 4999);

  expect(await getBalanceCents(campus, account)).toBe(0);
  expect(await getLedgerEntries(campus, account)).toMatchObject([
    { kind: 'forfeit', amountCents: -4999 },
    { amountCents: 4999 },
  ]);
});

test('a repeated call returns the same result and changes nothing', async () => {
  const student = await createStudent(campus, { balanceCents: 4500 });
  await deleteAccount(student, 4500);
  const documentsBefore = await getAllDocuments(campus);

  expect(await deleteAccount(expireSignIn(student), 4500)).toEqual({ forfeitedCents: 4500 });

  expect(await getAllDocuments(campus)).toEqual(documentsBefore);
});

test('a retry completes an interrupted deletion', async () => {
  const student = await createStudent(campus, { balanceCents: 4500 });
  await interruptDeletion(student, 4500);

  expect(await deleteAccount(student, 4500)).toEqual({ forfeitedCents: 4500 });

  expect(await hasLogin(campus, student)).toBe(false);
});

test('the scheduled job completes an interrupted deletion', async () => {
  const student = await createStudent(campus);
  await interruptDeletion(student, 0);

  await accountJobs.resumeDeletions.run(campus.dependencies);

  expect(await hasLogin(campus, student)).toBe(false);
});

test("a deleted account's ID token cannot register again", async () => {
  const student = await createStudent(campus);
  await deleteAccount(student);

  await expect(campus.call(student, 'registerAccount', STUDENT_DETAILS)).rejects.toMatchObject({
    code: 'account_deleted',
  });
});
