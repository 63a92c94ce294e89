import { DAY_MS } from '@skaftin/domain/campusTime';
import { Timestamp } from 'firebase-admin/firestore';
import { awaitAllTasks } from '../awaitAllTasks';
import { deleteSubjectRecords } from '../calls/idempotency';
import { updateDocuments } from '../database/pagedQueries';
import { readQuery } from '../database/readDocuments';
import type { Dependencies } from '../dependencies';
import { getDeletionCollection, type DeletionRecord } from './deletionRecord';
import { ignoreUserNotFound } from './ignoreUserNotFound';

const COMPLETED_RECORD_TTL_MS = 30 * DAY_MS;
const MAX_RESUMED_DELETION_COUNT = 20;

/** Every step is idempotent. The login goes last, so that its owner can retry after a failure. */
export async function completeDeletion(
  { db, auth, clock, payoutProvider }: Dependencies,
  { userId, role }: DeletionRecord,
): Promise<void> {
  if (role === 'student') {
    await updateDocuments(db.payments.where('studentId', '==', userId), { studentName: null });
  }
  if (role === 'merchant') {
    await updateDocuments(db.withdrawals.where('merchantId', '==', userId), {
      'bankAccount.holder': '',
      'bankAccount.accountLast4': '',
    });
    await payoutProvider.removeBeneficiaries(userId);
  }
  // After the payments, because a response can copy `studentName` until it is removed there.
  await deleteSubjectRecords(db, userId);
  await auth.deleteUser(userId).catch(ignoreUserNotFound);

  const deleteAt = Timestamp.fromMillis(clock.getNow() + COMPLETED_RECORD_TTL_MS);
  await getDeletionCollection(db).doc(userId).update({ isComplete: true, deleteAt });
}

/** Completes the deletions that were interrupted and that their owners did not retry. */
export async function resumeDeletions(dependencies: Dependencies): Promise<void> {
  const incompleteRecords = getDeletionCollection(dependencies.db).where('isComplete', '==', false);
  const records = await readQuery(incompleteRecords.limit(MAX_RESUMED_DELETION_COUNT));
  await awaitAllTasks(
    records.map((record) => completeDeletion(dependencies, record)),
    'deletions',
  );
}
