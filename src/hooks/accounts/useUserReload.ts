import type { User } from '@skaftin/domain/accounts';
import { useServices } from '@/src/contexts/ServicesContext';
import { ConnectionError } from '@/src/services/connectionError';
import { refreshData } from '@/src/store/connectionThunks';
import { useAppDispatch } from '@/src/store/store';
import { useSavedValue } from '../data/useSavedValue';
import { useUserId } from '../session/useUserId';

/** The route follows the `users` listener, which can stall. This reads that document directly. */
export function useUserReload(): () => Promise<User> {
  const { users } = useServices();
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const [, setUser] = useSavedValue('user');

  return async () => {
    // The read shares the listener's connection, so that is restarted first.
    await dispatch(refreshData());
    const user = await users.fetchUser(userId);
    if (!user) throw new ConnectionError(`no users document was received for userId ${userId}`);
    setUser(user);
    return user;
  };
}
