import type { AccountRefusalCode } from '@skaftin/domain/callables/accounts';
import type { RefusalMessages } from './refusalMessage';

export const accountMessages: RefusalMessages<AccountRefusalCode> = {};
