import type { Payment } from '@skaftin/domain/payments';
import { getRefundableCents, getRestoredVoucherCents } from '@skaftin/domain/refunds';
import { RefusalError } from '@skaftin/domain/refusals';
import { FieldValue } from 'firebase-admin/firestore';
import { defineMutation } from '../calls/defineMutation';
import { readDocuments } from '../database/readDocuments';
import type { TransactionContext } from '../database/transactionContext';
import { getWalletReference, requireWallet } from '../ledger/ledgerReads';
import { creditWallet, debitWallet, type Posting } from '../ledger/posting';
import { incrementDailyRevenue } from '../payments/dailyRevenue';

export const refundPayment = defineMutation({
  name: 'refundPayment',
  roles: ['merchant'],
  getReferences: ({ db, callerId, request }) => ({
    payment: db.payments.doc(request.paymentId),
    wallet: getWalletReference(db, callerId),
  }),
  async apply(mutation, { payment, wallet }) {
    const { db, transaction, callerId } = mutation;
    const { paymentId, amountCents } = mutation.request;
    if (payment?.merchantId !== callerId) {
      throw new RefusalError('not_found', `paymentId ${paymentId} is not a payment to the caller`);
    }
    assertRefundable(payment, amountCents);
    const { student } = await readDocuments(mutation, { student: db.users.doc(payment.studentId) });
    if (student?.role !== 'student') {
      throw new RefusalError('student_deleted', `the student of paymentId ${paymentId} is deleted`);
    }

    const { shopName, reference } = payment;
    const posting: Posting = { kind: 'refund', amountCents, refId: paymentId, shopName, reference };
    const balanceCents = debitWallet(mutation, requireWallet(wallet), posting);
    creditWallet(mutation, student.id, posting);
    restoreVoucher(mutation, payment, amountCents);
    incrementDailyRevenue(mutation, callerId, { refundCents: amountCents });
    transaction.update(db.payments.doc(paymentId), {
      refundedCents: payment.refundedCents + amountCents,
    });
    return {
      amountCents,
      refundableCents: getRefundableCents(payment) - amountCents,
      balanceCents,
    };
  },
});

function assertRefundable(payment: Payment, amountCents: number): void {
  if (payment.status !== 'approved') {
    throw new RefusalError(
      'payment_not_refundable',
      `status must be approved, received ${payment.status}`,
    );
  }
  const refundableCents = getRefundableCents(payment);
  if (amountCents > refundableCents) {
    throw new RefusalError(
      'refund_exceeds_payment',
      `amountCents ${amountCents} exceeds refundableCents ${refundableCents}`,
    );
  }
}

/** Needs no read: a voucher with spent value cannot have been cancelled or reissued. */
function restoreVoucher(
  { db, transaction }: TransactionContext,
  payment: Payment,
  amountCents: number,
): void {
  const restoredCents = getRestoredVoucherCents(payment, amountCents);
  if (payment.voucherId === null || restoredCents === 0) return;
  transaction.update(db.vouchers.doc(payment.voucherId), {
    spentCents: FieldValue.increment(-restoredCents),
  });
}
