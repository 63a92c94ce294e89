import { scheduledJobs } from '@/functions/src/scheduledJobs';
import type { StoredState } from '@/test/fixtures/invariants';
import { getMonth, getMonthPeriod } from './model/calendar';
import { getFundsSummary, getMerchantRevenue, getResidenceAdmissions } from './model/monthEnd';
import type { Model } from './model/state';
import type { Simulation } from './simulation';

export function assertStateMatchesModel(state: StoredState, model: Model): void {
  assertSameRows(state.entries, model.entries, ['createdAt', 'walletId', 'kind', 'amountCents']);
  assertSameRows(state.vouchers, model.vouchers, ['date', 'studentId']);
  assertSameRows(state.admissions, model.admissions, ['date', 'studentId', 'meal']);
  assertSameRows(state.payments, model.payments, ['id']);
  assertSameRows(state.withdrawals, model.withdrawals, ['id']);
}

export function assertLedgerIsAppendOnly(earlierState: StoredState, state: StoredState): void {
  const earlierIds = new Set(earlierState.entries.map(({ id }) => id));
  expect(state.entries.filter(({ id }) => earlierIds.has(id))).toEqual(earlierState.entries);
}

export async function assertMonthlyReports(simulation: Simulation): Promise<void> {
  let month = getMonth(simulation.startedAt);
  while (month <= getMonth(simulation.model.now)) {
    await assertMonthlyReport(simulation, month);
    month = getMonth(getMonthPeriod(month).endsAt);
  }
}

export async function assertCleanReconciliation({
  campus,
  admin,
  students,
  merchants,
}: Simulation) {
  await scheduledJobs.reconcileWallets.run(campus.dependencies);
  const { reconciliation } = await campus.call(admin, 'getReconciliation');
  const walletCount = students.length + merchants.length;
  expect(reconciliation).toMatchObject({ walletCount, mismatchCount: 0, orphanedCents: 0 });
}

async function assertMonthlyReport({ campus, admin, model }: Simulation, month: string) {
  const { funds, merchants, residences } = await campus.call(admin, 'getMonthlyReport', { month });
  const removedCents =
    funds.cancelledCents + funds.expiredCents + funds.forfeitedCents + funds.paidOutCents;

  expect({ month, ...funds }).toEqual({ month, ...getFundsSummary(model, month) });
  expect(funds.openingCents + funds.issuedCents - removedCents).toBe(
    funds.walletCents + funds.withdrawalsInProgressCents,
  );
  assertSameRows(merchants, getMerchantRevenue(model, month), ['merchantId']);
  assertSameRows(residences, getResidenceAdmissions(model, month), ['residenceId']);
}

/** Compares the fields that `expectedRows` have, after sorting both lists by `keyFields`. */
function assertSameRows(rows: object[], expectedRows: object[], keyFields: string[]): void {
  const getKey = (row) => keyFields.map((field) => row[field]).join(' ');
  const compareRows = (first, second) => getKey(first).localeCompare(getKey(second));
  expect(rows.toSorted(compareRows)).toMatchObject(expectedRows.toSorted(compareRows));
}
