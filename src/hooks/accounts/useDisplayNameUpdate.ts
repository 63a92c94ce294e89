import { useServices } from '@/src/contexts/ServicesContext';
import { useAsyncAction } from '../data/useAsyncAction';
import { useUserId } from '../session/useUserId';

export function useDisplayNameUpdate() {
  const { users } = useServices();
  const userId = useUserId();
  return useAsyncAction((displayName: string) => users.updateDisplayName(userId, displayName));
}
