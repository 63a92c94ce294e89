import type { User } from '@skaftin/domain/accounts';
import { isLinkable, isVerifiedStudent, type RosterRow } from '@skaftin/domain/roster';
import { chunk } from 'es-toolkit/array';
import type { Mutation } from '../calls/defineMutation';
import { readExistingDocuments } from '../database/readDocuments';
import { indexBy } from '../indexBy';
import { linkRosterRow, releaseReplacedValues, writeRosterRow } from './rosterWrites';

const MAX_AUTH_LOOKUP_COUNT = 100;

/**
 * Returns the verified, unlinked student accounts with `emails`, by email. Firebase Auth supplies
 * their ids, because a query on `users` would lock out concurrent registrations.
 */
export async function readLinkableAccounts(
  mutation: Mutation,
  emails: string[],
): Promise<Map<string, User>> {
  const { auth, db } = mutation;
  const identifiers = emails.map((email) => ({ email }));
  const lookups = await Promise.all(
    chunk(identifiers, MAX_AUTH_LOOKUP_COUNT).map((batch) => auth.getUsers(batch)),
  );
  const userIds = lookups.flatMap((lookup) => lookup.users.map(({ uid }) => uid));
  const userReferences = userIds.map((id) => db.users.doc(id));
  const profileReferences = userIds.map((id) => db.studentProfiles.doc(id));
  const [users, profiles] = await Promise.all([
    readExistingDocuments(mutation, userReferences),
    readExistingDocuments(mutation, profileReferences),
  ]);

  const linkedUserIds = new Set(profiles.map(({ userId }) => userId));
  const accounts = users.filter((user) => isVerifiedStudent(user) && !linkedUserIds.has(user.id));
  return indexBy(accounts, 'email');
}

interface RowChange {
  stored: RosterRow | undefined;
  row: RosterRow;
  linkableAccounts: Map<string, User>;
}

/** Replaces `stored` with `row`, and links the account that has its email when `row` is linkable. */
export function saveRosterRow(
  mutation: Mutation,
  { stored, row, linkableAccounts }: RowChange,
): { isNewlyLinked: boolean } {
  if (stored) releaseReplacedValues(mutation, stored, row);
  const account = isLinkable(row, mutation.dateTime.date) && linkableAccounts.get(row.email);
  if (account) linkRosterRow(mutation, row, account);
  else writeRosterRow(mutation, row);
  return { isNewlyLinked: Boolean(account) };
}
