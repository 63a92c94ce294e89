import type { CampusDate } from '@skaftin/domain/campusTime';
import { getDailyRevenueId, type DailyRevenue, type Payment } from '@skaftin/domain/payments';
import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';
import {
  getCollection,
  getDocument,
  subscribeToDocument,
  subscribeToQuery,
  type Observer,
} from './subscriptions';

const RECENT_PAYMENT_COUNT = 20;

export function createRevenueService(firestore: Firestore) {
  return {
    subscribeToDailyRevenue(
      merchantId: string,
      date: CampusDate,
      observer: Observer<DailyRevenue | null>,
    ) {
      const id = getDailyRevenueId(merchantId, date);
      return subscribeToDocument(
        getDocument<DailyRevenue>(firestore, 'dailyRevenue', id),
        observer,
      );
    },

    /** The latest approved payments, newest first. */
    subscribeToRecentPayments(merchantId: string, observer: Observer<Payment[]>) {
      const recentPayments = query(
        getCollection<Payment>(firestore, 'payments'),
        where('merchantId', '==', merchantId),
        where('status', '==', 'approved'),
        orderBy('approvedAt', 'desc'),
        limit(RECENT_PAYMENT_COUNT),
      );
      return subscribeToQuery(recentPayments, observer);
    },
  };
}
