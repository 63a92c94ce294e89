import { formatAmount } from '@skaftin/domain/money';
import { RefusalError } from '@skaftin/domain/refusals';
import { getPayoutTotals, type PayoutBatch } from '@skaftin/domain/withdrawals';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { defineMutation } from '../calls/defineMutation';
import { getBatchCollection, queryUnbatchedWithdrawals } from './payoutReads';

export const createPayoutBatch = defineMutation({
  name: 'createPayoutBatch',
  roles: ['admin'],
  getReferences: () => ({}),
  async apply(mutation) {
    const { db, transaction, now } = mutation;
    const batches = getBatchCollection(db);
    // Both queries run in the transaction, so concurrent calls cannot share a withdrawal or number.
    const [unbatched, latestBatch] = await Promise.all([
      transaction.get(queryUnbatchedWithdrawals(db)),
      transaction.get(batches.orderBy('sequenceNumber', 'desc').limit(1)),
    ]);
    if (unbatched.empty) {
      throw new RefusalError('nothing_to_batch', 'no processing withdrawal has a null batchId');
    }

    const reference = batches.doc();
    const batch: PayoutBatch = {
      ...getPayoutTotals(unbatched.docs.map((document) => document.data())),
      id: reference.id,
      sequenceNumber: (latestBatch.docs[0]?.data().sequenceNumber ?? 0) + 1,
      processingCount: unbatched.size,
      createdAt: now,
    };
    transaction.create(reference, batch);
    for (const document of unbatched.docs) transaction.update(document.ref, { batchId: batch.id });
    recordAuditEvent(mutation, {
      category: 'payout',
      summary: `Created payout batch ${batch.sequenceNumber} for ${formatAmount(batch.totalCents)}`,
    });
    return { batch };
  },
});
