import { reconcileWallets } from '@/functions/src/ledger/reconciliation';
import { createAdmin } from '@/test/fixtures/accounts';
import { interruptNextTransaction } from '@/test/fixtures/interruptNextTransaction';
import { createPaymentParties, payMerchant } from '@/test/fixtures/payments';
import {
  createCampusWithAdmin,
  createStudentWallets,
  overwriteBalance,
} from '@/test/fixtures/reports';
import { getBalanceCents } from '@/test/fixtures/storedData';

async function runReconciliation({ campus, admin }) {
  await reconcileWallets(campus.dependencies);
  return (await campus.call(admin, 'getReconciliation')).reconciliation;
}

describe('with R24.00 of a voucher spent in two payments', () => {
  async function createLedger() {
    const parties = await createPaymentParties({ isClockFrozen: true });
    await payMerchant(parties, 1000);
    await payMerchant(parties, 1400);
    return { ...parties, admin: await createAdmin(parties.campus) };
  }

  test('finds no mismatch in consistent wallets', async () => {
    const ledger = await createLedger();

    expect(await runReconciliation(ledger)).toEqual({
      checkedAt: Date.parse('2027-02-16T07:48+02:00'),
      walletCount: 2,
      mismatchCount: 0,
      mismatches: [],
      orphanedCents: 0,
    });
  });

  test('reports both of two errors that cancel out', async () => {
    const ledger = await createLedger();
    await overwriteBalance(ledger.campus, ledger.student, 2200);
    await overwriteBalance(ledger.campus, ledger.merchant, 2300);

    const { mismatches } = await runReconciliation(ledger);

    expect(
      mismatches.sort((first, second) => first.balanceCents - second.balanceCents),
    ).toMatchObject([
      { ownerName: 'Lerato Mokoena', balanceCents: 2200, ledgerCents: 2100 },
      { ownerName: 'Kota Corner', balanceCents: 2300, ledgerCents: 2400 },
    ]);
  });

  test('does not repair a balance', async () => {
    const ledger = await createLedger();
    await overwriteBalance(ledger.campus, ledger.student, 2200);

    await runReconciliation(ledger);

    expect(await getBalanceCents(ledger.campus, ledger.student)).toBe(2200);
  });

  test('reports entries whose wallet is missing', async () => {
    const ledger = await createLedger();
    await ledger.campus.db.firestore.doc(`wallets/${ledger.student.id}`).delete();

    expect((await runReconciliation(ledger)).orphanedCents).toBe(2100);
  });

  test('is unaffected by a payment between reading the wallets and the entries', async () => {
    const ledger = await createLedger();
    interruptNextTransaction(ledger.campus, () => payMerchant(ledger, 100));

    const reconciliation = await runReconciliation(ledger);

    expect(await getBalanceCents(ledger.campus, ledger.student)).toBe(2000);
    expect(reconciliation).toMatchObject({ mismatchCount: 0, orphanedCents: 0 });
  });
});

test('checks the wallets on both sides of a page boundary', async () => {
  const { campus, admin } = await createCampusWithAdmin();
  await createStudentWallets(campus, 502);
  await overwriteBalance(campus, { id: 'student-0499' }, 1);
  await overwriteBalance(campus, { id: 'student-0500' }, 2);

  expect(await runReconciliation({ campus, admin })).toMatchObject({
    walletCount: 502,
    orphanedCents: 0,
    mismatches: [{ ownerId: 'student-0499' }, { ownerId: 'student-0500' }],
  });
});

test.each([
  ['04:00', false],
  ['04:01', true],
])("at %s, isOverdue for the previous day's 02:00 result is %s", async (time, isOverdue) => {
  const { campus, admin } = await createCampusWithAdmin({ isClockFrozen: true, time: '02:00' });
  await reconcileWallets(campus.dependencies);
  campus.setTime(time, '2027-02-17');

  expect(await campus.call(admin, 'getReconciliation')).toMatchObject({ isOverdue });
});

test.each([
  ['2027-02-16', false],
  ['2027-02-18', true],
])('on %s, isOverdue for a never-checked entry of 16 February is %s', async (date, isOverdue) => {
  const { campus, admin } = await createCampusWithAdmin({ isClockFrozen: true });
  await createStudentWallets(campus, 1);
  campus.setTime('12:00', date);

  expect(await campus.call(admin, 'getReconciliation')).toEqual({
    reconciliation: null,
    isOverdue,
  });
});
