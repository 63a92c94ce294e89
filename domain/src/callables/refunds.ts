import { amountCentsSchema, idSchema } from '../fieldSchemas';
import { createMutationSchema } from './contract';

export type RefundRefusalCode =
  'payment_not_refundable' | 'refund_exceeds_payment' | 'student_deleted';

export const refundRequestSchemas = {
  refundPayment: createMutationSchema({ paymentId: idSchema, amountCents: amountCentsSchema }),
};

export interface RefundReceipt {
  amountCents: number;
  /** What is left to refund of the payment. */
  refundableCents: number;
  /** The merchant's balance after the refund. */
  balanceCents: number;
}

export interface RefundResponses {
  refundPayment: RefundReceipt;
}
