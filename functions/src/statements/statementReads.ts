import { MAX_STATEMENT_ENTRY_COUNT } from '@skaftin/domain/callables/statements';
import type { HistoryEntry, LedgerEntry, LedgerEntryKind } from '@skaftin/domain/ledger';
import { RefusalError } from '@skaftin/domain/refusals';
import { AggregateField } from 'firebase-admin/firestore';
import type { Database } from '../database/database';
import { readPages } from '../database/pagedQueries';
import { readDocuments } from '../database/readDocuments';
import { queryLedgerEntries } from '../ledger/ledgerReads';
import type { Period } from '../reports/monthPeriod';

interface StatementPeriod extends Period {
  walletId: string;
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

export async function readEntryTotals(
  db: Database,
  period: StatementPeriod,
  kinds: LedgerEntryKind[],
) {
  const snapshot = await queryPeriodEntries(db, period)
    .where('kind', 'in', kinds)
    .aggregate({ entryCount: AggregateField.count(), sumCents: AggregateField.sum('amountCents') })
    .get();
  return snapshot.data();
}

export async function assertWithinEntryLimit(db: Database, period: StatementPeriod): Promise<void> {
  const { count } = (await queryPeriodEntries(db, period).count().get()).data();
  if (count > MAX_STATEMENT_ENTRY_COUNT) {
    throw new RefusalError(
      'statement_too_large',
      `month must have at most ${MAX_STATEMENT_ENTRY_COUNT} ledger entries, found ${count}`,
    );
  }
}

/** Yields the period's entries, oldest first, reading one page at a time. */
export async function* readStatementEntries(
  db: Database,
  period: StatementPeriod,
): AsyncGenerator<HistoryEntry> {
  for await (const documents of readPages(queryPeriodEntries(db, period))) {
    const entries = documents.map((document) => document.data());
    yield* await joinStudentNames(db, entries);
  }
}

function queryPeriodEntries(db: Database, { walletId, startsAt, endsAt }: StatementPeriod) {
  return queryLedgerEntries(db)
    .where('walletId', '==', walletId)
    .where('createdAt', '>=', startsAt)
    .where('createdAt', '<', endsAt)
    .orderBy('createdAt');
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
