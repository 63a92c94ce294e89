import type { ImportTotals } from '@skaftin/domain/audit';
import type { RosterImportResult } from '@skaftin/domain/callables/roster';
import { formatCount, formatQuantity } from '@skaftin/domain/money';
import type { Mutation } from '../calls/defineMutation';

const EMPTY_TOTALS: ImportTotals = { addedCount: 0, changedCount: 0, removedPlanCount: 0 };

/** Adds a chunk's `result` to the one audit event of its import, which is stored under `importId`. */
export function auditImportedChunk(
  { db, transaction, callerId, now }: Mutation,
  importId: string,
  result: RosterImportResult,
  earlierTotals = EMPTY_TOTALS,
): void {
  if (result.addedCount + result.changedCount + result.removedPlanCount === 0) return;

  const importTotals = {
    addedCount: earlierTotals.addedCount + result.addedCount,
    changedCount: earlierTotals.changedCount + result.changedCount,
    removedPlanCount: earlierTotals.removedPlanCount + result.removedPlanCount,
  };
  transaction.set(db.auditEvents.doc(importId), {
    id: importId,
    adminId: callerId,
    category: 'roster',
    summary: describeImport(importTotals),
    importTotals,
    createdAt: now,
  });
}

function describeImport({ addedCount, changedCount, removedPlanCount }: ImportTotals): string {
  return removedPlanCount > 0
    ? `Removed the dining plan of ${formatQuantity(removedPlanCount, 'student')} not in the roster file`
    : `Imported roster rows: ${formatCount(addedCount)} added, ${formatCount(changedCount)} changed`;
}
