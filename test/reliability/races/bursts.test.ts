import { randomUUID } from 'node:crypto';
import { createMerchant, createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { assertInvariants, readStoredState } from '@/test/fixtures/invariants';
import { createPaymentParties, payMerchant } from '@/test/fixtures/payments';
import { getBalanceCents } from '@/test/fixtures/storedData';
import { readBalances } from './parties';
import { runAction, runConcurrently, type Action } from './runActions';

/** Starts `action` `callCount` times at once, and returns the number of calls with each result. */
async function runBurst(callCount: number, action: Action) {
  const results = await Promise.all(Array.from({ length: callCount }, () => runAction(action)));
  const countByResult = {};
  for (const result of results) countByResult[result] = (countByResult[result] ?? 0) + 1;
  return countByResult;
}

test('twenty payments with funds for three pay exactly three times', async () => {
  const parties = await createPaymentParties();

  const counts = await runBurst(20, () => payMerchant(parties, 1400));

  expect(counts).toEqual({ success: 3, insufficient_funds: 17 });
  expect(await readBalances(parties)).toEqual({ studentCents: 300, merchantCents: 4200 });
  assertInvariants(await readStoredState(parties.campus));
});

test('twenty copies of one payment request pay once', async () => {
  const parties = await createPaymentParties();
  const { campus, student, merchant } = parties;
  const request = { merchantId: merchant.id, amountCents: 1400, idempotencyKey: randomUUID() };

  const counts = await runBurst(20, () => campus.call(student, 'createPayment', request));

  expect(counts).toEqual({ success: 20 });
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
