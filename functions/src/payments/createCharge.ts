import { abbreviateName } from '@skaftin/domain/payments';
import { defineMutation } from '../calls/defineMutation';
import { readDocuments } from '../database/readDocuments';
import { getLookupReference, requireStudentId } from '../students/cardLookup';
import {
  getQrTokenReference,
  requireStudentPayload,
  requireUnexpiredToken,
} from '../students/qrTokenLookup';
import { requireActiveStudent } from '../students/requireActiveStudent';
import { acquireChargeLock, getChargeLockReference } from './chargeLocks';
import { createPendingPayment } from './createPendingPayment';
import { requireActiveMerchant } from './merchants';

/** Funds are not checked here: a refusal would tell the merchant about the student's balance. */
export const createCharge = defineMutation({
  name: 'createCharge',
  roles: ['merchant'],
  getReferences({ db, request }) {
    const { method, text } = request.student;
    return {
      token: method === 'qr' ? getQrTokenReference(db, requireStudentPayload(text)) : null,
      lookup: method === 'qr' ? null : getLookupReference(db, { method, text }),
    };
  },
  async apply(mutation, { token, lookup }) {
    const { db, transaction, caller, request, now } = mutation;
    const { method, text } = request.student;
    const studentId =
      method === 'qr'
        ? requireUnexpiredToken(token, now).userId
        : requireStudentId({ method, text }, lookup);
    const { student, profile, lock } = await readDocuments(mutation, {
      student: db.users.doc(studentId),
      profile: db.studentProfiles.doc(studentId),
      lock: getChargeLockReference(db, { merchantId: caller.id, studentId }),
    });
    const { registeredName } = requireActiveStudent(student);

    const payment = createPendingPayment(
      {
        ...requireActiveMerchant(caller),
        id: db.payments.doc().id,
        initiator: 'merchant',
        amountCents: request.amountCents,
        studentId,
        studentName: abbreviateName(profile?.fullName ?? registeredName),
      },
      now,
    );
    acquireChargeLock(mutation, payment, lock);
    transaction.create(db.payments.doc(payment.id), payment);
    return { payment };
  },
  getSubjectId: ({ payment }) => payment.studentId,
});
