import { useAccountLifecycle } from '@/src/hooks/accounts/useAccountLifecycle';
import { useVerifiedToken } from '@/src/hooks/accounts/useVerifiedToken';
import { useUserSubscription } from '@/src/hooks/session/useUser';
import { AwaitingActivationScreen } from '../account/awaiting-activation-screen';
import { FinishRegistrationScreen } from '../account/finish-registration-screen';
import { RejectedScreen } from '../account/rejected-screen';
import { StartupScreen } from '../account/startup-screen';
import { SuspendedScreen } from '../account/suspended-screen';
import { VerifyEmailScreen } from '../account/verify-email-screen';
import { RoleRouter } from './role-router';

/** The state of the signed-in account alone decides which screens exist. */
export function AccountRouter() {
  const { data: user, errorMessage, retry } = useUserSubscription();
  const { isUnregistered } = useAccountLifecycle(user);
  useVerifiedToken(user?.emailVerified ?? false);

  if (isUnregistered) return <FinishRegistrationScreen />;
  if (!user) return <StartupScreen errorMessage={errorMessage} onRetry={retry} />;
  if (!user.emailVerified) return <VerifyEmailScreen />;

  switch (user.status) {
    case 'pending':
      return <AwaitingActivationScreen />;
    case 'rejected':
      return <RejectedScreen />;
    case 'suspended':
      return <SuspendedScreen />;
    case 'active':
      return <RoleRouter role={user.role} />;
  }
}
