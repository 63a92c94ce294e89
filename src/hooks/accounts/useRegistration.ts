import { useRef } from 'react';
import type { AccountDetails } from '@skaftin/domain/callables/accounts';
import { useServices } from '@/src/contexts/ServicesContext';
import { isAuthRefusal } from '@/src/services/authErrors';
import { ConnectionError } from '@/src/services/connectionError';
import { setRegistrationDraft } from '@/src/store/accountSlice';
import { useAppDispatch } from '@/src/store/store';
import { useAsyncAction } from '../data/useAsyncAction';

interface Registration extends AccountDetails {
  email: string;
  password: string;
}

/**
 * Creates the login. That signs the user in and unmounts the form, so the details wait in the
 * store, where `useFinishRegistration` picks them up.
 */
export function useRegistration() {
  const { auth } = useServices();
  const dispatch = useAppDispatch();
  const unansweredEmailRef = useRef<string | null>(null);

  async function createLogin(email: string, password: string) {
    try {
      await auth.createLogin(email, password);
    } catch (error) {
      // An attempt whose response was lost may have created this login.
      const isRetry = isAuthRefusal(error, 'email_in_use') && unansweredEmailRef.current === email;
      if (!isRetry) throw error;
      await auth.signIn(email, password);
    }
  }

  return useAsyncAction(async ({ email, password, ...details }: Registration) => {
    dispatch(setRegistrationDraft(details));
    try {
      await createLogin(email, password);
    } catch (error) {
      // A request that timed out can still sign the user in, so its draft stays.
      if (error instanceof ConnectionError) unansweredEmailRef.current = email;
      else dispatch(setRegistrationDraft(null));
      throw error;
    }
  });
}
