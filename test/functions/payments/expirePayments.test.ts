import { expirePayments } from '@/functions/src/payments/expirePayments';
import { chargeStudent, createPaymentParties, getPayment } from '@/test/fixtures/payments';

let campus, student, charge;

beforeEach(async () => {
  const parties = await createPaymentParties({ isClockFrozen: true });
  ({ campus, student } = parties);
  charge = await chargeStudent(parties, 2000);
});

test.each([
  [119_999, 'pending'],
  [120_000, 'expired'],
])('leaves a charge that is %i ms old %s', async (ageMs, status) => {
  campus.advanceClock(ageMs);

  await expirePayments(campus.dependencies);

  expect(await getPayment(campus, charge)).toMatchObject({ status });
});

test('expires more charges than one page holds', async () => {
  const { firestore, payments } = campus.db;
  const batch = firestore.batch();
  for (let index = 0; index < 200; index += 1) batch.create(payments.doc(), charge);
  await batch.commit();
  campus.advanceClock(120_000);

  await expirePayments(campus.dependencies);

  const expired = await payments.where('status', '==', 'expired').count().get();
  expect(expired.data().count).toBe(201);
});

test('keeps an approval that commits between its query and its transaction', async () => {
  const { firestore } = campus.db;
  campus.advanceClock(120_000);
  jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (update) => {
    campus.advanceClock(-1);
    await campus.call(student, 'approvePayment', { paymentId: charge.id });
    return firestore.runTransaction(update);
  });

  await expirePayments(campus.dependencies);

  expect(await getPayment(campus, charge)).toMatchObject({ status: 'approved' });
});
