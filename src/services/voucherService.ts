import type { CampusDate } from '@skaftin/domain/campusTime';
import { getVoucherId, type Voucher } from '@skaftin/domain/vouchers';
import type { Firestore } from 'firebase/firestore';
import { getDocument, subscribeToDocument, type Observer } from './subscriptions';

export function createVoucherService(firestore: Firestore) {
  return {
    subscribeToVoucher(studentId: string, date: CampusDate, observer: Observer<Voucher | null>) {
      const voucher = getDocument<Voucher>(firestore, 'vouchers', getVoucherId(studentId, date));
      return subscribeToDocument(voucher, observer);
    },
  };
}
