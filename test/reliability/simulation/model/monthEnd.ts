import { getMonth, getMonthPeriod } from './calendar';
import { postEntry, sumAmounts, type Model } from './state';

/** Takes each student's balance at the last month end, less what they have spent since. */
export function expireBalances(model: Model): void {
  const month = getMonth(model.now);
  const { startsAt } = getMonthPeriod(month);
  const wasEnabled = model.expiryEnabledAt !== null && model.expiryEnabledAt < startsAt;
  if (!wasEnabled || model.expiryRunMonths.has(month)) return;
  model.expiryRunMonths.add(month);

  for (const { id } of model.students) {
    const closingCents = sumAmounts(
      model.entries.filter(({ walletId, createdAt }) => walletId === id && createdAt < startsAt),
    );
    const spentCents = model.payments
      .filter(({ studentId, approvedAt }) => studentId === id && approvedAt >= startsAt)
      .reduce((sumCents, payment) => sumCents + payment.amountCents - payment.refundedCents, 0);
    if (closingCents > spentCents) postEntry(model, id, 'expiry', spentCents - closingCents);
  }
}

export function getFundsSummary(model: Model, month: string) {
  const { startsAt, endsAt } = getMonthPeriod(month);
  const opening = getHoldings(model, startsAt);
  const sumKind = (kind) => Math.abs(sumAmounts(getMonthEntries(model, month, kind)));
  return {
    openingCents: opening.walletCents + opening.withdrawalsInProgressCents,
    issuedCents: sumKind('voucher_credit'),
    cancelledCents: sumKind('voucher_cancel'),
    expiredCents: sumKind('expiry'),
    forfeitedCents: sumKind('forfeit'),
    paidOutCents: sumAmounts(
      model.withdrawals.filter(
        ({ status, settledAt }) => status === 'paid' && getMonth(settledAt) === month,
      ),
    ),
    ...getHoldings(model, endsAt),
  };
}

/** Returns the totals of each merchant with a payment or refund in `month`. */
export function getMerchantRevenue(model: Model, month: string) {
  const merchantIds = [...new Set(model.payments.map(({ merchantId }) => merchantId))];
  const rows = merchantIds.map((merchantId) => {
    const isOwnEntry = ({ walletId }) => walletId === merchantId;
    const payments = getMonthEntries(model, month, 'payment').filter(isOwnEntry);
    const refunds = getMonthEntries(model, month, 'refund').filter(isOwnEntry);
    return {
      merchantId,
      paymentCount: payments.length,
      paymentCents: sumAmounts(payments),
      refundCents: Math.abs(sumAmounts(refunds)),
    };
  });
  return rows.filter(({ paymentCents, refundCents }) => paymentCents > 0 || refundCents > 0);
}

/** Returns the counts of each residence with an admission in `month`. */
export function getResidenceAdmissions({ admissions }: Model, month: string) {
  const countsByResidenceId = {};
  for (const { residenceId, meal } of admissions.filter(({ date }) => date.startsWith(month))) {
    countsByResidenceId[residenceId] ??= { residenceId, breakfast: 0, lunch: 0, dinner: 0 };
    countsByResidenceId[residenceId][meal] += 1;
  }
  return Object.values(countsByResidenceId);
}

function getMonthEntries({ entries }: Model, month: string, kind: string) {
  return entries.filter((entry) => entry.kind === kind && getMonth(entry.createdAt) === month);
}

/** Returns the funds held immediately before `timestamp`. */
function getHoldings({ entries, withdrawals }: Model, timestamp: number) {
  const wasCreated = ({ createdAt }) => createdAt < timestamp;
  const wasUnsettled = ({ settledAt }) => settledAt === null || settledAt >= timestamp;
  return {
    walletCents: sumAmounts(entries.filter(wasCreated)),
    withdrawalsInProgressCents: sumAmounts(withdrawals.filter(wasCreated).filter(wasUnsettled)),
  };
}
