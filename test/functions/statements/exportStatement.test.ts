import { Query } from 'firebase-admin/firestore';
import { creditWallet } from '@/functions/src/ledger/posting';
import { createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { payMerchant } from '@/test/fixtures/payments';
import {
  createMerchantWithBankAccount,
  getCsvLines,
  requestWithdrawal,
} from '@/test/fixtures/withdrawals';

async function createFixture(studentOptions = {}) {
  const campus = await createCampus({ isClockFrozen: true });
  const student = await createStudent(campus, { balanceCents: 50_000, ...studentOptions });
  const merchant = await createMerchantWithBankAccount(campus, { balanceCents: 0 });
  const exportLines = async (month) =>
    getCsvLines((await campus.call(merchant, 'exportStatement', { month })).csv);
  return { campus, student, merchant, exportLines };
}

test('lists the entries between campus midnights with a running balance', async () => {
  const fixture = await createFixture();
  const { campus, merchant } = fixture;
  campus.setTime('23:59:59.999', '2027-02-28');
  await payMerchant(fixture, 10_000);
  campus.setTime('00:00', '2027-03-01');
  const payment = await payMerchant(fixture, 3050);
  campus.setTime('12:00', '2027-03-10');
  await campus.call(merchant, 'refundPayment', { paymentId: payment.id, amountCents: 1000 });
  campus.setTime('23:59:59.999', '2027-03-31');
  const withdrawalId = await requestWithdrawal(campus, merchant, 5000);
  campus.setTime('00:00', '2027-04-01');
  await payMerchant(fixture, 700);

  expect(await fixture.exportLines('2027-03')).toEqual([
    'Date,Time,Description,Student,Reference,Amount,Balance',
    '2027-03-01,,Opening balance,,,,100.00',
    `2027-03-01,00:00,Payment,Lerato M.,${payment.reference},30.50,130.50`,
    `2027-03-10,12:00,Refund,Lerato M.,${payment.reference},-10.00,120.50`,
    `2027-03-31,23:59,Withdrawal,,${withdrawalId},-50.00,70.50`,
    '2027-03-31,,Closing balance,,,,70.50',
  ]);
});

test('the current month closes today, even with no entries', async () => {
  const { exportLines } = await createFixture();

  expect((await exportLines('2027-02')).slice(1)).toEqual([
    '2027-02-01,,Opening balance,,,,0.00',
    '2027-02-16,,Closing balance,,,,0.00',
  ]);
});

test('a student name that starts a formula stays text', async () => {
  const fixture = await createFixture({ name: '=Lerato Mokoena' });
  await payMerchant(fixture, 3000);

  expect((await fixture.exportLines('2027-02'))[2]).toContain(`,"'=Lerato M.",`);
});

test('includes every entry when equal timestamps span two pages', async () => {
  const { campus, merchant, exportLines } = await createFixture();
  const { db, clock } = campus;
  await db.firestore.runTransaction(async (transaction) => {
    for (let index = 0; index < 501; index += 1) {
      const posting = { kind: 'payment', amountCents: 100, refId: `payment-${index}` };
      creditWallet({ db, transaction, now: clock.getNow() }, merchant.id, posting);
    }
  });

  expect((await exportLines('2027-02')).at(-1)).toBe('2027-02-16,,Closing balance,,,,501.00');
});

test('refuses a month that has not started', async () => {
  const { exportLines } = await createFixture();

  await expect(exportLines('2027-03')).rejects.toMatchObject({
    code: 'invalid_request',
    details: { field: 'month' },
  });
});

describe('the entry limit', () => {
  afterEach(() => jest.restoreAllMocks());

  /** Storing 100,000 entries in the emulator would take minutes. */
  function stubEntryCount(count) {
    const snapshot = { data: () => ({ count }) };
    jest.spyOn(Query.prototype, 'count').mockReturnValue({ get: async () => snapshot });
  }

  test('allows a month of 100,000 entries', async () => {
    const { exportLines } = await createFixture();
    stubEntryCount(100_000);

    expect((await exportLines('2027-02')).at(-1)).toBe('2027-02-16,,Closing balance,,,,0.00');
  });

  test('refuses a month of 100,001 entries', async () => {
    const { exportLines } = await createFixture();
    stubEntryCount(100_001);

    await expect(exportLines('2027-02')).rejects.toMatchObject({ code: 'statement_too_large' });
  });
});
