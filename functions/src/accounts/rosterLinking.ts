import type { User } from '@skaftin/domain/accounts';
import { addDays, getCampusDateTime, type CampusDate } from '@skaftin/domain/campusTime';
import { isLinkable } from '@skaftin/domain/roster';
import type { TransactionContext } from '../database/transactionContext';
import type { Dependencies } from '../dependencies';
import { linkRosterRow } from '../roster/rosterWrites';
import { getTimezone } from '../settings/campusConfiguration';
import { forEachPage } from './forEachPage';

/** Covers missed runs of `linkFreedRosterRows`. */
const LOOKBACK_DAY_COUNT = 7;

/** Links an unlinked student to the linkable row with `user.email`, which must be verified. */
export async function linkByVerifiedEmail(
  context: TransactionContext,
  user: User,
  today: CampusDate,
): Promise<void> {
  if (user.role !== 'student') return;
  const { db, transaction } = context;
  const [profile, rows] = await Promise.all([
    transaction.get(db.studentProfiles.doc(user.id)),
    transaction.get(db.roster.where('email', '==', user.email).limit(1)),
  ]);
  const row = rows.docs[0]?.data();
  if (!profile.exists && row && isLinkable(row, today)) linkRosterRow(context, row, user.id);
}

/** Links the students who registered again on the date on which they deleted an account. */
export async function linkFreedRosterRows({ db, clock }: Dependencies): Promise<void> {
  const now = clock.getNow();
  const today = getCampusDateTime(now, await getTimezone(db)).date;
  const freedRows = db.roster
    .where('unlinkedDate', '>=', addDays(today, -LOOKBACK_DAY_COUNT))
    .orderBy('unlinkedDate');

  await forEachPage(freedRows, async (documents) => {
    const rows = documents.map((document) => document.data());
    for (const { email } of rows.filter((row) => isLinkable(row, today))) {
      const verifiedUsers = db.users.where('email', '==', email).where('emailVerified', '==', true);
      await db.firestore.runTransaction(async (transaction) => {
        const [user] = (await transaction.get(verifiedUsers.limit(1))).docs;
        if (user) await linkByVerifiedEmail({ db, transaction, now }, user.data(), today);
      });
    }
  });
}
