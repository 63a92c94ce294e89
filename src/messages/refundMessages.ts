import type { RefundRefusalCode } from '@skaftin/domain/callables/refunds';
import type { RefusalMessages } from './refusalMessage';

export const refundMessages: RefusalMessages<RefundRefusalCode> = {};
