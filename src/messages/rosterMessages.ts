import type { RosterRefusalCode } from '@skaftin/domain/callables/roster';
import type { RefusalMessages } from './refusalMessage';

export const rosterMessages: RefusalMessages<RosterRefusalCode> = {
  import_expired: 'This preview has expired. Choose the file again.',
};
