import { formatAmount } from '@skaftin/domain/money';
import { RefusalError } from '@skaftin/domain/refusals';
import { getPayoutTotals, type PayoutBatch } from '@skaftin/domain/withdrawals';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { defineMutation } from '../calls/defineMutation';
import { readQuery } from '../database/readDocuments';
import { getBatchCollection, queryUnbatchedWithdrawals } from './payoutReads';

export const createPayoutBatch = defineMutation({
  name: 'createPayoutBatch',
  roles: ['admin'],
  getReferences: () => ({}),
  async apply(mutation) {
    const { db, transaction, now } = mutation;
    const batches = getBatchCollection(db);
    // Both queries run in the transaction, so concurrent calls cannot share a withdrawal or number.
    const [withdrawals, [latestBatch]] = await Promise.all([
      readQuery(queryUnbatchedWithdrawals(db), transaction),
      readQuery(batches.orderBy('sequenceNumber', 'desc').limit(1), transaction),
    ]);
    if (withdrawals.length === 0) {
      throw new RefusalError('nothing_to_batch', 'no processing withdrawal has a null batchId');
    }

    const reference = batches.doc();
    const batch: PayoutBatch = {
      ...getPayoutTotals(withdrawals),
      id: reference.id,
      sequenceNumber: (latestBatch?.sequenceNumber ?? 0) + 1,
      processingCount: withdrawals.length,
      createdAt: now,
    };
    transaction.create(reference, batch);
    for (const { id } of withdrawals) {
      transaction.update(db.withdrawals.doc(id), { batchId: batch.id });
    }
    recordAuditEvent(mutation, {
      category: 'payout',
      summary: `Created payout batch ${batch.sequenceNumber} for ${formatAmount(batch.totalCents)}`,
    });
    return { batch };
  },
});
