export const reportRequestSchemas = {};

export interface ReportResponses {}
