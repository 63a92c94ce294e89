import {
  MAX_STATEMENT_ENTRY_COUNT,
  type StatementRefusalCode,
} from '@skaftin/domain/callables/statements';
import { formatCount } from '@skaftin/domain/money';
import type { RefusalMessages } from './refusalMessage';

export const statementMessages = {
  statement_too_large: `That month has more than ${formatCount(MAX_STATEMENT_ENTRY_COUNT)} transactions, too many for one statement. Ask the residence office for your totals.`,
} satisfies RefusalMessages<StatementRefusalCode>;
