export const statementRequestSchemas = {};

export interface StatementResponses {}
