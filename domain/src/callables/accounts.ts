export type AccountRefusalCode = never;

export const accountRequestSchemas = {};

export interface AccountResponses {}
