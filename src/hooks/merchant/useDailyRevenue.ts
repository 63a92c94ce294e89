import { useCallback } from 'react';
import type { CampusDate } from '@skaftin/domain/campusTime';
import type { DailyRevenue } from '@skaftin/domain/payments';
import { useServices } from '@/src/contexts/ServicesContext';
import { useSavedSubscription } from '../data/useSavedSubscription';
import { useUserId } from '../session/useUserId';

const ZERO_TOTALS = { paymentCount: 0, paymentCents: 0, refundCents: 0 };

/** Returns `undefined` until the totals of `date` are known, whatever an earlier date saved. */
export function useDailyRevenue(date: CampusDate): DailyRevenue | undefined {
  const { revenue } = useServices();
  const merchantId = useUserId();
  const { data } = useSavedSubscription(
    'dailyRevenue',
    useCallback(
      ({ onData, onError }) =>
        revenue.subscribeToDailyRevenue(merchantId, date, {
          onData: (totals) => onData(totals ?? { merchantId, date, ...ZERO_TOTALS }),
          onError,
        }),
      [revenue, merchantId, date],
    ),
  );
  return data?.date === date ? data : undefined;
}
