import type { EpochMs } from './campusTime';

export type AuditCategory = 'account' | 'roster' | 'settings' | 'payout';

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
  createdAt: EpochMs;
}
