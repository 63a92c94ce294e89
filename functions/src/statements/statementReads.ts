import type { EpochMs } from '@skaftin/domain/campusTime';
import type { HistoryEntry, LedgerEntry } from '@skaftin/domain/ledger';
import { AggregateField } from 'firebase-admin/firestore';
import type { Database } from '../database/database';
import { readDocuments } from '../database/readDocuments';
import { queryLedgerEntries } from '../ledger/ledgerReads';

const ENTRY_PAGE_SIZE = 500;

/** Includes `startsAt` and excludes `endsAt`. */
export interface StatementPeriod {
  walletId: string;
  startsAt: EpochMs;
  endsAt: EpochMs;
}

export async function readOpeningBalanceCents(
  db: Database,
  { walletId, startsAt }: StatementPeriod,
): Promise<number> {
  const snapshot = await queryLedgerEntries(db)
    .where('walletId', '==', walletId)
    .where('createdAt', '<', startsAt)
    .aggregate({ balanceCents: AggregateField.sum('amountCents') })
    .get();
  return snapshot.data().balanceCents;
}

/** Yields the period's entries, oldest first, reading one page at a time. */
export async function* readStatementEntries(
  db: Database,
  { walletId, startsAt, endsAt }: StatementPeriod,
): AsyncGenerator<HistoryEntry> {
  const query = queryLedgerEntries(db)
    .where('walletId', '==', walletId)
    .where('createdAt', '>=', startsAt)
    .where('createdAt', '<', endsAt)
    .orderBy('createdAt')
    .limit(ENTRY_PAGE_SIZE);

  let page = await query.get();
  while (!page.empty) {
    const entries = page.docs.map((document) => document.data());
    yield* await joinStudentNames(db, entries);
    if (page.size < ENTRY_PAGE_SIZE) return;
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}

async function joinStudentNames(db: Database, entries: LedgerEntry[]): Promise<HistoryEntry[]> {
  const paymentIds = entries
    .filter(({ kind }) => kind === 'payment' || kind === 'refund')
    .map(({ refId }) => refId);
  if (paymentIds.length === 0) return entries;

  const references = Object.fromEntries(paymentIds.map((id) => [id, db.payments.doc(id)]));
  const payments = await readDocuments({ db }, references);
  return entries.map((entry) => ({ ...entry, studentName: payments[entry.refId]?.studentName }));
}
