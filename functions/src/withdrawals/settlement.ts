import { IN_PROGRESS_STATUSES, type Withdrawal } from '@skaftin/domain/withdrawals';
import { FieldValue } from 'firebase-admin/firestore';
import type { TransactionContext } from '../database/transactionContext';
import type { Dependencies } from '../dependencies';
import { creditWallet } from '../ledger/posting';
import type { PayoutOutcome, Settlement } from './payoutProvider';
import { getBatchCollection } from './payoutReads';

/** `withdrawal` must be in progress and must have been read in `context.transaction`. */
export function settleWithdrawal(
  context: TransactionContext,
  { id, merchantId, amountCents, batchId }: Withdrawal,
  settlement: Settlement,
): void {
  const { db, transaction, now } = context;
  transaction.update(db.withdrawals.doc(id), { ...settlement, settledAt: now });
  if (batchId !== null) {
    transaction.update(getBatchCollection(db).doc(batchId), {
      processingCount: FieldValue.increment(-1),
    });
  }
  if (settlement.status === 'failed') {
    creditWallet(context, merchantId, { kind: 'withdrawal_reversal', amountCents, refId: id });
  }
}

/** Applies a provider's report. A report about a settled withdrawal has no effect. */
export function recordPayoutOutcome(
  { db, clock }: Dependencies,
  withdrawalId: string,
  outcome: PayoutOutcome,
): Promise<void> {
  const reference = db.withdrawals.doc(withdrawalId);
  return db.firestore.runTransaction(async (transaction) => {
    const withdrawal = (await transaction.get(reference)).data();
    if (!withdrawal) throw new Error(`withdrawalId ${withdrawalId} does not exist`);
    if (!IN_PROGRESS_STATUSES.includes(withdrawal.status)) return;

    if (outcome.status === 'processing') transaction.update(reference, outcome);
    else settleWithdrawal({ db, transaction, now: clock.getNow() }, withdrawal, outcome);
  });
}
