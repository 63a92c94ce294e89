export type PeopleRefusalCode = never;

export const peopleRequestSchemas = {};

export interface PeopleResponses {}
