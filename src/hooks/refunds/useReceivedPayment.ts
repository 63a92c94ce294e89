import { useCallback } from 'react';
import type { Payment } from '@skaftin/domain/payments';
import { useServices } from '@/src/contexts/ServicesContext';
import { useSubscription } from '../data/useSubscription';

export function useReceivedPayment(paymentId: string) {
  const { payments } = useServices();

  return useSubscription<Payment | null>(
    useCallback(
      (observer) => payments.subscribeToPayment(paymentId, observer),
      [payments, paymentId],
    ),
  );
}
