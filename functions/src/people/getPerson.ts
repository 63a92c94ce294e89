import type { PersonKey } from '@skaftin/domain/callables/people';
import { RefusalError } from '@skaftin/domain/refusals';
import { defineQuery } from '../calls/defineQuery';
import type { Database } from '../database/database';
import { readDocuments, readQuery } from '../database/readDocuments';
import { getWalletReference, queryLedgerEntries } from '../ledger/ledgerReads';
import { summariseAccount, summariseUnregisteredRow } from './personSummary';

const RECENT_ACTIVITY_COUNT = 10;

export const getPerson = defineQuery({
  name: 'getPerson',
  roles: ['admin'],
  async run({ db, request }) {
    const rosterDetails = await readRosterDetails(db, request);
    const { rosterRow } = rosterDetails;
    if (rosterRow?.userId === null) {
      const summary = summariseUnregisteredRow(rosterRow);
      return { ...rosterDetails, summary, account: null, balanceCents: null, recentActivity: [] };
    }

    const userId = rosterRow?.userId ?? request.id;
    const [{ user, wallet }, recentActivity] = await Promise.all([
      readDocuments({ db }, { user: db.users.doc(userId), wallet: getWalletReference(db, userId) }),
      readRecentActivity(db, userId),
    ]);
    if (!user) throw new RefusalError('not_found', `id matches no ${request.source}`);

    const { id, status, registeredName, createdAt } = user;
    return {
      ...rosterDetails,
      summary: summariseAccount(user, rosterRow?.fullName),
      account: { id, status, registeredName, createdAt },
      balanceCents: wallet?.balanceCents ?? null,
      recentActivity,
    };
  },
});

async function readRosterDetails(db: Database, { source, id }: PersonKey) {
  const studentNumber =
    source === 'rosterRow' ? id : (await db.studentProfiles.doc(id).get()).data()?.studentNumber;
  const rosterRow = studentNumber && (await db.roster.doc(studentNumber).get()).data();
  if (!rosterRow) return { rosterRow: null, residenceName: null, diningPlanName: null };

  const { residenceId, diningPlanId } = rosterRow;
  const [residence, diningPlan] = await Promise.all([
    db.residences.doc(residenceId).get(),
    diningPlanId === null ? null : db.diningPlans.doc(diningPlanId).get(),
  ]);
  return {
    rosterRow,
    residenceName: residence.data()?.name ?? null,
    diningPlanName: diningPlan?.data()?.name ?? null,
  };
}

async function readRecentActivity(db: Database, userId: string) {
  const entryQuery = queryLedgerEntries(db).where('walletId', '==', userId);
  const admissionQuery = db.admissions.where('studentId', '==', userId);
  const [entries, admissions] = await Promise.all([
    readQuery(entryQuery.orderBy('createdAt', 'desc').limit(RECENT_ACTIVITY_COUNT)),
    readQuery(admissionQuery.orderBy('createdAt', 'desc').limit(RECENT_ACTIVITY_COUNT)),
  ]);
  return [...entries, ...admissions]
    .sort((first, second) => second.createdAt - first.createdAt)
    .slice(0, RECENT_ACTIVITY_COUNT);
}
