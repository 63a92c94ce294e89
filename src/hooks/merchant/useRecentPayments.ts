import { useCallback } from 'react';
import type { Payment } from '@skaftin/domain/payments';
import { useServices } from '@/src/contexts/ServicesContext';
import { useSavedSubscription } from '../data/useSavedSubscription';
import type { Subscribe } from '../data/useSubscription';
import { useUserId } from '../session/useUserId';

/** Firestore serves every listener of this query from one server stream. */
export function useRecentPaymentsSubscriber(): Subscribe<Payment[]> {
  const { revenue } = useServices();
  const merchantId = useUserId();
  return useCallback(
    (observer) => revenue.subscribeToRecentPayments(merchantId, observer),
    [revenue, merchantId],
  );
}

export function useRecentPayments() {
  return useSavedSubscription('recentPayments', useRecentPaymentsSubscriber());
}
