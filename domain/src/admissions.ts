import type { Meal } from './campus';
import type { CampusDate, EpochMs } from './campusTime';
import type { IdentificationMethod } from './studentIdentifier';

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

export function getAdmissionId(studentId: string, date: CampusDate, meal: Meal): string {
  return `${studentId}_${date}_${meal}`;
}

export function getAdmissionCountsId(residenceId: string, date: CampusDate): string {
  return `${residenceId}_${date}`;
}
