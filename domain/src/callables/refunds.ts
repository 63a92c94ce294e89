export type RefundRefusalCode = never;

export const refundRequestSchemas = {};

export interface RefundResponses {}
