import type { EpochMs } from '@skaftin/domain/campusTime';
import type { Payment } from '@skaftin/domain/payments';
import { RefusalError } from '@skaftin/domain/refusals';
import { Timestamp } from 'firebase-admin/firestore';
import { getCollection, type Database, type Expiring } from '../database/database';
import type { TransactionContext } from '../database/transactionContext';

/**
 * Limits a merchant to one pending charge per student. It lapses with its charge, so code that
 * ends a charge without releasing the lock (expiry, account deletion) blocks nothing for longer.
 */
interface ChargeLock extends Expiring {
  paymentId: string;
  expiresAt: EpochMs;
}

export function getChargeLockReference(
  db: Database,
  { merchantId, studentId }: Pick<Payment, 'merchantId' | 'studentId'>,
) {
  return getCollection<ChargeLock>(db.firestore, 'chargeLocks').doc(`${merchantId}_${studentId}`);
}

export function acquireChargeLock(
  { db, transaction, now }: TransactionContext,
  charge: Payment,
  currentLock: ChargeLock | null,
): void {
  if (currentLock && now < currentLock.expiresAt) {
    throw new RefusalError('charge_already_pending', `payment ${currentLock.paymentId} is pending`);
  }
  transaction.set(getChargeLockReference(db, charge), {
    paymentId: charge.id,
    expiresAt: charge.expiresAt,
    deleteAt: Timestamp.fromMillis(charge.expiresAt),
  });
}

/** Leaves `currentLock` in place when a newer charge has taken it over. */
export function releaseChargeLock(
  { db, transaction }: TransactionContext,
  charge: Payment,
  currentLock: ChargeLock | null,
): void {
  if (currentLock?.paymentId === charge.id) transaction.delete(getChargeLockReference(db, charge));
}
