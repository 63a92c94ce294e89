import { selectUserId } from '@/src/store/sessionSlice';
import { useAppSelector } from '@/src/store/store';

export function useUserId(): string {
  const userId = useAppSelector(selectUserId);
  if (!userId) throw new Error(`useUserId requires a signed-in user, received ${userId}`);
  return userId;
}
