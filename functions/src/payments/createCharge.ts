import type { CallableRequest } from '@skaftin/domain/callables';
import { abbreviateName } from '@skaftin/domain/payments';
import type { QrToken } from '@skaftin/domain/qrPayload';
import type { Card, RosterRow } from '@skaftin/domain/roster';
import type { Call } from '../calls/call';
import { defineMutation } from '../calls/defineMutation';
import { readDocuments, type ReadableReference } from '../database/readDocuments';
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

type ChargeCall = Call<CallableRequest<'createCharge'>>;
type Identification = QrToken | Card | RosterRow;

/** Funds are not checked here: a refusal would tell the merchant about the student's balance. */
export const createCharge = defineMutation({
  name: 'createCharge',
  roles: ['merchant'],
  getReferences: (call) => ({ identification: getIdentificationReference(call) }),
  async apply(mutation, { identification }) {
    const { db, transaction, caller, request, now } = mutation;
    const studentId = identifyStudent(mutation, identification);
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
});

function getIdentificationReference({
  db,
  request,
}: ChargeCall): ReadableReference<Identification> {
  const { method, text } = request.student;
  return method === 'qr'
    ? getQrTokenReference(db, requireStudentPayload(text))
    : getLookupReference(db, { method, text });
}

function identifyStudent({ request, now }: ChargeCall, document: Identification | null): string {
  const { method, text } = request.student;
  const isToken = document !== null && 'nonce' in document;
  return method === 'qr'
    ? requireUnexpiredToken(isToken ? document : null, now).userId
    : requireStudentId({ method, text }, isToken ? null : document);
}
