import type { RefundRefusalCode } from '@skaftin/domain/callables/refunds';
import type { Payment } from '@skaftin/domain/payments';
import { getRefundableCents } from '@skaftin/domain/refunds';
import type { RefusalMessages } from './refusalMessage';

export const refundMessages = {
  payment_not_refundable: "That payment didn't go through, so there's nothing to refund.",
  refund_exceeds_payment: "That's more than is left to refund.",
  student_deleted: "This student has deleted their account, so they can't be refunded.",
} satisfies RefusalMessages<RefundRefusalCode>;

export const UNKNOWN_REFUND_TEXT = {
  title: 'Refund not confirmed yet',
  message: "It may have gone through. Retrying is safe: you won't refund twice.",
};

/** Returns why no amount of `payment` can be refunded, or `null` when some can. */
export function getRefundDisabledReason(payment: Payment): string | null {
  if (payment.status !== 'approved') return refundMessages.payment_not_refundable;
  if (getRefundableCents(payment) === 0) return 'This payment has been refunded in full.';
  return payment.studentName === null ? refundMessages.student_deleted : null;
}
