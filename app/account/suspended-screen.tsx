import { AccountRow } from '@/src/components/accounts/AccountRow';
import { ListGroup } from '@/src/components/ui/ListGroup';
import { ResultView } from '@/src/components/ui/ResultView';
import { Screen } from '@/src/components/ui/Screen';
import { useUser } from '@/src/hooks/session/useUser';
import { SignOutHeader } from './sign-out-header';

export function SuspendedScreen() {
  const user = useUser();
  return (
    <Screen header={<SignOutHeader />}>
      <ResultView
        status="failure"
        icon="pause"
        title="Account suspended"
        message="You can't use Skaftin for now. Contact the residence office to get your account back."
      >
        <ListGroup>
          <AccountRow account={user} />
        </ListGroup>
      </ResultView>
    </Screen>
  );
}
