import { useState } from 'react';
import { useServices } from '@/src/contexts/ServicesContext';
import { refreshData } from '@/src/store/connectionThunks';
import { useAppDispatch } from '@/src/store/store';
import { useAsyncAction } from '../data/useAsyncAction';
import { useSavedValue } from '../data/useSavedValue';
import { useUserId } from '../session/useUserId';

/** Reads the account's status from the server. A new status changes the route. */
export function useActivationCheck() {
  const { users } = useServices();
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const [, setUser] = useSavedValue('user');
  const [isStillPending, setIsStillPending] = useState(false);

  const check = useAsyncAction(async () => {
    setIsStillPending(false);
    await dispatch(refreshData());
    const user = await users.fetchUser(userId);
    setUser(user);
    setIsStillPending(user?.status === 'pending');
  });
  return { ...check, isStillPending };
}
