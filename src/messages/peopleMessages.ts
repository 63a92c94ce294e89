import type { PeopleRefusalCode } from '@skaftin/domain/callables/people';
import type { RefusalMessages } from './refusalMessage';

export const peopleMessages: RefusalMessages<PeopleRefusalCode> = {};
