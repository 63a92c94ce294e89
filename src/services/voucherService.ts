import type { Firestore } from 'firebase/firestore';

export function createVoucherService(firestore: Firestore) {
  return {};
}
