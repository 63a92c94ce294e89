import type { AuditEvent } from '@skaftin/domain/audit';
import type { TransactionContext } from '../database/transactionContext';

/** Records an admin's change in the transaction that makes it. */
export function recordAuditEvent(
  { db, transaction, now, callerId }: TransactionContext & { callerId: string },
  event: Omit<AuditEvent, 'id' | 'adminId' | 'createdAt'>,
): void {
  const reference = db.auditEvents.doc();
  transaction.create(reference, { ...event, id: reference.id, adminId: callerId, createdAt: now });
}
