import { useCallback } from 'react';
import { useServices } from '@/src/contexts/ServicesContext';
import { useSavedSubscription } from '../data/useSavedSubscription';
import { useUserId } from '../session/useUserId';

export function useBankAccount() {
  const { withdrawals } = useServices();
  const merchantId = useUserId();
  return useSavedSubscription(
    'bankAccount',
    useCallback(
      (observer) => withdrawals.subscribeToBankAccount(merchantId, observer),
      [withdrawals, merchantId],
    ),
  );
}
