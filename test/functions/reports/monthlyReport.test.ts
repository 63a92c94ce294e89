import { getFundsIdentity } from '@skaftin/domain/reports';
import { createAdmin, createMerchant } from '@/test/fixtures/accounts';
import { interruptNextTransaction } from '@/test/fixtures/interruptNextTransaction';
import { createPaymentParties, payMerchant } from '@/test/fixtures/payments';
import {
  createCampusWithAdmin,
  createStudentWallets,
  overwriteBalance,
  setAdmissionCounts,
} from '@/test/fixtures/reports';
import { getBalanceCents } from '@/test/fixtures/storedData';
import { BANK_DETAILS } from '@/test/fixtures/withdrawals';

async function createParties() {
  const parties = await createPaymentParties({ isClockFrozen: true });
  return { ...parties, admin: await createAdmin(parties.campus) };
}

function getReport({ campus, admin }, month = '2027-02') {
  return campus.call(admin, 'getMonthlyReport', { month });
}

describe('funds', () => {
  test.each([
    ['2027-02-28', '23:59:59.999', 4500],
    ['2027-03-01', '00:00', 0],
  ])(
    "an issue on %s at %s adds %i cents to February's figures",
    async (date, time, expectedCents) => {
      const { campus, admin } = await createCampusWithAdmin({ isClockFrozen: true, date, time });
      await createStudentWallets(campus, 1);

      const { funds } = await getReport({ campus, admin });

      expect(funds).toMatchObject({ issuedCents: expectedCents, walletCents: expectedCents });
    },
  );

  test.each([
    [
      'markWithdrawalPaid',
      '2027-01',
      { openingCents: 0, paidOutCents: 0, walletCents: 0, withdrawalsInProgressCents: 0 },
    ],
    [
      'markWithdrawalPaid',
      '2027-02',
      { paidOutCents: 0, walletCents: 5000, withdrawalsInProgressCents: 15_000 },
    ],
    [
      'markWithdrawalPaid',
      '2027-03',
      { openingCents: 20_000, paidOutCents: 15_000, walletCents: 5000 },
    ],
    ['markWithdrawalPaid', '2027-04', { openingCents: 5000, paidOutCents: 0, walletCents: 5000 }],
    ['markWithdrawalFailed', '2027-02', { walletCents: 5000, withdrawalsInProgressCents: 15_000 }],
    ['markWithdrawalFailed', '2027-03', { paidOutCents: 0, walletCents: 20_000 }],
  ])(
    'after %s in March for a February withdrawal, %s balances',
    async (name, month, expectedFunds) => {
      const { campus, admin } = await createCampusWithAdmin({ isClockFrozen: true });
      const merchant = await createMerchant(campus, { balanceCents: 20_000 });
      await campus.call(merchant, 'saveBankAccount', BANK_DETAILS);
      const { withdrawalId } = await campus.call(merchant, 'requestWithdrawal', {
        amountCents: 15_000,
      });
      campus.setTime('09:00', '2027-03-02');
      await campus.call(admin, 'createPayoutBatch');
      await campus.call(admin, name, {
        withdrawalId,
        reference: 'EFT-1',
        reason: 'Account closed',
      });
      campus.setTime('09:00', '2027-04-05');

      const { funds } = await getReport({ campus, admin }, month);

      expect(funds).toMatchObject(expectedFunds);
      expect(getFundsIdentity(funds).differenceCents).toBe(0);
    },
  );

  test.each(['2027-02-16', '2027-03-16'])(
    'on %s, a balance without an entry shows as a difference',
    async (date) => {
      const parties = await createParties();
      await overwriteBalance(parties.campus, parties.student, 4600);
      parties.campus.setTime('09:00', date);

      const { funds } = await getReport(parties);

      expect(getFundsIdentity(funds).differenceCents).toBe(100);
    },
  );

  test('both sides exclude a cancellation that commits during the read', async () => {
    const { campus, admin, student } = await createParties();
    campus.setTime('09:00');
    interruptNextTransaction(campus, () => campus.call(student, 'cancelVoucher'));

    const { funds } = await getReport({ campus, admin });

    expect(await getBalanceCents(campus, student)).toBe(0);
    expect(funds).toMatchObject({ issuedCents: 4500, cancelledCents: 0, walletCents: 4500 });
  });
});

test("sums a deleted residence's admissions within the month", async () => {
  const { campus, admin } = await createCampusWithAdmin({ date: '2027-03-01' });
  for (const date of ['2027-01-31', '2027-02-01', '2027-02-28', '2027-03-01']) {
    await setAdmissionCounts(campus, { residenceId: 'aloe-court', date, breakfast: 2, dinner: 5 });
  }
  await campus.call(admin, 'deleteResidence', { id: 'aloe-court' });

  const { residences } = await getReport({ campus, admin });

  expect(residences).toEqual([
    { residenceId: 'aloe-court', name: 'Aloe Court', breakfast: 4, lunch: 0, dinner: 10 },
  ]);
});

test('lists the revenue of a deleted merchant under its shop name', async () => {
  const parties = await createParties();
  await payMerchant(parties, 3000);
  await parties.campus.call(parties.merchant, 'deleteAccount', { forfeitCents: 3000 });

  const { merchants } = await getReport(parties);

  expect(merchants).toMatchObject([
    { shopName: 'Kota Corner', paymentCount: 1, paymentCents: 3000 },
  ]);
});

test('refuses a month that has not started', async () => {
  const { campus, admin } = await createCampusWithAdmin();

  await expect(getReport({ campus, admin }, '2027-03')).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test.each(['=1+1', '+27 Grill', '-Hall', '@Home'])(
  'the CSV keeps the name %s as text',
  async (name) => {
    const { campus, admin, student } = await createParties();
    const merchant = await createMerchant(campus, { shopName: name });
    await payMerchant({ campus, student, merchant }, 3000);
    await campus.call(admin, 'saveResidence', { id: 'aloe-court', name });
    await setAdmissionCounts(campus, { residenceId: 'aloe-court', date: '2027-02-16', lunch: 2 });

    const { csv } = await campus.call(admin, 'exportMonthlyReport', { month: '2027-02' });

    expect(csv).toContain(`\r\n"'${name}",0,2,0,2`);
    expect(csv).toContain(`\r\n"'${name}",1,30.00,0.00,30.00`);
  },
);
