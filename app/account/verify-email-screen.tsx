import { ResendButton } from '@/src/components/accounts/ResendButton';
import {
  VerificationEmailCard,
  type DeliveryStatus,
} from '@/src/components/accounts/VerificationEmailCard';
import { SubmitButton } from '@/src/components/forms/SubmitButton';
import { Banner } from '@/src/components/ui/Banner';
import { ResultView } from '@/src/components/ui/ResultView';
import { Screen } from '@/src/components/ui/Screen';
import { useEmailVerification } from '@/src/hooks/accounts/useEmailVerification';
import { useUser } from '@/src/hooks/session/useUser';
import { RestartPrompt } from './restart-prompt';
import { SignOutHeader } from './sign-out-header';

const UNVERIFIED_MESSAGE = 'Not verified yet. Open the link first.';

export function VerifyEmailScreen() {
  const { email } = useUser();
  const { check, send, resendAt } = useEmailVerification();
  const isUnverified = check.refusal?.code === 'email_unverified';

  function getDeliveryStatus(): DeliveryStatus {
    if (send.errorMessage) return 'failed';
    return send.isRunning || resendAt === null ? 'sending' : 'sent';
  }

  return (
    <Screen
      header={<SignOutHeader />}
      footer={
        <>
          {send.errorMessage && !check.errorMessage ? (
            <Banner tone="error" title="We couldn't send the email" message={send.errorMessage} />
          ) : null}
          <SubmitButton
            label="I've verified"
            isLoading={check.isRunning}
            errorMessage={isUnverified ? UNVERIFIED_MESSAGE : check.errorMessage}
            onPress={check.run}
          />
          <ResendButton resendAt={resendAt} isLoading={send.isRunning} onPress={send.run} />
        </>
      }
    >
      <ResultView
        status="pending"
        icon="mail-unread-outline"
        title="Verify your email"
        message="Open the link in our email, then come back here. Check your spam too."
      >
        <VerificationEmailCard email={email} status={getDeliveryStatus()} />
        <RestartPrompt question="Wrong email or role?" />
      </ResultView>
    </Screen>
  );
}
