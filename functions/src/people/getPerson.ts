import type { PersonKey } from '@skaftin/domain/callables/people';
import { RefusalError } from '@skaftin/domain/refusals';
import { defineQuery } from '../calls/defineQuery';
import type { Database } from '../database/database';
import { readDocuments, readQuery } from '../database/readDocuments';
import { getWalletReference, queryLedgerEntries } from '../ledger/ledgerReads';
import { summariseAccount, summariseUnregisteredRow } from './personSummary';

const RECENT_ITEM_COUNT = 5;

export const getPerson = defineQuery({
  name: 'getPerson',
  roles: ['admin'],
  async run({ db, request }) {
    const rosterRow = await readRosterRow(db, request);
    if (rosterRow?.userId === null) {
      const summary = summariseUnregisteredRow(rosterRow);
      const activity = { balanceCents: null, recentEntries: [], recentAdmissions: [] };
      return { summary, account: null, rosterRow, ...activity };
    }

    const userId = rosterRow?.userId ?? request.id;
    const entries = queryLedgerEntries(db).where('walletId', '==', userId);
    const admissions = db.admissions.where('studentId', '==', userId);
    const [{ user, wallet }, recentEntries, recentAdmissions] = await Promise.all([
      readDocuments({ db }, { user: db.users.doc(userId), wallet: getWalletReference(db, userId) }),
      readQuery(entries.orderBy('createdAt', 'desc').limit(RECENT_ITEM_COUNT)),
      readQuery(admissions.orderBy('createdAt', 'desc').limit(RECENT_ITEM_COUNT)),
    ]);
    if (!user) throw new RefusalError('not_found', `id matches no ${request.source}`);

    const { id, email, status, registeredName, createdAt } = user;
    return {
      summary: summariseAccount(user, rosterRow?.fullName),
      account: { id, email, status, registeredName, createdAt },
      rosterRow,
      balanceCents: wallet?.balanceCents ?? null,
      recentEntries,
      recentAdmissions,
    };
  },
});

async function readRosterRow(db: Database, { source, id }: PersonKey) {
  const studentNumber =
    source === 'rosterRow' ? id : (await db.studentProfiles.doc(id).get()).data()?.studentNumber;
  if (studentNumber === undefined) return null;
  return (await db.roster.doc(studentNumber).get()).data() ?? null;
}
