import type { PaymentRefusalCode } from '@skaftin/domain/callables/payments';
import type { RefusalMessages } from './refusalMessage';

export const paymentMessages: RefusalMessages<PaymentRefusalCode> = {};
