import type { HistoryEntry, LedgerEntry, LedgerEntryKind } from '@skaftin/domain/ledger';
import type { Payment } from '@skaftin/domain/payments';
import {
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { ConnectionError, limitDuration } from './connectionError';
import { getCollection, subscribeToQuery, type Observer } from './subscriptions';

/** Firestore's limit for an `in` filter, so one query finds all the payments of a page. */
export const HISTORY_PAGE_SIZE = 30;

export interface HistoryQuery {
  walletId: string;
  /** `null` matches every kind. */
  kinds: readonly LedgerEntryKind[] | null;
  isMerchant: boolean;
}

export function createHistoryService(firestore: Firestore) {
  function queryEntries(walletId: string) {
    return query(
      getCollection<LedgerEntry>(firestore, 'ledgerEntries'),
      where('walletId', '==', walletId),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
    );
  }

  async function joinStudentNames(merchantId: string, entries: LedgerEntry[]) {
    const paymentIds = entries
      .filter(({ kind }) => kind === 'payment' || kind === 'refund')
      .map(({ refId }) => refId);
    if (paymentIds.length === 0) return entries;
    const payments = await readConfirmedDocuments(
      query(
        getCollection<Payment>(firestore, 'payments'),
        where('merchantId', '==', merchantId),
        where('id', 'in', [...new Set(paymentIds)]),
      ),
    );
    const namesByPaymentId = new Map(payments.map(({ id, studentName }) => [id, studentName]));
    return entries.map((entry) => ({ ...entry, studentName: namesByPaymentId.get(entry.refId) }));
  }

  /** Returns the entries that are older than `lastEntry`, newest first. */
  async function getPage(
    { walletId, kinds, isMerchant }: HistoryQuery,
    lastEntry?: LedgerEntry,
  ): Promise<HistoryEntry[]> {
    const entries = await readConfirmedDocuments(
      query(
        queryEntries(walletId),
        ...(kinds ? [where('kind', 'in', kinds)] : []),
        ...(lastEntry ? [startAfter(lastEntry.createdAt, lastEntry.id)] : []),
        limit(HISTORY_PAGE_SIZE),
      ),
    );
    return isMerchant ? joinStudentNames(walletId, entries) : entries;
  }

  function subscribeToLatestEntry(walletId: string, observer: Observer<LedgerEntry[]>) {
    return subscribeToQuery(query(queryEntries(walletId), limit(1)), observer);
  }

  /** Loads the first page now and after each new entry. Only the latest load is reported. */
  function subscribeToFirstPage(historyQuery: HistoryQuery, observer: Observer<HistoryEntry[]>) {
    let latestLoad: Promise<HistoryEntry[]> | null = null;

    async function loadFirstPage() {
      const load = getPage(historyQuery);
      latestLoad = load;
      try {
        const entries = await load;
        if (load === latestLoad) observer.onData(entries);
      } catch (error) {
        if (load === latestLoad && error instanceof Error) observer.onError(error);
      }
    }

    const unsubscribe = subscribeToLatestEntry(historyQuery.walletId, {
      onData: loadFirstPage,
      onError: observer.onError,
    });
    return () => {
      latestLoad = null;
      unsubscribe();
    };
  }

  return { getPage, subscribeToLatestEntry, subscribeToFirstPage };
}

/** Offline, `getDocs` resolves from a cache that may be empty, so such a result is an error. */
async function readConfirmedDocuments<Data>(documentQuery: Query<Data>): Promise<Data[]> {
  const { docs, metadata } = await limitDuration(getDocs(documentQuery));
  if (metadata.fromCache) throw new ConnectionError('the query result is from the local cache');
  return docs.map((document) => document.data());
}
