import { useState } from 'react';
import { useAsyncAction } from '../data/useAsyncAction';
import { useUserReload } from './useUserReload';

/** Reads the account's status from the server. A new status changes the route. */
export function useActivationCheck() {
  const reloadUser = useUserReload();
  const [isStillPending, setIsStillPending] = useState(false);

  const check = useAsyncAction(async () => {
    setIsStillPending(false);
    const { status } = await reloadUser();
    setIsStillPending(status === 'pending');
  });
  return { ...check, isStillPending };
}
