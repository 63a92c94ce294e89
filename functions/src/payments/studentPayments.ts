import { abbreviateName } from '@skaftin/domain/payments';
import { RefusalError } from '@skaftin/domain/refusals';
import type { Call } from '../calls/call';
import { defineMutation } from '../calls/defineMutation';
import { defineQuery } from '../calls/defineQuery';
import { createVoidedRecord, getIdempotencyReference } from '../calls/idempotency';
import { readDocuments } from '../database/readDocuments';
import { getWalletReference, requireWallet } from '../ledger/ledgerReads';
import { createPendingPayment } from './createPendingPayment';
import { requireActiveMerchant } from './merchants';
import { getSettlementReferences, settlePayment } from './settlement';

type KeyedCall = Call<{ idempotencyKey: string }>;

export const createPayment = defineMutation({
  name: 'createPayment',
  roles: ['student'],
  getReferences: (call) => ({
    ...getSettlementReferences(call),
    merchant: call.db.users.doc(call.request.merchantId),
    profile: call.db.studentProfiles.doc(call.callerId),
    existingPayment: getPaymentReference(call),
  }),
  apply(mutation, { merchant, profile, existingPayment, ...documents }) {
    const { caller, request, now } = mutation;
    if (existingPayment) {
      throw new RefusalError('idempotency_key_reused', 'idempotencyKey already has a payment');
    }
    const payment = createPendingPayment(
      {
        ...requireActiveMerchant(merchant),
        id: getPaymentReference(mutation).id,
        initiator: 'student',
        amountCents: request.amountCents,
        studentId: caller.id,
        studentName: abbreviateName(profile?.fullName ?? caller.registeredName),
      },
      now,
    );
    return settlePayment(mutation, payment, documents);
  },
  getSubjectId: ({ payment }) => payment.studentId,
});

export const resolvePaymentOutcome = defineQuery({
  name: 'resolvePaymentOutcome',
  roles: ['student'],
  run(call) {
    const { db, callerId, now } = call;
    return db.firestore.runTransaction(async (transaction) => {
      const { payment, wallet } = await readDocuments(
        { db, transaction },
        { payment: getPaymentReference(call), wallet: getWalletReference(db, callerId) },
      );
      if (payment) return { result: { payment, balanceCents: requireWallet(wallet).balanceCents } };

      transaction.set(getRecordReference(call), createVoidedRecord(now));
      return { result: null };
    });
  },
});

function getRecordReference(call: KeyedCall) {
  return getIdempotencyReference(call, 'createPayment', call.request.idempotencyKey);
}

/** The payment shares its record's id, so the key still finds it after the record's TTL. */
function getPaymentReference(call: KeyedCall) {
  return call.db.payments.doc(getRecordReference(call).id);
}
