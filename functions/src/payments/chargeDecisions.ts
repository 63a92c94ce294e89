import { isOverdue, type Payment } from '@skaftin/domain/payments';
import { RefusalError } from '@skaftin/domain/refusals';
import type { Call } from '../calls/call';
import { defineMutation, type Mutation } from '../calls/defineMutation';
import { readDocuments } from '../database/readDocuments';
import { requireWallet } from '../ledger/ledgerReads';
import { getChargeLockReference, releaseChargeLock } from './chargeLocks';
import { requireActiveMerchant } from './merchants';
import { getSettlementReferences, settlePayment } from './settlement';

type UnpaidOutcome = Pick<Payment, 'status' | 'declineReason'>;

const EXPIRED: UnpaidOutcome = { status: 'expired', declineReason: null };
const CANCELLED: UnpaidOutcome = { status: 'cancelled', declineReason: null };
const DECLINED_BY_STUDENT: UnpaidOutcome = {
  status: 'declined',
  declineReason: 'student_declined',
};
const DECLINED_FOR_FUNDS: UnpaidOutcome = {
  status: 'declined',
  declineReason: 'insufficient_funds',
};

export const approvePayment = defineMutation({
  name: 'approvePayment',
  roles: ['student'],
  getReferences: (call) => ({ ...getChargeReferences(call), ...getSettlementReferences(call) }),
  async apply(mutation, documents) {
    const { db, now } = mutation;
    const charge = requireOwnPayment(mutation, documents.payment);
    const { balanceCents } = requireWallet(documents.wallet);
    if (charge.status !== 'pending') return { payment: charge, balanceCents };
    // Unpaid outcomes are returned, because a throw would roll back the new status.
    if (isOverdue(charge, now)) {
      return { payment: writeOutcome(mutation, charge, EXPIRED), balanceCents };
    }

    const { merchant, lock } = await readDocuments(mutation, {
      merchant: db.users.doc(charge.merchantId),
      lock: getChargeLockReference(db, charge),
    });
    requireActiveMerchant(merchant);
    releaseChargeLock(mutation, charge, lock);
    if (charge.amountCents > balanceCents) {
      return { payment: writeOutcome(mutation, charge, DECLINED_FOR_FUNDS), balanceCents };
    }
    return settlePayment(mutation, charge, documents);
  },
  getSubjectId: ({ payment }) => payment.studentId,
});

export const declinePayment = defineMutation({
  name: 'declinePayment',
  roles: ['student'],
  getReferences: getChargeReferences,
  apply: (mutation, { payment }) => endUnpaidCharge(mutation, payment, DECLINED_BY_STUDENT),
  getSubjectId: ({ payment }) => payment.studentId,
});

export const cancelCharge = defineMutation({
  name: 'cancelCharge',
  roles: ['merchant'],
  getReferences: getChargeReferences,
  apply: (mutation, { payment }) => endUnpaidCharge(mutation, payment, CANCELLED),
  getSubjectId: ({ payment }) => payment.studentId,
});

function getChargeReferences({ db, request }: Call<{ paymentId: string }>) {
  return { payment: db.payments.doc(request.paymentId) };
}

function requireOwnPayment({ callerId }: Call, payment: Payment | null): Payment {
  if (!payment || (payment.studentId !== callerId && payment.merchantId !== callerId)) {
    throw new RefusalError('not_found', "paymentId matches none of the caller's payments");
  }
  return payment;
}

async function endUnpaidCharge(
  mutation: Mutation,
  payment: Payment | null,
  outcome: UnpaidOutcome,
) {
  const charge = requireOwnPayment(mutation, payment);
  if (charge.status !== 'pending') return { payment: charge };
  if (isOverdue(charge, mutation.now)) return { payment: writeOutcome(mutation, charge, EXPIRED) };

  const { lock } = await readDocuments(mutation, {
    lock: getChargeLockReference(mutation.db, charge),
  });
  releaseChargeLock(mutation, charge, lock);
  return { payment: writeOutcome(mutation, charge, outcome) };
}

function writeOutcome(
  { db, transaction }: Mutation,
  charge: Payment,
  outcome: UnpaidOutcome,
): Payment {
  transaction.update(db.payments.doc(charge.id), outcome);
  return { ...charge, ...outcome };
}
