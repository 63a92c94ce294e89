import { approvePayment, cancelCharge, declinePayment } from './chargeDecisions';
import { createCharge } from './createCharge';
import { getMerchant } from './merchants';
import { createPayment, resolvePaymentOutcome } from './studentPayments';

export const paymentHandlers = {
  getMerchant,
  createPayment,
  resolvePaymentOutcome,
  createCharge,
  cancelCharge,
  approvePayment,
  declinePayment,
};
