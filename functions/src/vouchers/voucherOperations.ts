import { getAdmissionId } from '@skaftin/domain/admissions';
import { RefusalError } from '@skaftin/domain/refusals';
import {
  getCancelRefusalCode,
  getIssueRefusalCode,
  getVoucherId,
  type IssueConditions,
  type Voucher,
} from '@skaftin/domain/vouchers';
import type { Call } from '../calls/call';
import type { Mutation } from '../calls/defineMutation';
import type { AuthorisedCall } from '../calls/defineQuery';
import type { Documents } from '../database/readDocuments';
import { getWalletReference, requireWallet } from '../ledger/ledgerReads';
import { creditWallet, debitWallet } from '../ledger/posting';
import { findDiningPlan, requireSettings } from '../settings/campusConfiguration';

type VoucherDocuments = Documents<ReturnType<typeof getVoucherReferences>>;

export function getVoucherReferences({ db, dateTime }: Call, studentId: string) {
  return {
    settings: db.settings,
    diningPlans: db.diningPlanCatalogue,
    profile: db.studentProfiles.doc(studentId),
    wallet: getWalletReference(db, studentId),
    voucher: db.vouchers.doc(getVoucherId(studentId, dateTime.date)),
    lunchAdmission: db.admissions.doc(getAdmissionId(studentId, dateTime.date, 'lunch')),
  };
}

export function getIssueConditions(
  { caller, dateTime }: AuthorisedCall,
  { settings, diningPlans, profile, voucher, lunchAdmission }: VoucherDocuments,
): IssueConditions {
  return {
    issuedBy: caller.role === 'student' ? 'self' : 'scanner',
    dateTime,
    settings: requireSettings(settings),
    diningPlan: findDiningPlan(diningPlans, profile),
    voucher,
    hasLunchAdmission: lunchAdmission !== null,
  };
}

export function issueStudentVoucher(
  mutation: Mutation,
  studentId: string,
  documents: VoucherDocuments,
): { voucher: Voucher } {
  const { db, transaction, callerId, now, dateTime } = mutation;
  const conditions = getIssueConditions(mutation, documents);
  const refusalCode = getIssueRefusalCode(conditions);
  if (refusalCode) {
    throw new RefusalError(refusalCode, `cannot issue a voucher for ${dateTime.date}`);
  }

  const voucher: Voucher = {
    id: getVoucherId(studentId, dateTime.date),
    studentId,
    date: dateTime.date,
    valueCents: conditions.settings.voucherValueCents,
    spentCents: 0,
    status: 'active',
    issuedBy: conditions.issuedBy,
    issuerId: callerId,
    createdAt: now,
    cancelledAt: null,
  };
  transaction.set(db.vouchers.doc(voucher.id), voucher);
  creditWallet(mutation, studentId, {
    kind: 'voucher_credit',
    amountCents: voucher.valueCents,
    refId: voucher.id,
    issuedBy: voucher.issuedBy,
  });
  return { voucher };
}

export function cancelStudentVoucher(
  mutation: Mutation,
  { settings, wallet, voucher }: VoucherDocuments,
): { voucher: Voucher } {
  const { db, transaction, now, dateTime } = mutation;
  if (!voucher) {
    throw new RefusalError('no_active_voucher', `no voucher exists for ${dateTime.date}`);
  }
  const refusalCode = getCancelRefusalCode(voucher, requireSettings(settings), dateTime.time);
  if (refusalCode) {
    throw new RefusalError(refusalCode, `cannot cancel the voucher for ${dateTime.date}`);
  }

  const cancelledVoucher: Voucher = { ...voucher, status: 'cancelled', cancelledAt: now };
  transaction.set(db.vouchers.doc(voucher.id), cancelledVoucher);
  debitWallet(mutation, requireWallet(wallet), {
    kind: 'voucher_cancel',
    amountCents: voucher.valueCents,
    refId: voucher.id,
  });
  return { voucher: cancelledVoucher };
}
