import type { User } from '@skaftin/domain/accounts';
import type { Page } from '@skaftin/domain/callables/contract';
import type { PeopleFilter, PersonKey, PersonSummary } from '@skaftin/domain/callables/people';
import { RefusalError } from '@skaftin/domain/refusals';
import { getLongestSearchTerm, getSearchWords, matchesSearch } from '@skaftin/domain/searchTerms';
import type { Query } from 'firebase-admin/firestore';
import { defineQuery } from '../calls/defineQuery';
import type { Database } from '../database/database';
import { readExistingDocuments } from '../database/readDocuments';
import { indexBy } from '../indexBy';
import { summariseAccount, summariseUnregisteredRow } from './personSummary';
import { scanByName, type ScanPosition } from './scanByName';

const CURSOR_PATTERN = /^(account|rosterRow)\/([A-Za-z0-9-]+)\/(.*)$/s;

interface Search {
  searchText: string;
  filter: PeopleFilter;
}

/** Lists the matching accounts, then the matching roster rows that no listed account represents. */
export const searchPeople = defineQuery({
  name: 'searchPeople',
  roles: ['admin'],
  async run({ db, request }) {
    const { filter, cursor, searchText } = request;
    // No index holds the unlinked accounts, so listing them all would read every student.
    if (filter === 'unlinked' && getLongestSearchTerm(searchText) === null) {
      return { items: [], nextCursor: null };
    }

    const position = cursor === null ? null : parseCursor(cursor);
    if (filter === 'unregistered' || position?.source === 'rosterRow') {
      return searchRoster(db, request, position);
    }

    const accounts = await searchAccounts(db, request, position);
    const includesRoster = filter === 'all' || filter === 'student';
    if (accounts.nextCursor !== null || !includesRoster) return accounts;
    const { items, nextCursor } = await searchRoster(db, request, null);
    return { items: [...accounts.items, ...items], nextCursor };
  },
});

async function searchAccounts(
  db: Database,
  { searchText, filter }: Search,
  position: ScanPosition | null,
): Promise<Page<PersonSummary>> {
  const { matches: users, nextPosition } = await scanByName({
    query: queryAccounts(db, filter),
    nameField: 'registeredName',
    searchText,
    position,
    isMatch: (user) => isAccountMatch(user, searchText),
  });
  const references = users.map(({ id }) => db.studentProfiles.doc(id));
  const profiles = indexBy(await readExistingDocuments({ db }, references), 'userId');

  const people = users.map((user) => summariseAccount(user, profiles.get(user.id)?.fullName));
  const items = people.filter(({ status }) => filter !== 'unlinked' || status === 'unlinked');
  return { items, nextCursor: formatCursor('account', nextPosition) };
}

async function searchRoster(
  db: Database,
  { searchText, filter }: Search,
  position: ScanPosition | null,
): Promise<Page<PersonSummary>> {
  // A linked row can match where its account does not: the student may have registered as "Lee".
  const includesLinkedRows = filter !== 'unregistered' && getSearchWords(searchText).length > 0;
  const { matches: rows, nextPosition } = await scanByName({
    query: includesLinkedRows ? db.roster : db.roster.where('userId', '==', null),
    nameField: 'fullName',
    searchText,
    position,
    isMatch: (row) => matchesSearch([row.fullName, row.studentNumber, row.email], searchText),
  });
  const references = rows.flatMap(({ userId }) => (userId === null ? [] : db.users.doc(userId)));
  const users = indexBy(await readExistingDocuments({ db }, references), 'id');

  const items = rows.flatMap((row) => {
    const user = row.userId === null ? undefined : users.get(row.userId);
    if (!user) return summariseUnregisteredRow(row);
    return isAccountMatch(user, searchText) ? [] : summariseAccount(user, row.fullName);
  });
  return { items, nextCursor: formatCursor('rosterRow', nextPosition) };
}

function queryAccounts(db: Database, filter: PeopleFilter): Query<User> {
  if (filter === 'all') return db.users;
  if (filter === 'pending' || filter === 'suspended' || filter === 'rejected') {
    return db.users.where('status', '==', filter);
  }
  return db.users.where('role', '==', filter === 'unlinked' ? 'student' : filter);
}

function isAccountMatch(user: User, searchText: string): boolean {
  const { registeredName, email, studentNumber, shopName } = user;
  return matchesSearch([registeredName, email, studentNumber, shopName], searchText);
}

function formatCursor(source: PersonKey['source'], position: ScanPosition | null): string | null {
  return position && `${source}/${position.id}/${position.name}`;
}

function parseCursor(cursor: string) {
  const [, source, id, name = ''] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (id === undefined) {
    throw new RefusalError('invalid_request', 'cursor must be a nextCursor', { field: 'cursor' });
  }
  return { source, id, name };
}
