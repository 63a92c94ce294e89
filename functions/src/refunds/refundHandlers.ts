import { queueByCaller } from '../calls/queueByCaller';
import { refundPayment } from './refundPayment';

export const refundHandlers = { refundPayment: queueByCaller(refundPayment) };
