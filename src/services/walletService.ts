import type { Wallet } from '@skaftin/domain/ledger';
import type { Firestore } from 'firebase/firestore';
import { getDocument, subscribeToDocument, type Observer } from './subscriptions';

export function createWalletService(firestore: Firestore) {
  return {
    subscribeToWallet(ownerId: string, observer: Observer<Wallet | null>) {
      return subscribeToDocument(getDocument<Wallet>(firestore, 'wallets', ownerId), observer);
    },
  };
}
