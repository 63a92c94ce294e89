import type { RefundRefusalCode } from '@skaftin/domain/callables/refunds';
import type { RefusalMessages } from './refusalMessage';

export const refundMessages = {
  payment_not_refundable: "That payment didn't go through, so there's nothing to refund.",
  refund_exceeds_payment: "That's more than is left to refund on this payment.",
  student_deleted: "This student has deleted their account, so they can't be refunded.",
} satisfies RefusalMessages<RefundRefusalCode>;
