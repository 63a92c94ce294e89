import type { User } from '@skaftin/domain/accounts';
import type { RosterRow } from '@skaftin/domain/roster';
import { createSearchTerms } from '@skaftin/domain/searchTerms';
import { createUserSearchTerms } from '../accounts/userDocument';
import { getCollection, type Database } from '../database/database';
import type { TransactionContext } from '../database/transactionContext';
import { getCardReference } from '../students/cardLookup';

export type RosterEmail = Pick<RosterRow, 'email' | 'studentNumber'>;

/** The index document that keeps `email` unique and finds its row without a query. */
export function getRosterEmailReference(db: Database, email: string) {
  const rosterEmails = getCollection<RosterEmail>(db.firestore, 'rosterEmails');
  return rosterEmails.doc(`email_${encodeURIComponent(email)}`);
}

/** Writes `row` and its copies: the email index, the card and, once linked, the student's profile. */
export function writeRosterRow({ db, transaction }: TransactionContext, row: RosterRow): void {
  const { studentNumber, fullName, email, residenceId, diningPlanId, cardCode, userId } = row;
  const searchTerms = createSearchTerms([fullName, studentNumber, email]);
  transaction.set(db.roster.doc(studentNumber), { ...row, searchTerms });
  transaction.set(getRosterEmailReference(db, email), { email, studentNumber });
  if (cardCode !== null) {
    const card = { cardCode, studentNumber, userId, isRevoked: false };
    transaction.set(getCardReference(db, cardCode), card);
  }
  if (userId !== null) {
    const profile = { userId, studentNumber, fullName, residenceId, diningPlanId, cardCode };
    transaction.set(db.studentProfiles.doc(userId), profile);
  }
}

/** The caller must have checked, in this transaction, that `row` and `user` are both unlinked. */
export function linkRosterRow(context: TransactionContext, row: RosterRow, user: User): void {
  const { studentNumber } = row;
  const searchTerms = createUserSearchTerms({ ...user, studentNumber });
  writeRosterRow(context, { ...row, userId: user.id });
  context.transaction.update(context.db.users.doc(user.id), { studentNumber, searchTerms });
}

/** Frees the email and revokes the card that `stored` has and `row` no longer has. */
export function releaseReplacedValues(
  { db, transaction }: TransactionContext,
  stored: RosterRow,
  row: RosterRow,
): void {
  const { studentNumber, email, cardCode } = stored;
  if (email !== row.email) transaction.delete(getRosterEmailReference(db, email));
  if (cardCode !== null && cardCode !== row.cardCode) {
    const revokedCard = { cardCode, studentNumber, userId: null, isRevoked: true };
    transaction.set(getCardReference(db, cardCode), revokedCard);
  }
}
