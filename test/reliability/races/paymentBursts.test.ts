import { randomUUID } from 'node:crypto';
import { createMerchant, createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { assertInvariants, readStoredState } from '@/test/fixtures/invariants';
import { createPaymentParties, payMerchant } from '@/test/fixtures/payments';
import { getBalanceCents } from '@/test/fixtures/storedData';
import { readBalances } from './parties';
import { runConcurrently } from './runActions';

test('twenty payments with funds for three pay exactly three times', async () => {
  const parties = await createPaymentParties();
  const actions = Array(20).fill(() => payMerchant(parties, 1400));

  const results = await runConcurrently(parties.campus, actions);

  expect(results.toSorted()).toEqual([
    ...Array(17).fill('insufficient_funds'),
    ...Array(3).fill('success'),
  ]);
  expect(await readBalances(parties)).toEqual({ studentCents: 300, merchantCents: 4200 });
  assertInvariants(await readStoredState(parties.campus));
});

test('five requests with one idempotency key all succeed and pay once', async () => {
  const parties = await createPaymentParties();
  const { campus, student, merchant } = parties;
  const request = { merchantId: merchant.id, amountCents: 1400, idempotencyKey: randomUUID() };
  const actions = Array(5).fill(() => campus.call(student, 'createPayment', request));

  const results = await runConcurrently(campus, actions);

  expect(results).toEqual(Array(5).fill('success'));
  expect(await readBalances(parties)).toEqual({ studentCents: 3100, merchantCents: 1400 });
});

test('ten students paying one merchant are all credited', async () => {
  const campus = await createCampus();
  const merchant = await createMerchant(campus);
  const students = await Promise.all(
    Array.from({ length: 10 }, () => createStudent(campus, { balanceCents: 4500 })),
  );
  const actions = students.map((student) => () => payMerchant({ campus, student, merchant }, 1400));

  const results = await runConcurrently(campus, actions);

  expect(results).toEqual(Array(10).fill('success'));
  expect(await getBalanceCents(campus, merchant)).toBe(14_000);
  assertInvariants(await readStoredState(campus));
});
