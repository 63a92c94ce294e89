import { createMerchant, createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { assertInvariants, readStoredState } from '@/test/fixtures/invariants';
import { createPaymentParties, payMerchant } from '@/test/fixtures/payments';
import { getBalanceCents } from '@/test/fixtures/storedData';
import { createMerchantWithBankAccount, requestWithdrawal } from '@/test/fixtures/withdrawals';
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

test('twenty payments with funds for all succeed', async () => {
  const parties = await createPaymentParties();

  const counts = await runBurst(20, () => payMerchant(parties, 200));

  expect(counts).toEqual({ success: 20 });
  expect(await readBalances(parties)).toEqual({ studentCents: 500, merchantCents: 4000 });
});

test('twenty refunds of a tenth of a payment refund exactly ten times', async () => {
  const parties = await createPaymentParties();
  const { campus, merchant } = parties;
  const fields = { paymentId: (await payMerchant(parties, 3000)).id, amountCents: 300 };

  const counts = await runBurst(20, () => campus.call(merchant, 'refundPayment', fields));

  expect(counts).toEqual({ success: 10, refund_exceeds_payment: 10 });
  expect(await readBalances(parties)).toEqual({ studentCents: 4500, merchantCents: 0 });
});

test('twenty withdrawals with funds for ten withdraw exactly ten times', async () => {
  const campus = await createCampus();
  const merchant = await createMerchantWithBankAccount(campus, { balanceCents: 50_000 });

  const counts = await runBurst(20, () => requestWithdrawal(campus, merchant, 5000));

  expect(counts).toEqual({ success: 10, insufficient_funds: 10 });
  expect(await getBalanceCents(campus, merchant)).toBe(0);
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
