import { AggregateField } from 'firebase-admin/firestore';
import { defineQuery } from '../calls/defineQuery';
import { readQuery } from '../database/readDocuments';
import { getBatchCollection, queryUnbatchedWithdrawals, readPayoutBatch } from './payoutReads';

const BATCH_PAGE_SIZE = 20;

export const getPayoutSummary = defineQuery({
  name: 'getPayoutSummary',
  roles: ['admin'],
  async run({ db }) {
    const snapshot = await db.withdrawals
      .where('status', '==', 'processing')
      .aggregate({
        withdrawalCount: AggregateField.count(),
        totalCents: AggregateField.sum('amountCents'),
      })
      .get();
    return snapshot.data();
  },
});

export const previewPayoutBatch = defineQuery({
  name: 'previewPayoutBatch',
  roles: ['admin'],
  run: async ({ db }) => ({ withdrawals: await readQuery(queryUnbatchedWithdrawals(db)) }),
});

export const listPayoutBatches = defineQuery({
  name: 'listPayoutBatches',
  roles: ['admin'],
  async run({ db, request: { cursor } }) {
    const query = getBatchCollection(db).orderBy('sequenceNumber', 'desc').limit(BATCH_PAGE_SIZE);
    const items = await readQuery(cursor === null ? query : query.startAfter(Number(cursor)));
    const lastSequenceNumber = items.at(-1)?.sequenceNumber ?? 1;
    return { items, nextCursor: lastSequenceNumber > 1 ? String(lastSequenceNumber) : null };
  },
});

export const getPayoutBatch = defineQuery({
  name: 'getPayoutBatch',
  roles: ['admin'],
  run: ({ db, request }) => readPayoutBatch(db, request.batchId),
});
