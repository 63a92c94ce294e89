import { useEffect, useEffectEvent, useState } from 'react';
import type { AccountDetails } from '@skaftin/domain/callables/accounts';
import { useServices } from '@/src/contexts/ServicesContext';
import { useAsyncAction } from '../data/useAsyncAction';
import { useRegistrationDraft } from './useRegistrationDraft';
import { useUserReload } from './useUserReload';

/** Creates the `users` document of the signed-in login, at once when there is a draft. */
export function useFinishRegistration() {
  const { auth, callables } = useServices();
  const draft = useRegistrationDraft();
  const [isSubmittingDraft, setIsSubmittingDraft] = useState(draft !== null);
  const [email, setEmail] = useState<string | null>(null);
  const reloadUser = useUserReload();
  const registration = useAsyncAction(async (details: AccountDetails) => {
    await callables.call('registerAccount', details);
    await reloadUser();
  });

  const submitDraft = useEffectEvent(() => {
    if (!draft) return;
    registration.run(draft).then(() => setIsSubmittingDraft(false));
  });
  useEffect(() => submitDraft(), []);
  useEffect(() => auth.subscribeToEmail(setEmail), [auth]);

  return { draft, email, isSubmittingDraft, registration };
}
