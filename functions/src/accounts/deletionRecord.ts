import type { Role } from '@skaftin/domain/accounts';
import { getCollection, type Database, type Expiring } from '../database/database';

/**
 * Replaces the `users` document in one transaction. It lets an interrupted deletion resume, and
 * stops an ID token, which outlives its login by up to an hour, from registering again.
 */
export interface DeletionRecord extends Partial<Expiring> {
  userId: string;
  /** `null` for a login that never finished registration. */
  role: Role | null;
  forfeitedCents: number;
  isComplete: boolean;
}

export function getDeletionCollection(db: Database) {
  return getCollection<DeletionRecord>(db.firestore, 'accountDeletions');
}
