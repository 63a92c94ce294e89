import type { HistoryEntry, LedgerEntry, LedgerEntryKind } from '@skaftin/domain/ledger';
import type { Payment } from '@skaftin/domain/payments';
import {
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
} from 'firebase/firestore';
import { fetchDocument, fetchQuery } from './firestoreRequests';
import { getCollection, getDocument, subscribeToQuery, type Observer } from './subscriptions';

export const HISTORY_PAGE_SIZE = 30;

export interface HistoryQuery {
  walletId: string;
  /** `null` matches every kind. */
  kinds: readonly LedgerEntryKind[] | null;
  isMerchant: boolean;
}

export function createHistoryService(firestore: Firestore) {
  function queryPage({ walletId, kinds }: HistoryQuery) {
    return query(
      getCollection<LedgerEntry>(firestore, 'ledgerEntries'),
      where('walletId', '==', walletId),
      ...(kinds ? [where('kind', 'in', kinds)] : []),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
      limit(HISTORY_PAGE_SIZE),
    );
  }

  async function joinStudentName(
    { isMerchant }: HistoryQuery,
    entry: LedgerEntry,
  ): Promise<HistoryEntry> {
    const hasPayment = entry.kind === 'payment' || entry.kind === 'refund';
    if (!isMerchant || !hasPayment) return entry;
    const payment = await fetchDocument(getDocument<Payment>(firestore, 'payments', entry.refId));
    return { ...entry, studentName: payment?.studentName };
  }

  /** Returns the entries that are older than `lastEntry`, newest first. */
  async function fetchNextPage(historyQuery: HistoryQuery, lastEntry: LedgerEntry) {
    const entries = await fetchQuery(
      query(queryPage(historyQuery), startAfter(lastEntry.createdAt, lastEntry.id)),
    );
    return Promise.all(entries.map((entry) => joinStudentName(historyQuery, entry)));
  }

  /**
   * Reports only the latest snapshot. Each entry is joined once, so a deleted student's name stays
   * until the next subscription.
   */
  function subscribeToFirstPage(historyQuery: HistoryQuery, observer: Observer<HistoryEntry[]>) {
    let joinedEntries: HistoryEntry[] = [];
    let latestEntries: LedgerEntry[] | null = null;

    function joinEntry(entry: LedgerEntry) {
      const joinedEntry = joinedEntries.find(({ id }) => id === entry.id);
      return joinedEntry ?? joinStudentName(historyQuery, entry);
    }

    async function handleEntries(entries: LedgerEntry[]) {
      latestEntries = entries;
      try {
        joinedEntries = await Promise.all(entries.map(joinEntry));
        if (entries === latestEntries) observer.onData(joinedEntries);
      } catch (error) {
        if (entries === latestEntries && error instanceof Error) observer.onError(error);
      }
    }

    const unsubscribe = subscribeToQuery(queryPage(historyQuery), {
      onData: handleEntries,
      onError: observer.onError,
    });
    return () => {
      latestEntries = null;
      unsubscribe();
    };
  }

  return { subscribeToFirstPage, fetchNextPage };
}
