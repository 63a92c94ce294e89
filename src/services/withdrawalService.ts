import type { Firestore } from 'firebase/firestore';

export function createWithdrawalService(firestore: Firestore) {
  return {};
}
