import type { Firestore } from 'firebase/firestore';

export function createHistoryService(firestore: Firestore) {
  return {};
}
