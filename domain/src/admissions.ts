import {
  findClosedRange,
  getTimeRange,
  includesMeal,
  isWindowOpen,
  type DiningPlan,
  type Meal,
  type MealWindow,
  type Settings,
} from './campus';
import type { CampusDate, CampusDateTime, EpochMs } from './campusTime';
import type { IdentificationMethod } from './studentIdentifier';
import type { Voucher } from './vouchers';

export interface Admission {
  id: string;
  studentId: string;
  scannerId: string;
  residenceId: string;
  meal: Meal;
  date: CampusDate;
  method: IdentificationMethod;
  createdAt: EpochMs;
}

/** Admissions per meal at one residence on one date, incremented with each admission. */
export interface AdmissionCounts extends Partial<Record<Meal, number>> {
  residenceId: string;
  date: CampusDate;
}

/** The text of an entry code or student card, or a typed student number. */
export interface AdmissionScan {
  method: IdentificationMethod;
  text: string;
}

export interface AdmissionAttempt {
  /** Equal for two attempts that would record the same admission. */
  fingerprint: string;
  idempotencyKey: string;
  scan: AdmissionScan;
}

interface AdmissionConditions {
  dateTime: CampusDateTime;
  settings: Settings;
  mealWindow: MealWindow;
  isStudentActive: boolean;
  diningPlan: DiningPlan | null;
  voucher: Voucher | null;
  hasEarlierAdmission: boolean;
}

export function getAdmissionId(studentId: string, date: CampusDate, meal: Meal): string {
  return `${studentId}_${date}_${meal}`;
}

export function getAdmissionCountsId(residenceId: string, date: CampusDate): string {
  return `${residenceId}_${date}`;
}

/** Returns the first rule that forbids the admission, or `null` when it is allowed. */
export function getAdmissionRefusalCode(conditions: AdmissionConditions) {
  const { dateTime, settings, mealWindow, diningPlan, voucher } = conditions;
  if (!conditions.isStudentActive) return 'student_inactive';
  if (findClosedRange(settings, dateTime.date)) return 'campus_closed';
  if (!includesMeal(diningPlan, mealWindow.meal, dateTime.date)) return 'not_eligible';
  if (!isWindowOpen(mealWindow, dateTime)) return 'outside_meal_time';
  if (conditions.hasEarlierAdmission) return 'already_admitted';
  if (isReplacedByVoucher(mealWindow.meal, settings, voucher)) return 'voucher_replaces_lunch';
  return null;
}

export function isReplacedByVoucher(
  meal: Meal,
  settings: Settings,
  voucher: Voucher | null,
): boolean {
  return meal === 'lunch' && settings.voucherReplacesLunch && voucher?.status === 'active';
}

/** Returns the window that is open at `time`, or else the next one on `date`. */
export function findCurrentOrNextWindow(
  mealWindows: MealWindow[],
  { date, time }: CampusDateTime,
): MealWindow | undefined {
  const getEnd = (window: MealWindow) => getTimeRange(window, date).end;
  return mealWindows
    .filter((window) => time < getEnd(window))
    .sort((first, second) => getEnd(first).localeCompare(getEnd(second)))[0];
}
