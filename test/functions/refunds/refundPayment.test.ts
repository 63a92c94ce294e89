import { getDailyRevenueId } from '@skaftin/domain/payments';
import { createMerchant, createStudent } from '@/test/fixtures/accounts';
import { createCampus, DEFAULT_DATE } from '@/test/fixtures/campus';
import { chargeStudent, payMerchant } from '@/test/fixtures/payments';
import {
  getAllDocuments,
  getBalanceCents,
  getLedgerEntries,
  getVoucher,
} from '@/test/fixtures/storedData';
import { BANK_DETAILS, requestWithdrawal } from '@/test/fixtures/withdrawals';

/** A student with a R45.00 voucher and R20.00 more pays R60.00, of which R45.00 is the voucher's. */
async function createFixture() {
  const campus = await createCampus();
  const student = await createStudent(campus, { balanceCents: 2000 });
  const merchant = await createMerchant(campus);
  await campus.call(student, 'requestVoucher');
  const payment = await payMerchant({ campus, student, merchant }, 6000);
  const refundPayment = (amountCents, paymentId = payment.id) =>
    campus.call(merchant, 'refundPayment', { paymentId, amountCents });
  return { campus, student, merchant, payment, refundPayment };
}

test.each([
  [1, 501, 5999],
  [6000, 6500, 0],
])(
  'a refund of %i cents leaves the student %i and the merchant %i',
  async (amountCents, expectedStudentCents, expectedMerchantCents) => {
    const { campus, student, merchant, refundPayment } = await createFixture();

    await refundPayment(amountCents);

    expect(await getBalanceCents(campus, student)).toBe(expectedStudentCents);
    expect(await getBalanceCents(campus, merchant)).toBe(expectedMerchantCents);
  },
);

test("both ledgers show a refund with the payment's reference", async () => {
  const { campus, student, merchant, payment, refundPayment } = await createFixture();

  await refundPayment(1000);

  const expectedEntry = { kind: 'refund', refId: payment.id, reference: payment.reference };
  expect((await getLedgerEntries(campus, student))[0]).toMatchObject({
    ...expectedEntry,
    amountCents: 1000,
  });
  expect((await getLedgerEntries(campus, merchant))[0]).toMatchObject({
    ...expectedEntry,
    amountCents: -1000,
  });
});

test.each([
  [[1000], 3500],
  [[6000], 0],
  [[4000, 1000], 0],
  [[5000, 1000], 0],
])('refunds of %j leave spentCents at %i', async (refundAmounts, spentCents) => {
  const { campus, student, refundPayment } = await createFixture();

  for (const amountCents of refundAmounts) await refundPayment(amountCents);

  expect(await getVoucher(campus, student)).toMatchObject({ spentCents });
});

test('a payment that took nothing from the voucher restores nothing', async () => {
  const fixture = await createFixture();
  const secondPayment = await payMerchant(fixture, 500);

  await fixture.refundPayment(500, secondPayment.id);

  expect(await getVoucher(fixture.campus, fixture.student)).toMatchObject({ spentCents: 4500 });
});

test("a next-day refund restores the payment's voucher, not today's", async () => {
  const { campus, student, refundPayment } = await createFixture();
  campus.setTime('08:00', '2027-02-17');
  await campus.call(student, 'requestVoucher');

  await refundPayment(1000);

  expect(await getVoucher(campus, student)).toMatchObject({ spentCents: 3500 });
  expect(await getVoucher(campus, student, '2027-02-17')).toMatchObject({ spentCents: 0 });
});

test("a refund is added to the day's revenue totals", async () => {
  const { campus, merchant, refundPayment } = await createFixture();

  await refundPayment(1000);

  const snapshot = await campus.db.dailyRevenue
    .doc(getDailyRevenueId(merchant.id, DEFAULT_DATE))
    .get();
  expect(snapshot.data()).toMatchObject({ paymentCount: 1, paymentCents: 6000, refundCents: 1000 });
});

test('refunds cannot total more than the payment', async () => {
  const { refundPayment } = await createFixture();
  await refundPayment(4000);

  await expect(refundPayment(2001)).rejects.toMatchObject({ code: 'refund_exceeds_payment' });
});

test("a refund above the merchant's balance is refused and writes nothing", async () => {
  const { campus, merchant, refundPayment } = await createFixture();
  await campus.call(merchant, 'saveBankAccount', BANK_DETAILS);
  await requestWithdrawal(campus, merchant, 5000);
  const expectedDocuments = await getAllDocuments(campus);

  await expect(refundPayment(1001)).rejects.toMatchObject({
    code: 'insufficient_funds',
    details: { balanceCents: 1000 },
  });

  expect(await getAllDocuments(campus)).toEqual(expectedDocuments);
});

test("another merchant's payment is not found", async () => {
  const { campus, payment } = await createFixture();
  const otherMerchant = await createMerchant(campus, { balanceCents: 10_000 });

  const call = campus.call(otherMerchant, 'refundPayment', {
    paymentId: payment.id,
    amountCents: 100,
  });

  await expect(call).rejects.toMatchObject({ code: 'not_found' });
});

test('a pending charge cannot be refunded', async () => {
  const fixture = await createFixture();
  const charge = await chargeStudent(fixture, 500);

  await expect(fixture.refundPayment(500, charge.id)).rejects.toMatchObject({
    code: 'payment_not_refundable',
  });
});

test('a deleted student cannot be refunded', async () => {
  const { campus, student, refundPayment } = await createFixture();
  await campus.db.users.doc(student.id).delete();

  await expect(refundPayment(1000)).rejects.toMatchObject({ code: 'student_deleted' });
});
