import type { Firestore } from 'firebase/firestore';

export function createAdmissionService(firestore: Firestore) {
  return {};
}
