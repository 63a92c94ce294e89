import { findOpenMeal, getDate, isClosed } from './calendar';
import { checkRefusals } from './refusal';
import type { Model } from './state';
import { hasActiveVoucher, hasAdmission, identifyStudent, isMealInPlan } from './students';

const QR_TOKEN_TTL_MS = 30_000;

export const admissionRules = {
  issueQrToken,
  admitStudent: (model, { qrPayload, ...request }) =>
    admitStudent(model, { ...request, student: { method: 'qr', text: qrPayload } }),
  admitStudentByCard: admitStudent,
};

function issueQrToken(model: Model, { callerId, generatedId }) {
  const expiresAt = model.now + QR_TOKEN_TTL_MS;
  model.qrTokens.set(generatedId, { studentId: callerId, expiresAt });
  return { token: { userId: callerId, expiresAt } };
}

function admitStudent(model: Model, { student, meal, residenceId }) {
  const { method } = student;
  const { studentId, isCodeExpired } = identifyStudent(model, student);
  const { isCardAdmissionEnabled, voucherReplacesLunch } = model.settings;
  checkRefusals({
    card_admission_disabled: method !== 'qr' && !isCardAdmissionEnabled,
    expired_code: isCodeExpired,
    student_inactive: model.suspendedIds.has(studentId),
    campus_closed: isClosed(model),
    not_eligible: !isMealInPlan(model, studentId, meal),
    outside_meal_time: findOpenMeal(model) !== meal,
    already_admitted: hasAdmission(model, studentId, meal),
    voucher_replaces_lunch:
      meal === 'lunch' && voucherReplacesLunch && hasActiveVoucher(model, studentId),
  });

  model.admissions.push({ studentId, residenceId, date: getDate(model.now), meal, method });
  return {};
}
