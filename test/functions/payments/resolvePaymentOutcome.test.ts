import { randomUUID } from 'node:crypto';
import { createStudent } from '@/test/fixtures/accounts';
import { createPaymentParties } from '@/test/fixtures/payments';
import { getBalanceCents } from '@/test/fixtures/storedData';

let campus, student, merchant, idempotencyKey;

beforeEach(async () => {
  ({ campus, student, merchant } = await createPaymentParties({ isClockFrozen: true }));
  idempotencyKey = randomUUID();
});

function sendPayment() {
  return campus.call(student, 'createPayment', {
    merchantId: merchant.id,
    amountCents: 1000,
    idempotencyKey,
  });
}

function resolveOutcome(caller = student) {
  return campus.call(caller, 'resolvePaymentOutcome', { idempotencyKey });
}

function deleteIdempotencyRecords() {
  const { firestore } = campus.db;
  return firestore.recursiveDelete(firestore.collection('idempotencyRecords'));
}

test('returns the payment that the key committed', async () => {
  const { payment } = await sendPayment();

  expect(await resolveOutcome()).toEqual({ result: { payment, balanceCents: 3500 } });
});

test('returns no result for an unused key, however often it is looked up', async () => {
  await resolveOutcome();

  expect(await resolveOutcome()).toEqual({ result: null });
});

test('stops a request that arrives after the lookup', async () => {
  await resolveOutcome();

  await expect(sendPayment()).rejects.toMatchObject({ code: 'idempotency_key_voided' });

  expect(await getBalanceCents(campus, student)).toBe(4500);
});

test('agrees with the balance when it races the request', async () => {
  const [{ result }] = await Promise.all([resolveOutcome(), Promise.allSettled([sendPayment()])]);

  expect(await getBalanceCents(campus, student)).toBe(result ? 3500 : 4500);
});

test("does not find another student's payment", async () => {
  await sendPayment();

  expect(await resolveOutcome(await createStudent(campus))).toEqual({ result: null });
});

test("finds the payment after its idempotency record's TTL", async () => {
  const { payment } = await sendPayment();
  await deleteIdempotencyRecords();

  expect(await resolveOutcome()).toEqual({ result: { payment, balanceCents: 3500 } });
});

test("a request repeated after its idempotency record's TTL makes no second debit", async () => {
  await sendPayment();
  await deleteIdempotencyRecords();

  await expect(sendPayment()).rejects.toMatchObject({ code: 'idempotency_key_reused' });

  expect(await getBalanceCents(campus, student)).toBe(3500);
});
