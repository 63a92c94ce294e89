import { useEffect, useState } from 'react';
import type { User } from '@skaftin/domain/accounts';
import { setRegistrationDraft } from '@/src/store/accountSlice';
import { endDeletedSession } from '@/src/store/accountThunks';
import { useAppDispatch } from '@/src/store/store';
import { useUserId } from '../session/useUserId';
import { useRegistrationDraft } from './useRegistrationDraft';

/** Reacts to the creation and deletion of the `users` document, on this device or another. */
export function useAccountLifecycle(user: User | null | undefined) {
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const draft = useRegistrationDraft();
  const [wasRegistered, setWasRegistered] = useState(false);
  if (user && !wasRegistered) setWasRegistered(true);
  const isDeleted = wasRegistered && user === null;

  useEffect(() => {
    if (wasRegistered) dispatch(setRegistrationDraft(null));
  }, [dispatch, wasRegistered]);

  useEffect(() => {
    if (isDeleted) dispatch(endDeletedSession(userId));
  }, [dispatch, isDeleted, userId]);

  return { isUnregistered: !wasRegistered && (user === null || draft !== null) };
}
