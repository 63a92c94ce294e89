import type { Firestore } from 'firebase/firestore';

export function createRevenueService(firestore: Firestore) {
  return {};
}
