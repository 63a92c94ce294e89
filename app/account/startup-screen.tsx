import { StartupSkeleton } from '@/src/components/accounts/StartupSkeleton';
import { ErrorState } from '@/src/components/ui/ErrorState';
import { Screen } from '@/src/components/ui/Screen';
import { SignOutHeader } from './sign-out-header';

interface StartupScreenProps {
  errorMessage: string | null;
  onRetry: () => void;
}

export function StartupScreen({ errorMessage, onRetry }: StartupScreenProps) {
  if (errorMessage === null) {
    return (
      <Screen>
        <StartupSkeleton />
      </Screen>
    );
  }
  return (
    <Screen header={<SignOutHeader />}>
      <ErrorState title="We couldn't open your account" message={errorMessage} onRetry={onRetry} />
    </Screen>
  );
}
