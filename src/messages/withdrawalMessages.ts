import type { WithdrawalRefusalCode } from '@skaftin/domain/callables/withdrawals';
import type { RefusalMessages } from './refusalMessage';

export const withdrawalMessages: RefusalMessages<WithdrawalRefusalCode> = {};
