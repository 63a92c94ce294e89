import type { User } from '@skaftin/domain/accounts';
import { getCampusDateTime } from '@skaftin/domain/campusTime';
import type { RosterRow } from '@skaftin/domain/roster';
import { requireIdentity } from '../calls/authorisation';
import type { Handler, Identity } from '../calls/handler';
import { validateRequest } from '../calls/validateRequest';
import { readDocuments, readQuery } from '../database/readDocuments';
import type { TransactionContext } from '../database/transactionContext';
import { getWalletReference } from '../ledger/ledgerReads';
import { debitWallet } from '../ledger/posting';
import { writeRosterRow } from '../roster/rosterWrites';
import { getTimezone } from '../settings/campusConfiguration';
import { assertDeletionAllowed } from './deletionChecks';
import { completeDeletion } from './deletionCleanup';
import { getDeletionCollection, type DeletionRecord } from './deletionRecord';

/** Charges past this limit expire by themselves. */
const MAX_CANCELLED_CHARGE_COUNT = 400;

/** Closes the account in one transaction, then removes the rest in steps that can be repeated. */
export const deleteAccount: Handler<'deleteAccount'> = async (
  dependencies,
  optionalIdentity,
  data,
) => {
  const { db, clock } = dependencies;
  const identity = requireIdentity(optionalIdentity);
  const { forfeitCents } = validateRequest('deleteAccount', data);

  const record = await db.firestore.runTransaction((transaction) =>
    startDeletion({ db, transaction, now: clock.getNow() }, identity, forfeitCents),
  );
  if (!record.isComplete) await completeDeletion(dependencies, record);
  return { forfeitedCents: record.forfeitedCents };
};

async function startDeletion(
  context: TransactionContext,
  identity: Identity,
  forfeitCents: number,
): Promise<DeletionRecord> {
  const { db, transaction } = context;
  const { userId } = identity;
  const recordReference = getDeletionCollection(db).doc(userId);
  const { existingRecord, user, wallet } = await readDocuments(context, {
    existingRecord: recordReference,
    user: db.users.doc(userId),
    wallet: getWalletReference(db, userId),
  });
  if (existingRecord) return existingRecord;

  const balanceCents = wallet?.balanceCents ?? 0;
  if (user) {
    await assertDeletionAllowed(context, { identity, user, balanceCents, forfeitCents });
    await closeAccount(context, user);
  }
  if (wallet && balanceCents > 0) {
    debitWallet(context, wallet, { kind: 'forfeit', amountCents: balanceCents, refId: userId });
  }
  const role = user?.role ?? null;
  const record = { userId, role, forfeitedCents: balanceCents, isComplete: false };
  transaction.create(recordReference, record);
  return record;
}

async function closeAccount(context: TransactionContext, user: User): Promise<void> {
  const { db, transaction } = context;
  const pendingCharges = db.payments
    .where(user.role === 'merchant' ? 'merchantId' : 'studentId', '==', user.id)
    .where('status', '==', 'pending');
  const charges = await transaction.get(pendingCharges.limit(MAX_CANCELLED_CHARGE_COUNT));
  const [row] = await readQuery(db.roster.where('userId', '==', user.id).limit(1), transaction);

  for (const charge of charges.docs) transaction.update(charge.ref, { status: 'cancelled' });
  if (row) await freeRosterRow(context, row);
  transaction.delete(db.users.doc(user.id));
  transaction.delete(db.studentProfiles.doc(user.id));
  transaction.delete(db.bankAccounts.doc(user.id));
}

async function freeRosterRow(context: TransactionContext, row: RosterRow): Promise<void> {
  const { date } = getCampusDateTime(context.now, await getTimezone(context.db));
  writeRosterRow(context, { ...row, userId: null, unlinkedDate: date });
}
