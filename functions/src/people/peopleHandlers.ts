import { listAuditEvents } from '../audit/listAuditEvents';
import { reinstateAccount, suspendAccount } from './accountStatus';
import { getPerson } from './getPerson';
import { linkAccount } from './linkAccount';
import { replaceCard } from './replaceCard';
import { saveStudent } from './saveStudent';
import { searchPeople } from './searchPeople';

export const peopleHandlers = {
  searchPeople,
  getPerson,
  saveStudent,
  linkAccount,
  replaceCard,
  suspendAccount,
  reinstateAccount,
  listAuditEvents,
};
