import { AccountRow } from '@/src/components/accounts/AccountRow';
import { SubmitButton } from '@/src/components/forms/SubmitButton';
import { Banner } from '@/src/components/ui/Banner';
import { ListGroup } from '@/src/components/ui/ListGroup';
import { ListRow } from '@/src/components/ui/ListRow';
import { ResultView } from '@/src/components/ui/ResultView';
import { Screen } from '@/src/components/ui/Screen';
import { useActivationCheck } from '@/src/hooks/accounts/useActivationCheck';
import { useUser } from '@/src/hooks/session/useUser';
import { RestartPrompt } from './restart-prompt';
import { SignOutHeader } from './sign-out-header';

export function AwaitingActivationScreen() {
  const user = useUser();
  const check = useActivationCheck();

  return (
    <Screen
      header={<SignOutHeader />}
      footer={
        <>
          {check.isStillPending && <Banner icon="time-outline" message="Not activated yet." />}
          <SubmitButton
            label="Refresh"
            isLoading={check.isRunning}
            errorMessage={check.errorMessage}
            onPress={check.run}
          />
        </>
      }
    >
      <ResultView
        status="pending"
        icon="hourglass-outline"
        title="Waiting for activation"
        message="Your email is verified. Next, the residence office checks your account."
      >
        <ListGroup>
          <AccountRow account={user} />
          <ListRow title="Status" badge={{ label: 'Pending', tone: 'warning' }} />
        </ListGroup>
        <RestartPrompt question="Wrong details or role?" />
      </ResultView>
    </Screen>
  );
}
