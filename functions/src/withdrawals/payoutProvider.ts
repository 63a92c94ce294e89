import type { BankDetails } from '@skaftin/domain/banks';

export interface Payout {
  withdrawalId: string;
  beneficiaryId: string;
  amountCents: number;
}

export type Settlement =
  { status: 'paid'; providerRef: string } | { status: 'failed'; failureReason: string };

export type PayoutOutcome = { status: 'processing' } | Settlement;

/** Holds full account numbers and moves money to them. Never call it inside a transaction. */
export interface PayoutProvider {
  /** Returns the beneficiary id. Repeating a call returns the same id and stores nothing more. */
  registerBeneficiary(merchantId: string, details: BankDetails): Promise<string>;
  getAccountNumber(beneficiaryId: string): Promise<string>;
  /** Removes the merchant's current and replaced beneficiaries. */
  removeBeneficiaries(merchantId: string): Promise<void>;
  /**
   * Pays at most once per `withdrawalId`. Rejects when the outcome is unknown, as after a timeout;
   * a definite failure resolves with status `failed`.
   */
  submitPayout(payout: Payout): Promise<PayoutOutcome>;
}
