import { useCallback } from 'react';
import { useServices } from '@/src/contexts/ServicesContext';
import { useSavedSubscription } from './data/useSavedSubscription';
import { useUserId } from './session/useUserId';

export function useWallet() {
  const { wallets } = useServices();
  const userId = useUserId();
  return useSavedSubscription(
    'wallet',
    useCallback((observer) => wallets.subscribeToWallet(userId, observer), [wallets, userId]),
  );
}
