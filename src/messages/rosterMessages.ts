import type { RosterRefusalCode } from '@skaftin/domain/callables/roster';
import type { RefusalMessages } from './refusalMessage';

export const rosterMessages: RefusalMessages<RosterRefusalCode> = {};
