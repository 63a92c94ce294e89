import { object } from 'yup';
import { bankDetailsFields } from '../banks';
import { amountCentsSchema, createTextSchema, cursorSchema, idSchema } from '../fieldSchemas';
import type { BankAccount, PayoutBatch, PayoutTotals, Withdrawal } from '../withdrawals';
import { createMutationSchema, type CsvFile, type EmptyResponse, type Page } from './contract';

export type WithdrawalRefusalCode =
  | 'below_minimum_withdrawal'
  | 'no_bank_account'
  | 'nothing_to_batch'
  | 'batch_settled'
  | 'withdrawal_not_batched'
  | 'withdrawal_settled';

export const payoutReferenceSchema = createTextSchema("Enter the bank's reference.", 40);
export const failureReasonSchema = createTextSchema('Say why the payment failed.', 120);

export const withdrawalRequestSchemas = {
  saveBankAccount: createMutationSchema(bankDetailsFields),
  requestWithdrawal: createMutationSchema({ amountCents: amountCentsSchema }),
  getPayoutSummary: object({}),
  previewPayoutBatch: object({}),
  createPayoutBatch: createMutationSchema({}),
  listPayoutBatches: object({ cursor: cursorSchema.matches(/^\d{1,9}$/) }),
  getPayoutBatch: object({ batchId: idSchema }),
  exportPayoutBatch: object({ batchId: idSchema }),
  markWithdrawalPaid: createMutationSchema({
    withdrawalId: idSchema,
    reference: payoutReferenceSchema,
  }),
  markWithdrawalFailed: createMutationSchema({
    withdrawalId: idSchema,
    reason: failureReasonSchema,
  }),
};

/** Omits the status, which changes, so that a replay returns the same response. */
export interface WithdrawalReceipt {
  withdrawalId: string;
  amountCents: number;
  /** The balance after the debit. */
  balanceCents: number;
}

export interface WithdrawalResponses {
  saveBankAccount: Pick<BankAccount, 'accountLast4' | 'providerBeneficiaryId'>;
  requestWithdrawal: WithdrawalReceipt;
  /** Every withdrawal that is still to be paid, whether or not it is in a batch. */
  getPayoutSummary: PayoutTotals;
  /** The withdrawals that `createPayoutBatch` would take now. */
  previewPayoutBatch: { withdrawals: Withdrawal[] };
  createPayoutBatch: { batch: PayoutBatch };
  listPayoutBatches: Page<PayoutBatch>;
  getPayoutBatch: { batch: PayoutBatch; withdrawals: Withdrawal[] };
  exportPayoutBatch: CsvFile;
  markWithdrawalPaid: EmptyResponse;
  markWithdrawalFailed: EmptyResponse;
}
