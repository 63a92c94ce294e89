import type { RosterRow } from '@skaftin/domain/roster';
import { createSearchTerms } from '@skaftin/domain/searchTerms';
import type { TransactionContext } from '../database/transactionContext';
import { getCardReference } from '../students/cardLookup';

/** Writes `row` and its copies: the card and, once linked, the student's profile. */
export function writeRosterRow({ db, transaction }: TransactionContext, row: RosterRow): void {
  const { studentNumber, fullName, email, residenceId, diningPlanId, cardCode, userId } = row;
  const searchTerms = createSearchTerms([fullName, studentNumber, email]);
  transaction.set(db.roster.doc(studentNumber), { ...row, searchTerms });
  if (cardCode !== null) {
    const card = { cardCode, studentNumber, userId, isRevoked: false };
    transaction.set(getCardReference(db, cardCode), card);
  }
  if (userId !== null) {
    const profile = { userId, studentNumber, fullName, residenceId, diningPlanId, cardCode };
    transaction.set(db.studentProfiles.doc(userId), profile);
  }
}

/** The caller must have checked, in this transaction, that `row` and `userId` are both unlinked. */
export function linkRosterRow(context: TransactionContext, row: RosterRow, userId: string): void {
  writeRosterRow(context, { ...row, userId });
  context.transaction.update(context.db.users.doc(userId), { studentNumber: row.studentNumber });
}
