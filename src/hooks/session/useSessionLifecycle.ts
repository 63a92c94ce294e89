import { useEffect, useState } from 'react';
import { useServices } from '@/src/contexts/ServicesContext';
import { changeConnectivity, refreshData } from '@/src/store/connectionThunks';
import { selectUserId } from '@/src/store/sessionSlice';
import { changeUser, restoreSession } from '@/src/store/sessionThunks';
import { useAppDispatch, useAppSelector } from '@/src/store/store';

/**
 * Keeps the store in step with sign-in state and connectivity. Returns the user id, `null` when
 * signed out, or `undefined` while that is unknown.
 */
export function useSessionLifecycle(): string | null | undefined {
  const { auth, network, appState } = useServices();
  const dispatch = useAppDispatch();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    dispatch(restoreSession()).finally(() => setIsRestored(true));
  }, [dispatch]);

  useEffect(() => {
    if (!isRestored) return;
    return auth.subscribeToUserId((userId) => dispatch(changeUser(userId)));
  }, [auth, dispatch, isRestored]);

  useEffect(
    () => network.subscribeToConnectivity((isOnline) => dispatch(changeConnectivity(isOnline))),
    [network, dispatch],
  );

  useEffect(
    () => appState.subscribeToForeground(() => dispatch(refreshData())),
    [appState, dispatch],
  );

  return useAppSelector(selectUserId);
}
