import type { PaymentRefusalCode } from '@skaftin/domain/callables/payments';
import type { RefusalMessages } from './refusalMessage';

export const paymentMessages: RefusalMessages<PaymentRefusalCode> = {
  unknown_merchant: "We don't know this shop code. Ask the shop for its current one.",
  merchant_inactive: "This shop can't take Skaftin payments right now.",
  charge_already_pending: 'This student still has a charge from you waiting for approval.',
};
