import type { EpochMs } from './campusTime';

export const ROLES = ['student', 'scanner', 'merchant', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export type AccountStatus = 'pending' | 'active' | 'rejected' | 'suspended';

export interface User {
  id: string;
  email: string;
  /** The roster's number once the account is linked; until then, an unverified claim. */
  studentNumber: string | null;
  role: Role;
  emailVerified: boolean;
  status: AccountStatus;
  /** The only field that a client can write, so it is never shown to another user. */
  displayName: string;
  /** The name given at registration, which admins see. */
  registeredName: string;
  shopName: string | null;
  searchTerms: string[];
  createdAt: EpochMs;
}

/** A copy of the linked roster row, keyed by user id so that one batched read can include it. */
export interface StudentProfile {
  userId: string;
  studentNumber: string;
  fullName: string;
  residenceId: string;
  diningPlanId: string | null;
  cardCode: string | null;
}
