import { findClosedRange, includesMeal, type DiningPlan, type Settings } from './campus';
import type { CampusDate, CampusDateTime, CampusTime, EpochMs } from './campusTime';

export type VoucherIssuer = 'self' | 'scanner';

/** One document per student and date. Issuing again after a cancellation overwrites it. */
export interface Voucher {
  id: string;
  studentId: string;
  date: CampusDate;
  valueCents: number;
  spentCents: number;
  status: 'active' | 'cancelled';
  issuedBy: VoucherIssuer;
  issuerId: string;
  createdAt: EpochMs;
  cancelledAt: EpochMs | null;
}

export type IssueRefusalCode =
  'campus_closed' | 'not_eligible' | 'cutoff_passed' | 'already_issued' | 'lunch_already_admitted';

export type CancelRefusalCode = 'no_active_voucher' | 'partly_spent' | 'cutoff_passed';

export interface IssueConditions {
  issuedBy: VoucherIssuer;
  dateTime: CampusDateTime;
  settings: Settings;
  diningPlan: DiningPlan | null;
  voucher: Voucher | null;
  hasLunchAdmission: boolean;
}

export function getVoucherId(studentId: string, date: CampusDate): string {
  return `${studentId}_${date}`;
}

export function isBeforeCutoff(settings: Settings, time: CampusTime): boolean {
  return time < settings.cutoffTime;
}

export function getUnspentCents(voucher: Voucher | null): number {
  return voucher?.status === 'active' ? voucher.valueCents - voucher.spentCents : 0;
}

/** Returns the first rule that forbids issuing a voucher, or `null` when issuing is allowed. */
export function getIssueRefusalCode(conditions: IssueConditions): IssueRefusalCode | null {
  const { issuedBy, dateTime, settings, diningPlan, voucher, hasLunchAdmission } = conditions;
  if (findClosedRange(settings, dateTime.date)) return 'campus_closed';
  if (!diningPlan?.lunchVoucherEligible) return 'not_eligible';
  if (!includesMeal(diningPlan, 'lunch', dateTime.date)) return 'not_eligible';
  if (issuedBy === 'self' && !isBeforeCutoff(settings, dateTime.time)) return 'cutoff_passed';
  if (voucher?.status === 'active') return 'already_issued';
  if (settings.voucherReplacesLunch && hasLunchAdmission) return 'lunch_already_admitted';
  return null;
}

/** Returns the first rule that forbids cancelling `voucher`, or `null` when that is allowed. */
export function getCancelRefusalCode(
  voucher: Voucher | null,
  settings: Settings,
  time: CampusTime,
): CancelRefusalCode | null {
  if (voucher?.status !== 'active') return 'no_active_voucher';
  if (voucher.spentCents > 0) return 'partly_spent';
  if (!isBeforeCutoff(settings, time)) return 'cutoff_passed';
  return null;
}
