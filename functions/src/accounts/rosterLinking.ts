import type { User } from '@skaftin/domain/accounts';
import { addDays, getCampusDateTime, type CampusDate } from '@skaftin/domain/campusTime';
import { isLinkable, isVerifiedStudent, type RosterRow } from '@skaftin/domain/roster';
import { readPages } from '../database/pagedQueries';
import { readDocuments, readQuery } from '../database/readDocuments';
import type { TransactionContext } from '../database/transactionContext';
import type { Dependencies } from '../dependencies';
import { getRosterEmailReference, linkRosterRow } from '../roster/rosterWrites';
import { getTimezone } from '../settings/campusConfiguration';

/** Covers missed runs of `linkFreedRosterRows`. */
const LOOKBACK_DAY_COUNT = 7;

/** Returns the row with `user.email`, or `null` unless the row and `user` can both be linked. */
export async function findLinkableRow(
  context: TransactionContext,
  user: User,
  today: CampusDate,
): Promise<RosterRow | null> {
  if (!isVerifiedStudent(user)) return null;

  const { db } = context;
  const { profile, rosterEmail } = await readDocuments(context, {
    profile: db.studentProfiles.doc(user.id),
    rosterEmail: getRosterEmailReference(db, user.email),
  });
  if (profile || !rosterEmail) return null;

  const { row } = await readDocuments(context, { row: db.roster.doc(rosterEmail.studentNumber) });
  return row && isLinkable(row, today) ? row : null;
}

/** Links the students who registered again on the date on which they deleted an account. */
export async function linkFreedRosterRows({ db, clock }: Dependencies): Promise<void> {
  const now = clock.getNow();
  const today = getCampusDateTime(now, await getTimezone(db)).date;
  const freedRows = db.roster
    .where('unlinkedDate', '>=', addDays(today, -LOOKBACK_DAY_COUNT))
    .orderBy('unlinkedDate');

  for await (const documents of readPages(freedRows)) {
    const rows = documents.map((document) => document.data());
    for (const { email } of rows.filter((row) => isLinkable(row, today))) {
      await db.firestore.runTransaction((transaction) =>
        linkAccountByEmail({ db, transaction, now }, email, today),
      );
    }
  }
}

async function linkAccountByEmail(
  context: TransactionContext,
  email: string,
  today: CampusDate,
): Promise<void> {
  const { db, transaction } = context;
  const verifiedUsers = db.users.where('email', '==', email).where('emailVerified', '==', true);
  const [user] = await readQuery(verifiedUsers.limit(1), transaction);
  if (!user) return;

  const row = await findLinkableRow(context, user, today);
  if (row) linkRosterRow(context, row, user);
}
