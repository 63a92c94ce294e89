import type { EpochMs } from './campusTime';

export type AuditCategory = 'account' | 'roster' | 'settings' | 'payout';

export interface ImportTotals {
  addedCount: number;
  changedCount: number;
  removedPlanCount: number;
}

export interface AuditEvent {
  id: string;
  adminId: string;
  category: AuditCategory;
  /** A sentence for admins. It names no person, so that deleting an account leaves it valid. */
  summary: string;
  /** The affected account, whose name is resolved when the log is read. */
  userId?: string;
  /** The affected roster row. */
  studentNumber?: string;
  /** Present on a roster import, whose event is updated as each chunk is applied. */
  importTotals?: ImportTotals;
  createdAt: EpochMs;
}

/** An event with current names. A name is `null` once its account has been deleted. */
export interface AuditLogEntry extends AuditEvent {
  adminName: string | null;
  subjectName: string | null;
}
