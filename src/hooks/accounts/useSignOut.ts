import { useServices } from '@/src/contexts/ServicesContext';
import { setRegistrationDraft } from '@/src/store/accountSlice';
import { useAppDispatch } from '@/src/store/store';

/** Signing out is local, so it also works offline. */
export function useSignOut(): () => Promise<void> {
  const { auth } = useServices();
  const dispatch = useAppDispatch();

  return () => {
    dispatch(setRegistrationDraft(null));
    return auth.signOut();
  };
}
