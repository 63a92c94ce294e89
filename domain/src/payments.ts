import { SECOND_MS, type CampusDate, type EpochMs } from './campusTime';

export const CHARGE_TTL_MS = 120 * SECOND_MS;

export type PaymentStatus = 'pending' | 'approved' | 'declined' | 'expired' | 'cancelled';

/** Readable by both parties, so it never holds a balance. */
export interface Payment {
  id: string;
  studentId: string;
  merchantId: string;
  amountCents: number;
  initiator: 'student' | 'merchant';
  status: PaymentStatus;
  declineReason: 'student_declined' | 'insufficient_funds' | null;
  /** The short code that both parties see, such as `7K4-M9Q`. */
  reference: string;
  shopName: string;
  /** First name and initial, or `null` once the student has deleted their account. */
  studentName: string | null;
  /** The voucher that was active on the date of approval. */
  voucherId: string | null;
  /** What this payment added to that voucher's `spentCents`, before any refund. */
  voucherSpentCents: number;
  refundedCents: number;
  createdAt: EpochMs;
  expiresAt: EpochMs;
  approvedAt: EpochMs | null;
}

/** A merchant's totals for one date, incremented with each payment and refund. */
export interface DailyRevenue {
  merchantId: string;
  date: CampusDate;
  paymentCount: number;
  paymentCents: number;
  refundCents: number;
}

export function getDailyRevenueId(merchantId: string, date: CampusDate): string {
  return `${merchantId}_${date}`;
}

/** The stored status can lag by a minute, so this decides whether a charge has expired. */
export function isOverdue({ status, expiresAt }: Payment, now: EpochMs): boolean {
  return status === 'pending' && now >= expiresAt;
}

/** Returns the first name and surname initial. A lower-case particle (`van`) starts a surname. */
export function abbreviateName(fullName: string): string {
  const [firstName = '', ...otherNames] = fullName.trim().split(/\s+/);
  const [initial] = otherNames.find((name) => /^\p{Ll}/u.test(name)) ?? otherNames.at(-1) ?? '';
  return initial ? `${firstName} ${initial.toUpperCase()}.` : firstName;
}
