import { sumBy } from 'es-toolkit/math';
import type { EpochMs } from './campusTime';

export const MIN_WITHDRAWAL_CENTS = 5000;

/** Stored under `merchantId`. The full account number stays with the payout provider. */
export interface BankAccount {
  merchantId: string;
  holder: string;
  bank: string;
  branchCode: string;
  accountLast4: string;
  providerBeneficiaryId: string;
}

export type WithdrawalStatus = 'requested' | 'processing' | 'paid' | 'failed';

export const IN_PROGRESS_STATUSES: WithdrawalStatus[] = ['requested', 'processing'];

export interface Withdrawal {
  id: string;
  merchantId: string;
  shopName: string;
  amountCents: number;
  status: WithdrawalStatus;
  /** The beneficiary at the time of the request. */
  bankAccount: BankAccount;
  batchId: string | null;
  providerRef: string | null;
  failureReason: string | null;
  createdAt: EpochMs;
  /** When `status` became `paid` or `failed`. */
  settledAt: EpochMs | null;
}

export const MAX_PAYOUT_BATCH_SIZE = 200;

export interface PayoutTotals {
  withdrawalCount: number;
  totalCents: number;
}

/** Withdrawals that an admin pays together. Its members are fixed at creation. */
export interface PayoutBatch extends PayoutTotals {
  id: string;
  /** Counts from 1, in order of creation. */
  sequenceNumber: number;
  /** How many of its withdrawals are neither paid nor failed. */
  processingCount: number;
  createdAt: EpochMs;
}

export function getPayoutTotals(withdrawals: Withdrawal[]): PayoutTotals {
  return {
    withdrawalCount: withdrawals.length,
    totalCents: sumBy(withdrawals, ({ amountCents }) => amountCents),
  };
}
