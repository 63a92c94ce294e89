import { object } from 'yup';
import { amountCentsSchema, idempotencyKeySchema, idSchema } from '../fieldSchemas';
import type { Payment } from '../payments';
import { studentIdentifierSchema } from '../studentIdentifier';
import { createMutationSchema } from './contract';

export type PaymentRefusalCode =
  'unknown_merchant' | 'merchant_inactive' | 'charge_already_pending';

export const paymentRequestSchemas = {
  getMerchant: object({ merchantId: idSchema }),
  createPayment: createMutationSchema({ merchantId: idSchema, amountCents: amountCentsSchema }),
  /** `idempotencyKey` is that of an unanswered `createPayment` request. */
  resolvePaymentOutcome: object({ idempotencyKey: idempotencyKeySchema }),
  createCharge: createMutationSchema({
    amountCents: amountCentsSchema,
    student: studentIdentifierSchema,
  }),
  cancelCharge: createMutationSchema({ paymentId: idSchema }),
  approvePayment: createMutationSchema({ paymentId: idSchema }),
  declinePayment: createMutationSchema({ paymentId: idSchema }),
};

export interface MerchantSummary {
  merchantId: string;
  shopName: string;
}

export interface PaymentResult {
  payment: Payment;
  /** The student's balance after the call. */
  balanceCents: number;
}

/**
 * Approving, declining or cancelling a charge returns it in its final status. That differs from
 * the requested status when the charge had already ended or the student's funds were short.
 */
export interface PaymentResponses {
  getMerchant: MerchantSummary;
  createPayment: PaymentResult;
  /** `result` is `null` when the request did not commit, and now never will. */
  resolvePaymentOutcome: { result: PaymentResult | null };
  createCharge: { payment: Payment };
  cancelCharge: { payment: Payment };
  approvePayment: PaymentResult;
  declinePayment: { payment: Payment };
}
