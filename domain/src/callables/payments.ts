export type PaymentRefusalCode = never;

export const paymentRequestSchemas = {};

export interface PaymentResponses {}
