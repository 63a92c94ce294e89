import { getDailyRevenueId } from '@skaftin/domain/payments';
import { Transaction } from 'firebase-admin/firestore';
import { createMerchant } from '@/test/fixtures/accounts';
import { createPaymentParties, payMerchant } from '@/test/fixtures/payments';
import {
  getAllDocuments,
  getBalanceCents,
  getLedgerEntries,
  getVoucher,
} from '@/test/fixtures/storedData';

let parties, campus, student, merchant;

beforeEach(async () => {
  parties = await createPaymentParties({ isClockFrozen: true });
  ({ campus, student, merchant } = parties);
});

afterEach(() => jest.restoreAllMocks());

describe('getMerchant', () => {
  test('returns the approved shop name and nothing else', async () => {
    await campus.db.users.doc(merchant.id).update({ displayName: 'Library Café' });

    const response = await campus.call(student, 'getMerchant', { merchantId: merchant.id });

    expect(response).toEqual({ merchantId: merchant.id, shopName: 'Kota Corner' });
  });
});

describe.each(['getMerchant', 'createPayment'])('%s', (name) => {
  test.each(['pending', 'rejected', 'suspended'])('refuses a %s merchant', async (status) => {
    const { id: merchantId } = await createMerchant(campus, { status });

    const call = campus.call(student, name, { merchantId, amountCents: 100 });

    await expect(call).rejects.toMatchObject({ code: 'merchant_inactive' });
  });

  test("refuses a student's id as merchantId", async () => {
    const call = campus.call(student, name, { merchantId: student.id, amountCents: 100 });

    await expect(call).rejects.toMatchObject({ code: 'unknown_merchant' });
  });
});

describe('a student payment', () => {
  test.each([
    [1, 4499],
    [3000, 1500],
    [4500, 0],
  ])('of %i cents leaves %i', async (amountCents, expectedBalanceCents) => {
    const response = await campus.call(student, 'createPayment', {
      merchantId: merchant.id,
      amountCents,
    });

    expect(response).toMatchObject({
      payment: { status: 'approved', initiator: 'student', amountCents },
      balanceCents: expectedBalanceCents,
    });
    expect(await getBalanceCents(campus, student)).toBe(expectedBalanceCents);
    expect(await getBalanceCents(campus, merchant)).toBe(amountCents);
  });

  test('of one cent above the balance is refused and writes nothing', async () => {
    const documents = await getAllDocuments(campus);

    await expect(payMerchant(parties, 4501)).rejects.toMatchObject({
      code: 'insufficient_funds',
      details: { balanceCents: 4500 },
    });

    expect(await getAllDocuments(campus)).toEqual(documents);
  });

  test('gives both ledger entries the same short reference', async () => {
    campus.advanceClock(1);

    const { id, reference } = await payMerchant(parties, 3000);

    const entry = { kind: 'payment', refId: id, reference, shopName: 'Kota Corner' };
    expect(reference).toMatch(/^[2-9C-X]{3}-[2-9C-X]{3}$/);
    expect((await getLedgerEntries(campus, student))[0]).toMatchObject({
      ...entry,
      amountCents: -3000,
    });
    expect(await getLedgerEntries(campus, merchant)).toMatchObject([
      { ...entry, amountCents: 3000 },
    ]);
  });

  test('names the student from the roster', async () => {
    await campus.db.users
      .doc(student.id)
      .update({ displayName: 'Aisha Patel', registeredName: 'Aisha Patel' });

    const payment = await payMerchant(parties, 100);

    expect(payment.studentName).toBe('Lerato M.');
  });

  test("adds to the merchant's daily revenue", async () => {
    await payMerchant(parties, 1000);

    await payMerchant(parties, 250);

    const revenue = await campus.db.dailyRevenue
      .doc(getDailyRevenueId(merchant.id, '2027-02-16'))
      .get();
    expect(revenue.data()).toMatchObject({ paymentCount: 2, paymentCents: 1250 });
  });

  test("makes one batched read, which omits the merchant's wallet", async () => {
    const getAll = jest.spyOn(Transaction.prototype, 'getAll');

    await payMerchant(parties, 100);

    expect(getAll).toHaveBeenCalledTimes(1);
    const walletPaths = getAll.mock.calls[0]
      .map(({ path }) => path)
      .filter((path) => path.startsWith('wallets/'));
    expect(walletPaths).toEqual([`wallets/${student.id}`]);
  });

  test("counts against today's voucher only up to its unspent value", async () => {
    campus.setTime('08:00', '2027-02-17');
    await campus.call(student, 'requestVoucher');
    await payMerchant(parties, 3000);

    const payment = await payMerchant(parties, 4000);

    expect(payment.voucherSpentCents).toBe(1500);
    expect(await getVoucher(campus, student, '2027-02-17')).toMatchObject({ spentCents: 4500 });
    expect(await getVoucher(campus, student, '2027-02-16')).toMatchObject({ spentCents: 0 });
  });

  test('does not count against a cancelled voucher', async () => {
    campus.setTime('08:00', '2027-02-17');
    await campus.call(student, 'requestVoucher');
    await campus.call(student, 'cancelVoucher');

    const payment = await payMerchant(parties, 1000);

    expect(payment).toMatchObject({ voucherId: null, voucherSpentCents: 0 });
    expect(await getVoucher(campus, student, '2027-02-17')).toMatchObject({ spentCents: 0 });
  });

  test.each([
    ['23:59:59.999', '2027-02-16', 1000],
    ['00:00', '2027-02-17', 0],
  ])("at %s on %s adds %i cents to 16 February's voucher", async (time, date, spentCents) => {
    campus.setTime(time, date);

    await payMerchant(parties, 1000);

    expect(await getVoucher(campus, student, '2027-02-16')).toMatchObject({ spentCents });
  });
});
