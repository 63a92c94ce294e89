import { RefusalError } from '@skaftin/domain/refusals';
import type { Card, RosterRow } from '@skaftin/domain/roster';
import type { CardIdentifier } from '@skaftin/domain/studentIdentifier';
import { getCancelRefusalCode, getIssueRefusalCode } from '@skaftin/domain/vouchers';
import type { Call } from '../calls/call';
import { defineMutation, type Mutation } from '../calls/defineMutation';
import { defineQuery } from '../calls/defineQuery';
import { readDocuments } from '../database/readDocuments';
import { getLookupReference, requireStudentId } from '../students/cardLookup';
import { requireActiveStudent } from '../students/requireActiveStudent';
import {
  cancelStudentVoucher,
  getIssueConditions,
  getVoucherReferences,
  issueStudentVoucher,
} from './voucherOperations';

interface CardRequest {
  student: CardIdentifier;
}

export const previewCardVoucher = defineQuery({
  name: 'previewCardVoucher',
  roles: ['scanner'],
  async run(call) {
    const { lookup } = await readDocuments(call, getLookupReferences(call));
    const documents = await readStudentDocuments(call, lookup);
    const { profile, voucher } = documents;
    const conditions = getIssueConditions(call, documents);
    return {
      fullName: profile.fullName,
      studentNumber: profile.studentNumber,
      residenceId: profile.residenceId,
      diningPlanName: conditions.diningPlan?.name ?? null,
      voucher,
      issueRefusalCode: getIssueRefusalCode(conditions),
      cancelRefusalCode: getCancelRefusalCode(voucher, conditions.settings, call.dateTime.time),
    };
  },
});

export const issueVoucherByCard = defineMutation({
  name: 'issueVoucherByCard',
  roles: ['scanner'],
  getReferences: getLookupReferences,
  async apply(mutation, { lookup }) {
    const documents = await readStudentDocuments(mutation, lookup);
    return issueStudentVoucher(mutation, documents.profile.userId, documents);
  },
});

export const cancelVoucherByCard = defineMutation({
  name: 'cancelVoucherByCard',
  roles: ['scanner'],
  getReferences: getLookupReferences,
  async apply(mutation, { lookup }) {
    return cancelStudentVoucher(mutation, await readStudentDocuments(mutation, lookup));
  },
});

function getLookupReferences({ db, request }: Call<CardRequest>) {
  return { lookup: getLookupReference(db, request.student) };
}

async function readStudentDocuments(
  call: Call<CardRequest> | Mutation<CardRequest>,
  lookup: Card | RosterRow | null,
) {
  const studentId = requireStudentId(call.request.student, lookup);
  const { student, profile, ...documents } = await readDocuments(call, {
    student: call.db.users.doc(studentId),
    ...getVoucherReferences(call, studentId),
  });
  requireActiveStudent(student);
  if (!profile) throw new RefusalError('student_not_registered', 'the student has no profile');
  return { ...documents, profile };
}
