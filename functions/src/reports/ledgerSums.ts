import { DAY_MS } from '@skaftin/domain/campusTime';
import type { LedgerEntryKind } from '@skaftin/domain/ledger';
import { sum } from 'es-toolkit/math';
import type { Transaction } from 'firebase-admin/firestore';
import type { Database } from '../database/database';
import { mapConcurrently } from '../database/mapConcurrently';
import { readSumCents } from '../database/readSum';
import { queryLedgerEntries } from '../ledger/ledgerReads';
import type { Period } from './monthPeriod';

// Firestore ends an aggregation after 60 s, so a long period is summed in parallel intervals.
// At 70,000 students, either interval holds up to about 1.5 million entries.
const ALL_KINDS_INTERVAL_MS = 8 * DAY_MS;
const NON_PAYMENT_INTERVAL_MS = 31 * DAY_MS;
const AGGREGATION_CONCURRENCY = 32;

export type NonPaymentKind = Exclude<LedgerEntryKind, 'payment'>;

/** Returns a function that sums the entries of a period in `transaction`, by default of every kind. */
export async function createLedgerAggregator(db: Database, transaction: Transaction) {
  const entries = queryLedgerEntries(db);
  const [oldest, newest] = await Promise.all([
    transaction.get(entries.orderBy('createdAt').limit(1)),
    transaction.get(entries.orderBy('createdAt', 'desc').limit(1)),
  ]);
  const oldestCreatedAt = oldest.docs[0]?.data().createdAt ?? 0;
  const newestCreatedAt = newest.docs[0]?.data().createdAt ?? 0;

  return async function sumEntries(period: Period, kinds?: NonPaymentKind[]): Promise<number> {
    const query = kinds ? entries.where('kind', 'in', kinds) : entries;
    const usedPeriod = {
      startsAt: Math.max(period.startsAt, oldestCreatedAt),
      endsAt: Math.min(period.endsAt, newestCreatedAt + 1),
    };
    const intervalMs = kinds ? NON_PAYMENT_INTERVAL_MS : ALL_KINDS_INTERVAL_MS;
    const intervals = splitPeriod(usedPeriod, intervalMs);
    const sums = await mapConcurrently(intervals, AGGREGATION_CONCURRENCY, ({ startsAt, endsAt }) =>
      readSumCents(
        transaction,
        query.where('createdAt', '>=', startsAt).where('createdAt', '<', endsAt),
      ),
    );
    return sum(sums);
  };
}

function splitPeriod(period: Period, intervalMs: number): Period[] {
  const intervals = [];
  for (let startsAt = period.startsAt; startsAt < period.endsAt; startsAt += intervalMs) {
    intervals.push({ startsAt, endsAt: Math.min(startsAt + intervalMs, period.endsAt) });
  }
  return intervals;
}
