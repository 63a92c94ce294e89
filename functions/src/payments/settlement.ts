import type { PaymentResult } from '@skaftin/domain/callables/payments';
import type { Payment } from '@skaftin/domain/payments';
import { getUnspentCents, getVoucherId } from '@skaftin/domain/vouchers';
import type { Call } from '../calls/call';
import type { Mutation } from '../calls/defineMutation';
import type { Documents } from '../database/readDocuments';
import { getWalletReference, requireWallet } from '../ledger/ledgerReads';
import { creditWallet, debitWallet, type Posting } from '../ledger/posting';
import { incrementDailyRevenue } from './dailyRevenue';

/** The calling student's documents that `settlePayment` needs. */
export function getSettlementReferences({ db, callerId, dateTime }: Call) {
  return {
    wallet: getWalletReference(db, callerId),
    voucher: db.vouchers.doc(getVoucherId(callerId, dateTime.date)),
  };
}

/** Moves the money, counts it against today's voucher and stores the payment as approved. */
export function settlePayment(
  mutation: Mutation,
  pendingPayment: Payment,
  { wallet, voucher }: Documents<ReturnType<typeof getSettlementReferences>>,
): PaymentResult {
  const { db, transaction, now } = mutation;
  const { id, merchantId, amountCents, shopName, reference } = pendingPayment;

  const posting: Posting = { kind: 'payment', amountCents, refId: id, shopName, reference };
  const balanceCents = debitWallet(mutation, requireWallet(wallet), posting);
  creditWallet(mutation, merchantId, posting);
  incrementDailyRevenue(mutation, merchantId, { paymentCount: 1, paymentCents: amountCents });

  const voucherSpentCents = Math.min(amountCents, getUnspentCents(voucher));
  if (voucher && voucherSpentCents > 0) {
    const spentCents = voucher.spentCents + voucherSpentCents;
    transaction.update(db.vouchers.doc(voucher.id), { spentCents });
  }

  const payment: Payment = {
    ...pendingPayment,
    status: 'approved',
    approvedAt: now,
    voucherId: voucher?.status === 'active' ? voucher.id : null,
    voucherSpentCents,
  };
  transaction.set(db.payments.doc(id), payment);
  return { payment, balanceCents };
}
