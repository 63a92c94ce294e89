import { getCampusDateTime } from '@skaftin/domain/campusTime';
import type { Wallet } from '@skaftin/domain/ledger';
import type { ComparedWallet, Reconciliation } from '@skaftin/domain/reports';
import { sumBy } from 'es-toolkit/math';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection, type Database } from '../database/database';
import { mapConcurrently } from '../database/mapConcurrently';
import { readQuery } from '../database/readDocuments';
import { readSumCents } from '../database/readSum';
import type { Dependencies } from '../dependencies';
import { queryLedgerEntries, queryWallets } from './ledgerReads';

const WALLET_PAGE_SIZE = 500;
const AGGREGATION_CONCURRENCY = 50;
const MAX_STORED_MISMATCH_COUNT = 50;

interface ComparedPage {
  wallets: ComparedWallet[];
  orphanedCents: number;
  nextCursor: string | null;
}

/** Holds one result per campus date. */
export function getReconciliationCollection(db: Database) {
  return getCollection<Reconciliation>(db.firestore, 'reconciliations');
}

/** Compares each balance with the sum of its ledger entries. It stores the result and repairs nothing. */
export async function reconcileWallets({ db, clock }: Dependencies): Promise<void> {
  const settings = (await db.settings.get()).data();
  if (!settings) return;

  const checkedAt = clock.getNow();
  const result: Reconciliation = {
    checkedAt,
    walletCount: 0,
    mismatchCount: 0,
    mismatches: [],
    orphanedCents: 0,
  };
  let cursor: string | null = '';
  while (cursor !== null) {
    const page = await comparePage(db, cursor);
    const mismatches = page.wallets.filter((wallet) => wallet.balanceCents !== wallet.ledgerCents);
    result.walletCount += page.wallets.length;
    result.mismatchCount += mismatches.length;
    result.mismatches = [...result.mismatches, ...mismatches].slice(0, MAX_STORED_MISMATCH_COUNT);
    result.orphanedCents += page.orphanedCents;
    cursor = page.nextCursor;
  }

  const { date } = getCampusDateTime(checkedAt, settings.timezone);
  await getReconciliationCollection(db).doc(date).set(result);
}

/** A read-only transaction sees wallets and entries at one instant, and delays no payment. */
function comparePage(db: Database, cursor: string): Promise<ComparedPage> {
  return db.firestore.runTransaction(
    async (transaction) => {
      const storedWallets = await readQuery(
        queryWallets(db).orderBy('ownerId').startAfter(cursor).limit(WALLET_PAGE_SIZE),
        transaction,
      );
      const nextCursor = storedWallets[WALLET_PAGE_SIZE - 1]?.ownerId ?? null;

      // Consecutive ranges cover every wallet id, including those without a wallet document.
      const remainingEntries = queryLedgerEntries(db).where('walletId', '>', cursor);
      const entries = nextCursor
        ? remainingEntries.where('walletId', '<=', nextCursor)
        : remainingEntries;
      const [rangeCents, wallets] = await Promise.all([
        readSumCents(transaction, entries),
        mapConcurrently(storedWallets, AGGREGATION_CONCURRENCY, (wallet) =>
          compareWallet(db, transaction, wallet),
        ),
      ]);
      const orphanedCents = rangeCents - sumBy(wallets, (wallet) => wallet.ledgerCents);
      return { wallets, orphanedCents, nextCursor };
    },
    { readOnly: true },
  );
}

async function compareWallet(
  db: Database,
  transaction: Transaction,
  { ownerId, ownerRole, balanceCents }: Wallet,
): Promise<ComparedWallet> {
  const entries = queryLedgerEntries(db).where('walletId', '==', ownerId);
  const ledgerCents = await readSumCents(transaction, entries);
  return { ownerId, ownerRole, balanceCents, ledgerCents };
}
