export type RosterRefusalCode = never;

export const rosterRequestSchemas = {};

export interface RosterResponses {}
