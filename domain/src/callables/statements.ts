import { object } from 'yup';
import { campusMonthSchema } from '../fieldSchemas';
import type { CsvFile } from './contract';

export const statementRequestSchemas = {
  exportStatement: object({ month: campusMonthSchema }),
};

export interface StatementResponses {
  exportStatement: CsvFile;
}
