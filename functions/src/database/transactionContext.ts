import type { EpochMs } from '@skaftin/domain/campusTime';
import type { Transaction } from 'firebase-admin/firestore';
import type { Database } from './database';

/** What a step of a transaction needs, whether a callable or a scheduled job runs it. */
export interface TransactionContext {
  db: Database;
  transaction: Transaction;
  now: EpochMs;
}
