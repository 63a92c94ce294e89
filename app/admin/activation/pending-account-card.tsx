import { useState } from 'react';
import type { PendingAccount } from '@skaftin/domain/callables/accounts';
import { spacing } from '@/constants/theme';
import { AccountRow, getAccountName } from '@/src/components/accounts/AccountRow';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { ConfirmationSheet } from '@/src/components/ui/ConfirmationSheet';
import { EqualColumns } from '@/src/components/ui/EqualColumns';
import { useCallableMutation } from '@/src/hooks/data/useCallableMutation';

interface PendingAccountCardProps {
  account: PendingAccount;
  onDecided: (resultMessage: string) => void;
}

export function PendingAccountCard({ account, onDecided }: PendingAccountCardProps) {
  const activation = useCallableMutation('activateAccount');
  const rejection = useCallableMutation('rejectAccount');
  const [isConfirming, setIsConfirming] = useState(false);
  // The card stays on screen until the list has reloaded.
  const [isDecided, setIsDecided] = useState(false);
  const name = getAccountName(account);

  async function submitDecision(decision: typeof activation, resultMessage: string) {
    const { isSuccess } = await decision.run({ userId: account.id });
    if (!isSuccess) return;
    setIsConfirming(false);
    setIsDecided(true);
    onDecided(resultMessage);
  }

  function handleCancel() {
    setIsConfirming(false);
    rejection.clearError();
  }

  return (
    <Card>
      <AccountRow account={account} isFlush />
      {activation.errorMessage ? <Banner tone="error" message={activation.errorMessage} /> : null}
      <EqualColumns minColumnWidth={104} gap={spacing.md}>
        <Button
          label="Reject"
          accessibilityLabel={`Reject ${name}`}
          variant="secondary"
          isDisabled={isDecided || activation.isRunning}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          label="Activate"
          accessibilityLabel={`Activate ${name}`}
          isDisabled={isDecided}
          isLoading={activation.isRunning}
          onPress={() => submitDecision(activation, `${name} is now active.`)}
        />
      </EqualColumns>
      <ConfirmationSheet
        isVisible={isConfirming}
        icon="person-remove-outline"
        title={`Reject ${name}?`}
        message={`They won't be able to use Skaftin as a ${account.role}, but they can register again.`}
        confirmLabel="Reject account"
        isDestructive
        isLoading={rejection.isRunning}
        errorMessage={rejection.errorMessage}
        onConfirm={() => submitDecision(rejection, `${name} was rejected.`)}
        onCancel={handleCancel}
      />
    </Card>
  );
}
