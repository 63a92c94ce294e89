import { object } from 'yup';
import { campusMonthSchema } from '../fieldSchemas';
import type { CsvFile } from './contract';

export type StatementRefusalCode = 'statement_too_large';

/** Keeps a statement within a callable's timeout and its 32 MB response limit. */
export const MAX_STATEMENT_ENTRY_COUNT = 100_000;

export const statementRequestSchemas = {
  getStatementSummary: object({ month: campusMonthSchema }),
  exportStatement: object({ month: campusMonthSchema }),
};

/** Movements are signed as in the ledger, so a debit is negative. */
export interface StatementSummary {
  openingCents: number;
  paymentCount: number;
  paymentCents: number;
  refundCents: number;
  /** Net of reversals. */
  withdrawalCents: number;
  closingCents: number;
}

export interface StatementResponses {
  getStatementSummary: StatementSummary;
  exportStatement: CsvFile;
}
