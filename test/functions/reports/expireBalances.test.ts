import { expireBalances } from '@/functions/src/ledger/expiry';
import { queryWallets } from '@/functions/src/ledger/ledgerReads';
import { createCampus } from '@/test/fixtures/campus';
import { postEntry } from '@/test/fixtures/history';
import { createPaymentParties, payMerchant } from '@/test/fixtures/payments';
import { createStudentWallets, overwriteBalance } from '@/test/fixtures/reports';
import { getBalanceCents, getLedgerEntries } from '@/test/fixtures/storedData';

const MARCH_START = Date.parse('2027-03-01T00:00+02:00');

/** The student holds R20.00 from February and the merchant R25.00, at 07:00 on 1 March. */
async function createMonthEnd(monthEndExpiryEnabledAt = MARCH_START - 1) {
  const parties = await createPaymentParties({
    isClockFrozen: true,
    settings: { monthEndExpiryEnabledAt },
  });
  const februaryPayment = await payMerchant(parties, 2500);
  parties.campus.setTime('07:00', '2027-03-01');
  return { ...parties, februaryPayment };
}

test("debits a student's balance with an expiry entry at campus midnight", async () => {
  const { campus, student } = await createMonthEnd();
  campus.setTime('00:00', '2027-03-01');

  await expireBalances(campus.dependencies);

  const [entry] = await getLedgerEntries(campus, student);
  expect(entry).toMatchObject({ kind: 'expiry', amountCents: -2000, refId: '2027-02' });
  expect(await getBalanceCents(campus, student)).toBe(0);
});

test("leaves a merchant's balance", async () => {
  const { campus, merchant } = await createMonthEnd();

  await expireBalances(campus.dependencies);

  expect(await getBalanceCents(campus, merchant)).toBe(2500);
});

test('takes nothing in the last millisecond of the month', async () => {
  const { campus, student } = await createMonthEnd(0);
  campus.setTime('23:59:59.999', '2027-02-28');

  await expireBalances(campus.dependencies);

  expect(await getBalanceCents(campus, student)).toBe(2000);
});

test.each([
  ['is off', null],
  ['was enabled after the month end', MARCH_START],
])('takes nothing when the policy %s', async (_title, enabledAt) => {
  const { campus, student } = await createMonthEnd(enabledAt);

  await expireBalances(campus.dependencies);

  expect(await getBalanceCents(campus, student)).toBe(2000);
});

describe('a late run', () => {
  test("leaves the new month's voucher cancellable", async () => {
    const { campus, student } = await createMonthEnd();
    await campus.call(student, 'requestVoucher');
    await expireBalances(campus.dependencies);

    const { voucher } = await campus.call(student, 'cancelVoucher');

    expect(voucher.status).toBe('cancelled');
    expect(await getBalanceCents(campus, student)).toBe(0);
  });

  test('does not count a cancelled voucher as new funds', async () => {
    const { campus, student } = await createMonthEnd();
    await campus.call(student, 'requestVoucher');
    await campus.call(student, 'cancelVoucher');

    await expireBalances(campus.dependencies);

    expect(await getBalanceCents(campus, student)).toBe(0);
  });

  test.each([
    [1500, 4500],
    [3000, 3500],
  ])(
    'counts %i cents spent in the new month against the old funds first',
    async (spentCents, expectedCents) => {
      const parties = await createMonthEnd();
      const { campus, student } = parties;
      await campus.call(student, 'requestVoucher');
      await payMerchant(parties, spentCents);

      await expireBalances(campus.dependencies);

      expect(await getBalanceCents(campus, student)).toBe(expectedCents);
    },
  );

  test("leaves the new month's refund of an older payment", async () => {
    const { campus, student, merchant, februaryPayment } = await createMonthEnd();
    await campus.call(merchant, 'refundPayment', {
      paymentId: februaryPayment.id,
      amountCents: 1000,
    });

    await expireBalances(campus.dependencies);

    expect(await getBalanceCents(campus, student)).toBe(1000);
  });

  test('takes old funds that were paid and refunded in the new month', async () => {
    const parties = await createMonthEnd();
    const { campus, student, merchant } = parties;
    const payment = await payMerchant(parties, 2000);
    await campus.call(merchant, 'refundPayment', { paymentId: payment.id, amountCents: 2000 });

    await expireBalances(campus.dependencies);

    expect(await getBalanceCents(campus, student)).toBe(0);
  });
});

test("leaves the new month's voucher when a payment from before midnight commits after it", async () => {
  const { campus, student } = await createMonthEnd();
  campus.setTime('00:00', '2027-03-01');
  await campus.call(student, 'requestVoucher');
  campus.setTime('23:59:59', '2027-02-28');
  await postEntry(campus, student, { kind: 'payment', amountCents: -500 });
  campus.setTime('00:01', '2027-03-01');

  await expireBalances(campus.dependencies);

  expect(await getBalanceCents(campus, student)).toBe(4500);
});

test('a run resumed after an interruption does not debit a wallet again', async () => {
  const { campus, student } = await createMonthEnd();
  await expireBalances(campus.dependencies);
  await campus.db.firestore.doc('expiryRuns/2027-02').delete({ exists: true });
  await campus.call(student, 'requestVoucher');

  await expireBalances(campus.dependencies);

  expect(await getBalanceCents(campus, student)).toBe(4500);
});

test('two concurrent runs and a voucher request leave exactly the voucher', async () => {
  const { campus, student } = await createMonthEnd();

  await Promise.all([
    expireBalances(campus.dependencies),
    expireBalances(campus.dependencies),
    campus.call(student, 'requestVoucher'),
  ]);

  expect(await getBalanceCents(campus, student)).toBe(4500);
});

test('a completed month is not scanned again', async () => {
  const parties = await createMonthEnd();
  const { campus, student } = parties;
  await payMerchant(parties, 2000);
  await expireBalances(campus.dependencies);
  await overwriteBalance(campus, student, 700);

  await expireBalances(campus.dependencies);

  expect(await getBalanceCents(campus, student)).toBe(700);
});

test('processes every page of wallets', async () => {
  const campus = await createCampus({
    isClockFrozen: true,
    settings: { monthEndExpiryEnabledAt: 0 },
  });
  await createStudentWallets(campus, 450);
  campus.setTime('00:01', '2027-03-01');

  await expireBalances(campus.dependencies);

  const emptyWallets = await queryWallets(campus.db).where('balanceCents', '==', 0).count().get();
  expect(emptyWallets.data().count).toBe(450);
});
