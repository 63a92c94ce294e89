import { sumBy } from 'es-toolkit/math';
import { MEALS, type Meal } from './campus';
import type { CampusDate, CampusMonth, EpochMs } from './campusTime';
import type { Wallet } from './ledger';
import type { DailyRevenue } from './payments';

export const ACTIVITY_DAY_COUNT = 7;

export interface DailyActivity {
  date: CampusDate;
  /** Excludes cancelled vouchers, as does `voucherCents`. */
  voucherCount: number;
  voucherCents: number;
  admissionCount: number;
}

export interface ResidenceAdmissions extends Record<Meal, number> {
  residenceId: string;
  name: string;
}

export interface MerchantRevenue extends Omit<DailyRevenue, 'date'> {
  shopName: string;
}

/** The terms of the month-end identity, each as a positive amount. */
export interface FundsSummary {
  openingCents: number;
  issuedCents: number;
  cancelledCents: number;
  expiredCents: number;
  forfeitedCents: number;
  paidOutCents: number;
  walletCents: number;
  withdrawalsInProgressCents: number;
}

export interface MonthlyReport {
  month: CampusMonth;
  funds: FundsSummary;
  residences: ResidenceAdmissions[];
  merchants: MerchantRevenue[];
}

export interface FundsLine {
  label: string;
  amountCents: number;
}

/** One side of the identity. `total` is the sum of its signed `lines`. */
export interface FundsSide {
  lines: FundsLine[];
  total: FundsLine;
}

export interface ComparedWallet extends Omit<Wallet, 'latestEntry'> {
  ledgerCents: number;
}

export interface Reconciliation<Mismatch = ComparedWallet> {
  checkedAt: EpochMs;
  walletCount: number;
  mismatchCount: number;
  /** Holds only the first mismatches, so it can be shorter than `mismatchCount`. */
  mismatches: Mismatch[];
  /** The sum of the ledger entries whose wallet document is missing. */
  orphanedCents: number;
}

export function getAdmissionTotal(counts: Partial<Record<Meal, number>>): number {
  return sumBy(MEALS, (meal) => counts[meal] ?? 0);
}

export function getNetRevenueCents({ paymentCents, refundCents }: MerchantRevenue): number {
  return paymentCents - refundCents;
}

/** opening + issued − cancelled − expired − forfeited − paid out = wallets + withdrawals in progress */
export function getFundsIdentity(funds: FundsSummary) {
  const movements = createFundsSide('Closing balance', [
    { label: 'Opening balance', amountCents: funds.openingCents },
    { label: 'Vouchers issued', amountCents: funds.issuedCents },
    { label: 'Vouchers cancelled', amountCents: -funds.cancelledCents },
    { label: 'Expired from last month', amountCents: -funds.expiredCents },
    { label: 'Forfeited', amountCents: -funds.forfeitedCents },
    { label: 'Paid out to shops', amountCents: -funds.paidOutCents },
  ]);
  const holdings = createFundsSide('Total held', [
    { label: 'In wallets', amountCents: funds.walletCents },
    { label: 'Withdrawals in progress', amountCents: funds.withdrawalsInProgressCents },
  ]);
  return {
    movements,
    holdings,
    differenceCents: holdings.total.amountCents - movements.total.amountCents,
  };
}

export function isReconciled({ mismatchCount, orphanedCents }: Reconciliation): boolean {
  return mismatchCount === 0 && orphanedCents === 0;
}

function createFundsSide(label: string, lines: FundsLine[]): FundsSide {
  return { lines, total: { label, amountCents: sumBy(lines, (line) => line.amountCents) } };
}
