import { useState } from 'react';
import { LinkPrompt } from '@/src/components/accounts/LinkPrompt';
import { ConfirmationSheet } from '@/src/components/ui/ConfirmationSheet';
import { useRegistrationRestart } from '@/src/hooks/accounts/useAccountDeletion';

interface RestartPromptProps {
  question: string;
}

/** Lets someone with a mistyped email or the wrong role register again. */
export function RestartPrompt({ question }: RestartPromptProps) {
  const restart = useRegistrationRestart();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleCancel() {
    setIsConfirming(false);
    restart.clearError();
  }

  return (
    <>
      <LinkPrompt question={question} label="Start again" onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isVisible={isConfirming}
        icon="refresh"
        title="Start again?"
        message="This deletes the account you started, so you can register with other details."
        confirmLabel="Delete and start again"
        cancelLabel="Keep this account"
        isDestructive
        isLoading={restart.isRunning}
        errorMessage={restart.errorMessage}
        onConfirm={restart.run}
        onCancel={handleCancel}
      />
    </>
  );
}
