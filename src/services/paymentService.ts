import type { Payment } from '@skaftin/domain/payments';
import { limit, query, where, type Firestore } from 'firebase/firestore';
import {
  getCollection,
  getDocument,
  subscribeToDocument,
  subscribeToQuery,
  type Observer,
} from './subscriptions';

const MAX_PENDING_CHARGE_COUNT = 30;

export type PartyField = 'studentId' | 'merchantId';

export function createPaymentService(firestore: Firestore) {
  return {
    subscribeToPayment(paymentId: string, observer: Observer<Payment | null>) {
      return subscribeToDocument(getDocument<Payment>(firestore, 'payments', paymentId), observer);
    },

    subscribeToPendingCharges(
      partyField: PartyField,
      userId: string,
      observer: Observer<Payment[]>,
    ) {
      const pendingQuery = query(
        getCollection<Payment>(firestore, 'payments'),
        where(partyField, '==', userId),
        where('status', '==', 'pending'),
        limit(MAX_PENDING_CHARGE_COUNT),
      );
      return subscribeToQuery(pendingQuery, observer);
    },
  };
}
