export const rosterHandlers = {};
