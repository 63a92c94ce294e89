import { useServices } from '@/src/contexts/ServicesContext';
import { selectWasAccountDeleted, setRegistrationDraft } from '@/src/store/accountSlice';
import { deleteAccount } from '@/src/store/accountThunks';
import { useAppDispatch, useAppSelector } from '@/src/store/store';
import { useAsyncAction } from '../data/useAsyncAction';
import { useSavedValue } from '../data/useSavedValue';
import { useUserId } from '../session/useUserId';

/** Deletes an active account, for which the server requires a recent password entry. */
export function useAccountDeletion() {
  const { auth } = useServices();
  const dispatch = useAppDispatch();
  const userId = useUserId();

  return useAsyncAction(async (password: string, forfeitCents: number) => {
    await auth.reauthenticate(password);
    dispatch(setRegistrationDraft(null));
    await dispatch(deleteAccount(userId, forfeitCents));
  });
}

/** Deletes an account that was never usable, and keeps its details for the Register form. */
export function useRegistrationRestart() {
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const [user] = useSavedValue('user');

  return useAsyncAction(async () => {
    if (user && user.role !== 'admin') {
      const { role, registeredName: fullName, studentNumber, shopName } = user;
      dispatch(setRegistrationDraft({ role, fullName, studentNumber, shopName }));
    }
    await dispatch(deleteAccount(userId, 0));
  });
}

export function useWasAccountDeleted(): boolean {
  return useAppSelector(selectWasAccountDeleted);
}
