export const refundHandlers = {};
