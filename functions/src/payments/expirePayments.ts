import { isOverdue } from '@skaftin/domain/payments';
import type { Dependencies } from '../dependencies';

const PAGE_SIZE = 200;
/** The next run, a minute later, continues with any remainder. */
const MAX_PAGE_COUNT = 100;

export async function expirePayments({ db, clock }: Dependencies): Promise<void> {
  const now = clock.getNow();
  const overdueQuery = db.payments
    .where('status', '==', 'pending')
    .where('expiresAt', '<=', now)
    .limit(PAGE_SIZE);

  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const page = await overdueQuery.get();
    if (page.empty) return;

    // An approval that started before `expiresAt` can commit after the query, so read again.
    await db.firestore.runTransaction(async (transaction) => {
      for (const snapshot of await transaction.getAll(...page.docs.map(({ ref }) => ref))) {
        const payment = snapshot.data();
        if (payment && isOverdue(payment, now)) {
          transaction.update(snapshot.ref, { status: 'expired' });
        }
      }
    });
  }
}
