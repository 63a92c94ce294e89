import { exportStatement } from './exportStatement';
import { getStatementSummary } from './getStatementSummary';

export const statementHandlers = { getStatementSummary, exportStatement };
