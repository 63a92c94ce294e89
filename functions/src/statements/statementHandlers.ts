import { exportStatement } from './exportStatement';

export const statementHandlers = { exportStatement };
