import { object } from 'yup';
import { campusMonthSchema } from '../fieldSchemas';
import type { CsvFile } from './contract';

export type StatementRefusalCode = 'statement_too_large';

/** Keeps a statement within a callable's timeout and its 32 MB response limit. */
export const MAX_STATEMENT_ENTRY_COUNT = 100_000;

export const statementRequestSchemas = {
  exportStatement: object({ month: campusMonthSchema }),
};

export interface StatementResponses {
  exportStatement: CsvFile;
}
