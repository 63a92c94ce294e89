import { accountJobs } from '@/functions/src/accounts/accountJobs';
import { PAGE_SIZE } from '@/functions/src/database/pagedQueries';
import { createMerchant } from '../../fixtures/accounts';
import {
  chargeStudent,
  createPaymentParties,
  getPayment,
  payMerchant,
} from '../../fixtures/payments';
import {
  getStudentProfile,
  getUser,
  registerLogin,
  STUDENT_DETAILS,
} from '../../fixtures/registration';
import { FakePayoutProvider } from '../../fakes/fakePayoutProvider';

let parties;
let campus;
let student;
let payoutProvider;
beforeEach(async () => {
  payoutProvider = new FakePayoutProvider();
  parties = await createPaymentParties({ isClockFrozen: true, payoutProvider });
  ({ campus, student } = parties);
});

async function deleteAndRegisterAgain() {
  await campus.call(student, 'deleteAccount', { forfeitCents: 4500 });
  return registerLogin(campus, STUDENT_DETAILS, student.email);
}

async function createWithdrawingMerchant() {
  const merchant = await createMerchant(campus, { balanceCents: 5000 });
  await campus.call(merchant, 'saveBankAccount', {
    holder: 'T Nkosi',
    bank: 'Capitec',
    branchCode: '470010',
    accountNumber: '1234567890',
  });
  const { withdrawalId } = await campus.call(merchant, 'requestWithdrawal', { amountCents: 5000 });
  return { merchant, withdrawalId };
}

test("removes a student's users document and profile", async () => {
  await campus.call(student, 'deleteAccount', { forfeitCents: 4500 });

  expect(await getUser(campus, student)).toBeUndefined();
  expect(await getStudentProfile(campus, student)).toBeUndefined();
});

test("removes the student's name from more than one page of payments", async () => {
  const payment = await payMerchant(parties, 4500);
  const batch = campus.db.firestore.batch();
  for (let index = 0; index < PAGE_SIZE; index++) batch.create(campus.db.payments.doc(), payment);
  await batch.commit();

  await campus.call(student, 'deleteAccount', { forfeitCents: 0 });

  const anonymousPayments = await campus.db.payments.where('studentName', '==', null).get();
  expect(anonymousPayments.size).toBe(401);
});

test.each([
  ['student', 4500],
  ['merchant', 0],
])("cancels a %s's pending charge", async (role, forfeitCents) => {
  const charge = await chargeStudent(parties, 2000);

  await campus.call(parties[role], 'deleteAccount', { forfeitCents });

  expect(await getPayment(campus, charge)).toMatchObject({ status: 'cancelled' });
});

test("a deleted student's card reads as not registered", async () => {
  await campus.call(student, 'deleteAccount', { forfeitCents: 4500 });

  await expect(chargeStudent(parties, 2000)).rejects.toMatchObject({
    code: 'student_not_registered',
  });
});

test('registering again on the same date gives no second voucher', async () => {
  const newAccount = await deleteAndRegisterAgain();
  await campus.call(newAccount, 'confirmRegistration');
  await accountJobs.linkFreedRosterRows.run(campus.dependencies);

  await expect(campus.call(newAccount, 'requestVoucher')).rejects.toMatchObject({
    code: 'not_eligible',
  });
});

test('the scheduled job links a same-date registration after midnight', async () => {
  const newAccount = await deleteAndRegisterAgain();
  await campus.call(newAccount, 'confirmRegistration');
  campus.setTime('00:00', '2027-02-17');

  await accountJobs.linkFreedRosterRows.run(campus.dependencies);

  expect(await getStudentProfile(campus, newAccount)).toMatchObject({ diningPlanId: 'full-board' });
});

test('the scheduled job does not link an unverified registration', async () => {
  const newAccount = await deleteAndRegisterAgain();
  campus.setTime('00:00', '2027-02-17');

  await accountJobs.linkFreedRosterRows.run(campus.dependencies);

  expect(await getStudentProfile(campus, newAccount)).toBeUndefined();
});

test('refuses a merchant whose withdrawal is in progress', async () => {
  const { merchant } = await createWithdrawingMerchant();

  await expect(campus.call(merchant, 'deleteAccount', { forfeitCents: 0 })).rejects.toMatchObject({
    code: 'withdrawal_in_progress',
  });
});

test("removes a merchant's bank details from the account, provider and old withdrawals", async () => {
  const { merchant, withdrawalId } = await createWithdrawingMerchant();
  await payoutProvider.markPaid(campus.dependencies, withdrawalId);

  await campus.call(merchant, 'deleteAccount', { forfeitCents: 0 });

  expect((await campus.db.bankAccounts.get()).size).toBe(0);
  expect(payoutProvider.beneficiaries).toEqual([]);
  expect((await campus.db.withdrawals.doc(withdrawalId).get()).data()).toMatchObject({
    amountCents: 5000,
    bankAccount: { holder: '', accountLast4: '' },
  });
});
