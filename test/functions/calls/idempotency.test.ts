import { createMerchant, createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { getBalanceCents } from '@/test/fixtures/storedData';

const idempotencyKey = '6f1c2a9e-8d0b-4c57-9a35-2e7b41d0c8f3';

test('a key is scoped to its caller', async () => {
  const campus = await createCampus();
  const firstStudent = await createStudent(campus);
  const secondStudent = await createStudent(campus);
  await campus.call(firstStudent, 'requestVoucher', { idempotencyKey });

  await campus.call(secondStudent, 'requestVoucher', { idempotencyKey });

  expect(await getBalanceCents(campus, secondStudent)).toBe(4500);
});

test('a key is scoped to its operation', async () => {
  const campus = await createCampus();
  const student = await createStudent(campus);
  await campus.call(student, 'requestVoucher', { idempotencyKey });

  await campus.call(student, 'cancelVoucher', { idempotencyKey });

  expect(await getBalanceCents(campus, student)).toBe(0);
});

test('a key that returns with other fields is refused', async () => {
  const campus = await createCampus();
  const student = await createStudent(campus, { balanceCents: 4500 });
  const { id: merchantId } = await createMerchant(campus);
  await campus.call(student, 'createPayment', { idempotencyKey, merchantId, amountCents: 1000 });

  const reuse = campus.call(student, 'createPayment', {
    idempotencyKey,
    merchantId,
    amountCents: 2000,
  });

  await expect(reuse).rejects.toMatchObject({ code: 'idempotency_key_reused' });
});

test('a replay may order its fields differently', async () => {
  const campus = await createCampus();
  const student = await createStudent(campus, { balanceCents: 4500 });
  const { id: merchantId } = await createMerchant(campus);
  await campus.call(student, 'createPayment', { idempotencyKey, merchantId, amountCents: 1000 });

  await campus.call(student, 'createPayment', { amountCents: 1000, merchantId, idempotencyKey });

  expect(await getBalanceCents(campus, student)).toBe(3500);
});
