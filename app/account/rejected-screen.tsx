import { AccountRow } from '@/src/components/accounts/AccountRow';
import { ListGroup } from '@/src/components/ui/ListGroup';
import { ResultView } from '@/src/components/ui/ResultView';
import { Screen } from '@/src/components/ui/Screen';
import { useUser } from '@/src/hooks/session/useUser';
import { RestartPrompt } from './restart-prompt';
import { SignOutHeader } from './sign-out-header';

export function RejectedScreen() {
  const user = useUser();
  return (
    <Screen header={<SignOutHeader />}>
      <ResultView
        status="failure"
        title="Account not approved"
        message="The residence office didn't approve this account. Speak to them if you think that's a mistake."
      >
        <ListGroup>
          <AccountRow account={user} />
        </ListGroup>
        <RestartPrompt question="Wrong details or role?" />
      </ResultView>
    </Screen>
  );
}
