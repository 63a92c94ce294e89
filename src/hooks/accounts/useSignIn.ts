import { isEmailIdentifier } from '@skaftin/domain/accountForms';
import { useServices } from '@/src/contexts/ServicesContext';
import { setRegistrationDraft } from '@/src/store/accountSlice';
import { useAppDispatch } from '@/src/store/store';
import { useAsyncAction } from '../data/useAsyncAction';

interface Credentials {
  /** An email or a student number. */
  identifier: string;
  password: string;
}

export function useSignIn() {
  const { auth, callables } = useServices();
  const dispatch = useAppDispatch();

  return useAsyncAction(async ({ identifier, password }: Credentials) => {
    dispatch(setRegistrationDraft(null));
    const { email } = isEmailIdentifier(identifier)
      ? { email: identifier }
      : await callables.call('resolveStudentNumber', { studentNumber: identifier, password });
    await auth.signIn(email, password);
  });
}
