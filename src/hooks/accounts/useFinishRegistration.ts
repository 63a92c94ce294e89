import { useEffect, useEffectEvent, useState } from 'react';
import type { AccountDetails } from '@skaftin/domain/callables/accounts';
import { useServices } from '@/src/contexts/ServicesContext';
import { useAsyncAction } from '../data/useAsyncAction';
import { useRegistrationDraft } from './useRegistrationDraft';

/** Creates the `users` document of the signed-in login, at once when there is a draft. */
export function useFinishRegistration() {
  const { auth, callables } = useServices();
  const draft = useRegistrationDraft();
  const [isSubmittingDraft, setIsSubmittingDraft] = useState(draft !== null);
  const [email, setEmail] = useState<string | null>(null);
  const registration = useAsyncAction((details: AccountDetails) =>
    callables.call('registerAccount', details),
  );

  const submitDraft = useEffectEvent(() => {
    if (!draft) return;
    // After a success, the progress view stays until the `users` listener replaces the screen.
    registration.run(draft).then(({ isSuccess }) => setIsSubmittingDraft(isSuccess));
  });
  useEffect(() => submitDraft(), []);
  useEffect(() => auth.subscribeToEmail(setEmail), [auth]);

  return { draft, email, isSubmittingDraft, registration };
}
