import { useEffect } from 'react';
import { useServices } from '@/src/contexts/ServicesContext';
import { refreshData } from '@/src/store/connectionThunks';
import { useAppDispatch } from '@/src/store/store';
import { useRefreshCount } from '../data/useConnection';

/**
 * After verification on another device, this device's ID token lacks `email_verified` for up to
 * an hour, and the rules and callables refuse it. Replaces that token and reloads all data.
 */
export function useVerifiedToken(isEmailVerified: boolean): void {
  const { auth } = useServices();
  const dispatch = useAppDispatch();
  const refreshCount = useRefreshCount();

  useEffect(() => {
    if (!isEmailVerified) return;
    auth
      .refreshUnverifiedToken()
      .then((wasReplaced) => (wasReplaced ? dispatch(refreshData()) : undefined))
      // The refused listeners show an error, and its retry increments `refreshCount`.
      .catch(() => undefined);
  }, [auth, dispatch, isEmailVerified, refreshCount]);
}
