export const withdrawalHandlers = {};
