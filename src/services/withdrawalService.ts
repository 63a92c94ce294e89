import type { BankAccount, Withdrawal } from '@skaftin/domain/withdrawals';
import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';
import {
  getCollection,
  getDocument,
  subscribeToDocument,
  subscribeToQuery,
  type Observer,
} from './subscriptions';

export const RECENT_WITHDRAWAL_COUNT = 30;

export function createWithdrawalService(firestore: Firestore) {
  return {
    subscribeToBankAccount(merchantId: string, observer: Observer<BankAccount | null>) {
      const reference = getDocument<BankAccount>(firestore, 'bankAccounts', merchantId);
      return subscribeToDocument(reference, observer);
    },

    /** The latest withdrawals, newest first. */
    subscribeToWithdrawals(merchantId: string, observer: Observer<Withdrawal[]>) {
      const recentWithdrawals = query(
        getCollection<Withdrawal>(firestore, 'withdrawals'),
        where('merchantId', '==', merchantId),
        orderBy('createdAt', 'desc'),
        limit(RECENT_WITHDRAWAL_COUNT),
      );
      return subscribeToQuery(recentWithdrawals, observer);
    },
  };
}
