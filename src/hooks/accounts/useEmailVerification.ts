import { useEffect, useEffectEvent } from 'react';
import { MINUTE_MS } from '@skaftin/domain/campusTime';
import { RefusalError } from '@skaftin/domain/refusals';
import { useServices } from '@/src/contexts/ServicesContext';
import { isAuthRefusal } from '@/src/services/authErrors';
import { useAsyncAction } from '../data/useAsyncAction';
import { useRefreshCount } from '../data/useConnection';
import { useSavedValue } from '../data/useSavedValue';
import { useUserReload } from './useUserReload';

const RESEND_INTERVAL_MS = MINUTE_MS;

/** Sends the first verification email, then checks again on each foreground and reconnect. */
export function useEmailVerification() {
  const { auth, callables } = useServices();
  const refreshCount = useRefreshCount();
  const reloadUser = useUserReload();
  const [resendAt, setResendAt] = useSavedValue('verificationResendAt');

  async function confirmIfVerified(): Promise<boolean> {
    const isVerified = await auth.checkEmailVerified();
    if (isVerified) await callables.call('confirmRegistration', {});
    return isVerified;
  }

  const check = useAsyncAction(async () => {
    if (await confirmIfVerified()) return reloadUser();
    throw new RefusalError('email_unverified', 'emailVerified is false after reload');
  });

  const send = useAsyncAction(async () => {
    const startResendInterval = () => setResendAt(Date.now() + RESEND_INTERVAL_MS);
    check.clearError();
    if (await confirmIfVerified()) return;
    try {
      await auth.sendVerificationEmail();
      startResendInterval();
    } catch (error) {
      if (isAuthRefusal(error, 'too_many_requests')) startResendInterval();
      throw error;
    }
  });

  const resumeVerification = useEffectEvent(() => {
    if (resendAt === undefined) send.run();
    // The user did not ask for this check, so only a repeat through `check` reports its failure.
    else confirmIfVerified().catch(() => undefined);
  });
  useEffect(() => resumeVerification(), [refreshCount]);

  return { check, send, resendAt: resendAt ?? null };
}
