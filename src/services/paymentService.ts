import type { Firestore } from 'firebase/firestore';

export function createPaymentService(firestore: Firestore) {
  return {};
}
