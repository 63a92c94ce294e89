import { getDate, hasReachedTime, isClosed } from './calendar';
import { checkRefusals } from './refusal';
import { postEntry, type Model } from './state';
import {
  findVoucher,
  getPlan,
  hasActiveVoucher,
  hasAdmission,
  identifyStudent,
  isMealInPlan,
} from './students';

export const voucherRules = {
  requestVoucher: (model, { callerId }) => issueVoucher(model, callerId, 'self'),
  cancelVoucher: (model, { callerId }) => cancelVoucher(model, callerId),
  issueVoucherByCard: (model, { student }) =>
    issueVoucher(model, identifyStudent(model, student).studentId, 'scanner'),
  cancelVoucherByCard: (model, { student }) =>
    cancelVoucher(model, identifyStudent(model, student).studentId),
};

function issueVoucher(model: Model, studentId: string, issuedBy: string) {
  const { voucherValueCents: valueCents, cutoffTime, voucherReplacesLunch } = model.settings;
  checkRefusals({
    student_inactive: model.suspendedIds.has(studentId),
    campus_closed: isClosed(model),
    not_eligible:
      !getPlan(model, studentId).lunchVoucherEligible || !isMealInPlan(model, studentId, 'lunch'),
    cutoff_passed: issuedBy === 'self' && hasReachedTime(model, cutoffTime),
    already_issued: hasActiveVoucher(model, studentId),
    lunch_already_admitted: voucherReplacesLunch && hasAdmission(model, studentId, 'lunch'),
  });

  const date = getDate(model.now);
  const voucher = { studentId, date, valueCents, spentCents: 0, status: 'active', issuedBy };
  const cancelledVoucher = findVoucher(model, studentId);
  model.vouchers = [...model.vouchers.filter((other) => other !== cancelledVoucher), voucher];
  postEntry(model, studentId, 'voucher_credit', valueCents);
  return { voucher };
}

function cancelVoucher(model: Model, studentId: string) {
  const voucher = findVoucher(model, studentId);
  checkRefusals({
    student_inactive: model.suspendedIds.has(studentId),
    no_active_voucher: voucher?.status !== 'active',
    partly_spent: voucher?.spentCents > 0,
    cutoff_passed: hasReachedTime(model, model.settings.cutoffTime),
  });

  voucher.status = 'cancelled';
  postEntry(model, studentId, 'voucher_cancel', -voucher.valueCents);
  return { voucher };
}
