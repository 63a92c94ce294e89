import {
  addMonths,
  getCampusDateTime,
  getMonth,
  getMonthStart,
  HOUR_MS,
  type CampusMonth,
  type EpochMs,
} from '@skaftin/domain/campusTime';
import type { LedgerEntry, Wallet } from '@skaftin/domain/ledger';
import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { getCollection, type Database } from '../database/database';
import { mapConcurrently } from '../database/mapConcurrently';
import { readPages } from '../database/pagedQueries';
import { readDocuments, readQuery } from '../database/readDocuments';
import type { Dependencies } from '../dependencies';
import { getWalletReference, queryLedgerEntries, queryWallets, requireWallet } from './ledgerReads';
import { debitWallet } from './posting';

/** Firestore's limit on the values of an `in` filter. */
const WALLETS_PER_TRANSACTION = 30;
const TRANSACTION_CONCURRENCY = 4;
/** An entry's `createdAt` is the start of its call, so it can be committed after a newer entry. */
const MAX_COMMIT_DELAY_MS = HOUR_MS;

interface MonthEnd {
  month: CampusMonth;
  endsAt: EpochMs;
}

/** Stored under the month once every wallet has been processed. */
interface ExpiryRun {
  completedAt: EpochMs;
}

/** Debits what students still hold from before the current month. */
export async function expireBalances(dependencies: Dependencies): Promise<void> {
  const { db, clock } = dependencies;
  const monthEnd = await findApplicableMonthEnd(dependencies);
  if (!monthEnd) return;
  const runReference = getCollection<ExpiryRun>(db.firestore, 'expiryRuns').doc(monthEnd.month);
  if ((await runReference.get()).exists) return;

  for await (const wallets of readPages(queryWallets(db).where('ownerRole', '==', 'student'))) {
    const walletIds = wallets
      .filter((wallet) => wallet.data().balanceCents > 0)
      .map(({ id }) => id);
    const batches = chunk(walletIds, WALLETS_PER_TRANSACTION);
    await mapConcurrently(batches, TRANSACTION_CONCURRENCY, (batch) =>
      expireWallets(dependencies, batch, monthEnd),
    );
  }
  await runReference.set({ completedAt: clock.getNow() });
}

/** Returns the latest month end, unless the policy is off or was enabled after it. */
async function findApplicableMonthEnd({ db, clock }: Dependencies): Promise<MonthEnd | null> {
  const settings = (await db.settings.get()).data();
  if (!settings || settings.monthEndExpiryEnabledAt === null) return null;
  const currentMonth = getMonth(getCampusDateTime(clock.getNow(), settings.timezone).date);
  const endsAt = getMonthStart(currentMonth, settings.timezone);
  return settings.monthEndExpiryEnabledAt < endsAt
    ? { month: addMonths(currentMonth, -1), endsAt }
    : null;
}

function expireWallets(
  { db, clock }: Dependencies,
  walletIds: string[],
  { month, endsAt }: MonthEnd,
): Promise<void> {
  const references = Object.fromEntries(walletIds.map((id) => [id, getWalletReference(db, id)]));

  return db.firestore.runTransaction(async (transaction) => {
    const documents = await readDocuments({ db, transaction }, references);
    const wallets = Object.values(documents).map(requireWallet);
    // Every posting also writes its wallet, so the wallet locks cover these entries.
    const laterEntries = await readEntriesSince(db, wallets, endsAt);
    const context = { db, transaction, now: clock.getNow() };

    for (const wallet of wallets) {
      const entries = laterEntries.filter(({ walletId }) => walletId === wallet.ownerId);
      if (entries.some(({ kind, refId }) => kind === 'expiry' && refId === month)) continue;
      const amountCents = wallet.balanceCents - getNewFundsCents(entries);
      if (amountCents > 0) {
        debitWallet(context, wallet, { kind: 'expiry', amountCents, refId: month });
      }
    }
  });
}

/** Queries only the wallets that can have such an entry, which just after midnight is almost none. */
async function readEntriesSince(
  db: Database,
  wallets: Wallet[],
  timestamp: EpochMs,
): Promise<LedgerEntry[]> {
  const isInactive = ({ latestEntry }: Wallet) =>
    latestEntry && latestEntry.createdAt < timestamp - MAX_COMMIT_DELAY_MS;
  const walletIds = wallets.filter((wallet) => !isInactive(wallet)).map(({ ownerId }) => ownerId);
  if (walletIds.length === 0) return [];
  return readQuery(
    queryLedgerEntries(db)
      .where('walletId', 'in', walletIds)
      .where('createdAt', '>=', timestamp)
      .orderBy('createdAt', 'desc'),
  );
}

/**
 * Returns what `entries` added to a wallet. Their payments are not deducted, so spending counts
 * against the older funds first, and a refund of one of those payments adds nothing.
 */
function getNewFundsCents(entries: LedgerEntry[]): number {
  const paymentIds = entries.filter(({ kind }) => kind === 'payment').map(({ refId }) => refId);
  const fundingEntries = entries.filter(
    ({ kind, refId }) =>
      kind === 'voucher_credit' ||
      kind === 'voucher_cancel' ||
      (kind === 'refund' && !paymentIds.includes(refId)),
  );
  return sumBy(fundingEntries, (entry) => entry.amountCents);
}
