export type WithdrawalRefusalCode = never;

export const withdrawalRequestSchemas = {};

export interface WithdrawalResponses {}
