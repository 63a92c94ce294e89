import { object, string } from 'yup';
import { MEALS, type Meal } from '../campus';
import { idSchema, scannedTextSchema } from '../fieldSchemas';
import type { QrToken } from '../qrPayload';
import { cardIdentifierSchema } from '../studentIdentifier';
import { createMutationSchema } from './contract';

/** An admission is also refused with the vouchers' `not_eligible` and `campus_closed`. */
export type AdmissionRefusalCode =
  'outside_meal_time' | 'already_admitted' | 'voucher_replaces_lunch' | 'card_admission_disabled';

const admissionFields = { residenceId: idSchema, meal: string<Meal>().oneOf(MEALS).required() };

export const admissionRequestSchemas = {
  issueQrToken: createMutationSchema({}),
  admitStudent: createMutationSchema({ ...admissionFields, qrPayload: scannedTextSchema }),
  admitStudentByCard: createMutationSchema({ ...admissionFields, student: cardIdentifierSchema }),
  getAdmissionCounts: object({ residenceId: idSchema }),
};

export interface AdmittedStudent {
  fullName: string;
  /** Where the student lives, which can differ from the residence that admitted them. */
  residenceId: string;
  diningPlanName: string;
}

export interface AdmissionResponses {
  issueQrToken: { token: QrToken };
  admitStudent: AdmittedStudent;
  admitStudentByCard: AdmittedStudent;
  /** Today's admissions at the residence. */
  getAdmissionCounts: Record<Meal, number>;
}
