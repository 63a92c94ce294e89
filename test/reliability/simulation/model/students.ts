import { getDate, isWeekend } from './calendar';
import type { Model } from './state';

export function identifyStudent(model: Model, { method, text }) {
  if (method === 'qr') {
    const { studentId, expiresAt } = model.qrTokens.get(text);
    return { studentId, isCodeExpired: model.now >= expiresAt };
  }
  const field = method === 'card' ? 'cardCode' : 'studentNumber';
  const { id } = model.students.find((student) => student[field] === text);
  return { studentId: id, isCodeExpired: false };
}

export function getPlan({ students }: Model, studentId: string) {
  return students.find(({ id }) => id === studentId).plan;
}

export function isMealInPlan(model: Model, studentId: string, meal: string): boolean {
  const { meals, isWeekdayOnly } = getPlan(model, studentId);
  return meals.includes(meal) && !(isWeekdayOnly && isWeekend(model));
}

export function findVoucher({ vouchers, now }: Model, studentId: string) {
  const date = getDate(now);
  return vouchers.find((voucher) => voucher.studentId === studentId && voucher.date === date);
}

export function hasActiveVoucher(model: Model, studentId: string): boolean {
  return findVoucher(model, studentId)?.status === 'active';
}

export function hasAdmission({ admissions, now }: Model, studentId: string, meal: string): boolean {
  const date = getDate(now);
  return admissions.some(
    (admission) =>
      admission.studentId === studentId && admission.date === date && admission.meal === meal,
  );
}
