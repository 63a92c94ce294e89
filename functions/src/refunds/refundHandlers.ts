import { refundPayment } from './refundPayment';

export const refundHandlers = { refundPayment };
