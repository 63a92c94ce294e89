import type { Payment } from './payments';

export function getRefundableCents(payment: Payment): number {
  return payment.status === 'approved' ? payment.amountCents - payment.refundedCents : 0;
}

/**
 * Returns what a refund of `amountCents` takes off the voucher's `spentCents`. Refunds restore the
 * voucher's share of the payment first.
 */
export function getRestoredVoucherCents(payment: Payment, amountCents: number): number {
  const unrestoredCents = Math.max(0, payment.voucherSpentCents - payment.refundedCents);
  return Math.min(amountCents, unrestoredCents);
}
