import { isWeekend } from '@skaftin/domain/campusTime';
import {
  getCancelRefusalCode,
  getIssueRefusalCode,
  getUnspentCents,
  type IssueRefusalCode,
  type Voucher,
} from '@skaftin/domain/vouchers';
import type { StudentDay } from '@/src/hooks/vouchers/useStudentDay';
import { getVoucherSummary, type VoucherSummary } from './voucherSummary';

export interface VoucherCardContent {
  summary: VoucherSummary;
  note: string | null;
  action: 'request' | 'cancel' | 'disabledRequest' | null;
}

export function getVoucherCardContent(day: StudentDay): VoucherCardContent {
  const { voucher, settings, dateTime, admissions } = day;
  const hasLunchAdmission = admissions.some(({ meal }) => meal === 'lunch');
  const refusalCode = getIssueRefusalCode({ ...day, issuedBy: 'self', hasLunchAdmission });
  const summary = getVoucherSummary(voucher);

  if (refusalCode === null) {
    return {
      summary: { ...summary, tone: 'accent' },
      note: getReplacementNote(day),
      action: 'request',
    };
  }
  if (getCancelRefusalCode(voucher, settings, dateTime.time) === null) {
    return { summary, note: getReplacementNote(day), action: 'cancel' };
  }
  return {
    summary,
    note:
      voucher?.status === 'active'
        ? (getSpentNote(voucher) ?? getReplacementNote(day))
        : getRefusalNote(refusalCode, day),
    action: refusalCode === 'cutoff_passed' ? 'disabledRequest' : null,
  };
}

function getReplacementNote({ settings }: StudentDay): string | null {
  return settings.voucherReplacesLunch
    ? "A voucher replaces today's lunch in the dining hall."
    : null;
}

function getSpentNote(voucher: Voucher): string | null {
  if (voucher.spentCents === 0) return null;
  return getUnspentCents(voucher) > 0
    ? "You've spent some of it, so it can't be cancelled."
    : "You've spent all of today's voucher.";
}

function getRefusalNote(code: IssueRefusalCode, { diningPlan, dateTime }: StudentDay) {
  if (code === 'campus_closed') return 'There are no vouchers while dining is closed.';
  if (code === 'lunch_already_admitted') {
    return "You had lunch in a dining hall, so there's no voucher today.";
  }
  if (code !== 'not_eligible') return null;
  if (!diningPlan) return "You don't have a dining plan. Contact the residence office.";
  return diningPlan.lunchVoucherEligible && diningPlan.isWeekdayOnly && isWeekend(dateTime.date)
    ? 'Your dining plan covers weekdays only.'
    : "Your dining plan doesn't include lunch vouchers.";
}
