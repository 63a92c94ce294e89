import { getDailyRevenueId, type DailyRevenue } from '@skaftin/domain/payments';
import { FieldValue } from 'firebase-admin/firestore';
import type { Mutation } from '../calls/defineMutation';

type RevenueChange = Partial<Omit<DailyRevenue, 'merchantId' | 'date'>>;

/** Adds to today's totals without reading them, so concurrent payments do not conflict. */
export function incrementDailyRevenue(
  { db, transaction, dateTime: { date } }: Mutation,
  merchantId: string,
  { paymentCount = 0, paymentCents = 0, refundCents = 0 }: RevenueChange,
): void {
  transaction.set(
    db.dailyRevenue.doc(getDailyRevenueId(merchantId, date)),
    {
      merchantId,
      date,
      paymentCount: FieldValue.increment(paymentCount),
      paymentCents: FieldValue.increment(paymentCents),
      refundCents: FieldValue.increment(refundCents),
    },
    { merge: true },
  );
}
