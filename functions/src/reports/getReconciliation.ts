import type { NamedMismatch } from '@skaftin/domain/callables/reports';
import { HOUR_MS } from '@skaftin/domain/campusTime';
import type { ComparedWallet } from '@skaftin/domain/reports';
import { defineQuery } from '../calls/defineQuery';
import type { Database } from '../database/database';
import { readDocuments, readQuery } from '../database/readDocuments';
import { queryLedgerEntries } from '../ledger/ledgerReads';
import { getReconciliationCollection } from '../ledger/reconciliation';

/** One day, with a margin for the run itself and a daylight saving change. */
const MAX_RESULT_AGE_MS = 26 * HOUR_MS;

export const getReconciliation = defineQuery({
  name: 'getReconciliation',
  roles: ['admin'],
  async run({ db, now }) {
    const [latest] = await readQuery(
      getReconciliationCollection(db).orderBy('checkedAt', 'desc').limit(1),
    );
    const overdueBefore = now - MAX_RESULT_AGE_MS;
    if (!latest) {
      const uncheckedEntries = await queryLedgerEntries(db)
        .where('createdAt', '<', overdueBefore)
        .limit(1)
        .get();
      return { reconciliation: null, isOverdue: !uncheckedEntries.empty };
    }

    const mismatches = await Promise.all(
      latest.mismatches.map((wallet) => addOwnerName(db, wallet)),
    );
    return {
      reconciliation: { ...latest, mismatches },
      isOverdue: latest.checkedAt < overdueBefore,
    };
  },
});

/** The stored result holds no names, so deleting an account leaves nothing to remove from it. */
async function addOwnerName(db: Database, wallet: ComparedWallet): Promise<NamedMismatch> {
  const { user, profile } = await readDocuments(
    { db },
    { user: db.users.doc(wallet.ownerId), profile: db.studentProfiles.doc(wallet.ownerId) },
  );
  return {
    ...wallet,
    ownerName: profile?.fullName ?? user?.shopName ?? user?.registeredName ?? null,
  };
}
