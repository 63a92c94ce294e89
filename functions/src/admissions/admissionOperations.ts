import {
  getAdmissionCountsId,
  getAdmissionId,
  getAdmissionRefusalCode,
  type Admission,
} from '@skaftin/domain/admissions';
import type { AdmittedStudent } from '@skaftin/domain/callables/admissions';
import { RefusalError, type RefusalDetails } from '@skaftin/domain/refusals';
import type { IdentificationMethod } from '@skaftin/domain/studentIdentifier';
import { getVoucherId } from '@skaftin/domain/vouchers';
import { FieldValue } from 'firebase-admin/firestore';
import type { Call } from '../calls/call';
import type { Mutation } from '../calls/defineMutation';
import type { Documents } from '../database/readDocuments';
import { findDiningPlan, requireSettings } from '../settings/campusConfiguration';

type AdmissionRequest = Pick<Admission, 'residenceId' | 'meal'>;
type AdmissionDocuments = Documents<ReturnType<typeof getAdmissionReferences>>;

export function getAdmissionReferences(
  { db, request, dateTime }: Call<AdmissionRequest>,
  studentId: string,
) {
  return {
    settings: db.settings,
    diningPlans: db.diningPlanCatalogue,
    mealWindow: db.mealWindows.doc(request.meal),
    residence: db.residences.doc(request.residenceId),
    student: db.users.doc(studentId),
    profile: db.studentProfiles.doc(studentId),
    voucher: db.vouchers.doc(getVoucherId(studentId, dateTime.date)),
    earlierAdmission: db.admissions.doc(getAdmissionId(studentId, dateTime.date, request.meal)),
  };
}

/** Records the admission, or throws the `RefusalError` of the first rule that forbids it. */
export function grantAdmission(
  mutation: Mutation<AdmissionRequest>,
  method: IdentificationMethod,
  documents: AdmissionDocuments,
): AdmittedStudent {
  const { request, dateTime } = mutation;
  const { mealWindow, residence, student, profile, voucher, earlierAdmission } = documents;
  if (!residence) {
    throw new RefusalError('not_found', `residenceId ${request.residenceId} does not exist`);
  }
  if (!mealWindow) {
    throw new RefusalError('campus_not_configured', `meal ${request.meal} has no window`);
  }

  const diningPlan = findDiningPlan(documents.diningPlans, profile);
  const refusalCode = getAdmissionRefusalCode({
    dateTime,
    settings: requireSettings(documents.settings),
    mealWindow,
    isStudentActive: student?.status === 'active',
    diningPlan,
    voucher,
    hasEarlierAdmission: earlierAdmission !== null,
  });
  if (refusalCode) {
    const message = `cannot admit the student to ${request.meal} on ${dateTime.date}`;
    throw new RefusalError(refusalCode, message, getRefusalDetails(documents));
  }
  if (!profile || !diningPlan) throw new Error('an eligible student must have a dining plan');

  writeAdmission(mutation, profile.userId, method);
  const { fullName, residenceId } = profile;
  return { fullName, residenceId, diningPlanName: diningPlan.name };
}

function getRefusalDetails({ profile, earlierAdmission }: AdmissionDocuments): RefusalDetails {
  const studentName = profile?.fullName;
  if (!earlierAdmission) return { studentName };
  const { createdAt, residenceId } = earlierAdmission;
  return { studentName, firstAdmission: { createdAt, residenceId } };
}

function writeAdmission(
  { db, transaction, request, callerId, now, dateTime }: Mutation<AdmissionRequest>,
  studentId: string,
  method: IdentificationMethod,
): void {
  const { residenceId, meal } = request;
  const { date } = dateTime;
  const id = getAdmissionId(studentId, date, meal);
  transaction.create(db.admissions.doc(id), {
    id,
    studentId,
    scannerId: callerId,
    residenceId,
    meal,
    date,
    method,
    createdAt: now,
  });
  // An increment needs no read, so concurrent scans at one residence do not conflict.
  transaction.set(
    db.admissionCounts.doc(getAdmissionCountsId(residenceId, date)),
    { residenceId, date, [meal]: FieldValue.increment(1) },
    { merge: true },
  );
}
