import { useCallback } from 'react';
import { useServices } from '@/src/contexts/ServicesContext';
import { RECENT_WITHDRAWAL_COUNT } from '@/src/services/withdrawalService';
import { useSavedSubscription } from '../data/useSavedSubscription';
import { useUserId } from '../session/useUserId';

export function useWithdrawals() {
  const { withdrawals } = useServices();
  const merchantId = useUserId();
  const query = useSavedSubscription(
    'withdrawals',
    useCallback(
      (observer) => withdrawals.subscribeToWithdrawals(merchantId, observer),
      [withdrawals, merchantId],
    ),
  );
  return { ...query, isTruncated: query.data?.length === RECENT_WITHDRAWAL_COUNT };
}
