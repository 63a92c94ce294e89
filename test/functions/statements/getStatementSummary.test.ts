import { createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { payMerchant } from '@/test/fixtures/payments';
import { createMerchantWithBankAccount, requestWithdrawal } from '@/test/fixtures/withdrawals';

test("totals one month's entries between its opening and closing balances", async () => {
  const campus = await createCampus({ isClockFrozen: true });
  const student = await createStudent(campus, { balanceCents: 50_000 });
  const merchant = await createMerchantWithBankAccount(campus, { balanceCents: 0 });
  const parties = { campus, student, merchant };
  await payMerchant(parties, 10_000);
  campus.setTime('00:00', '2027-03-01');
  const payment = await payMerchant(parties, 3050);
  await campus.call(merchant, 'refundPayment', { paymentId: payment.id, amountCents: 1000 });
  await requestWithdrawal(campus, merchant, 5000);
  campus.setTime('00:00', '2027-04-01');
  await payMerchant(parties, 700);

  const summary = await campus.call(merchant, 'getStatementSummary', { month: '2027-03' });

  expect(summary).toEqual({
    openingCents: 10_000,
    paymentCount: 1,
    paymentCents: 3050,
    refundCents: -1000,
    withdrawalCents: -5000,
    closingCents: 7050,
  });
});
