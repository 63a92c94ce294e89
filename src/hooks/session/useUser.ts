import { useCallback } from 'react';
import type { User } from '@skaftin/domain/accounts';
import { useServices } from '@/src/contexts/ServicesContext';
import { useSavedSubscription } from '../data/useSavedSubscription';
import { useSavedValue } from '../data/useSavedValue';
import { useUserId } from './useUserId';

/** Listens to the caller's `users` document, which is `null` until registration has finished. */
export function useUserSubscription() {
  const { users } = useServices();
  const userId = useUserId();
  return useSavedSubscription(
    'user',
    useCallback((observer) => users.subscribeToUser(userId, observer), [users, userId]),
  );
}

/** The registered user. The root navigator mounts a screen that calls this only once it exists. */
export function useUser(): User {
  const [user] = useSavedValue('user');
  if (!user) throw new Error(`useUser requires a users document, received ${user}`);
  return user;
}
