import { RefusalError } from '@skaftin/domain/refusals';
import { MAX_PAYOUT_BATCH_SIZE, type PayoutBatch } from '@skaftin/domain/withdrawals';
import { getCollection, type Database } from '../database/database';
import { readQuery } from '../database/readDocuments';

export function getBatchCollection(db: Database) {
  return getCollection<PayoutBatch>(db.firestore, 'payoutBatches');
}

/** The members of the next batch: the oldest accepted withdrawals that are in no batch. */
export function queryUnbatchedWithdrawals(db: Database) {
  return db.withdrawals
    .where('status', '==', 'processing')
    .where('batchId', '==', null)
    .orderBy('createdAt')
    .limit(MAX_PAYOUT_BATCH_SIZE);
}

export async function readPayoutBatch(db: Database, batchId: string) {
  const [batchSnapshot, withdrawals] = await Promise.all([
    getBatchCollection(db).doc(batchId).get(),
    readQuery(
      db.withdrawals
        .where('batchId', '==', batchId)
        .orderBy('createdAt')
        .limit(MAX_PAYOUT_BATCH_SIZE),
    ),
  ]);
  const batch = batchSnapshot.data();
  if (!batch) throw new RefusalError('not_found', `batchId ${batchId} does not exist`);
  return { batch, withdrawals };
}
