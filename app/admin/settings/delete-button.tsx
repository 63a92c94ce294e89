import { useState } from 'react';
import { Button } from '@/src/components/ui/Button';
import { ConfirmationSheet } from '@/src/components/ui/ConfirmationSheet';
import type { ActionResult } from '@/src/hooks/data/useAsyncAction';
import type { Submission } from '@/src/hooks/forms/useFormFields';

export interface Deletion {
  name: string;
  buttonLabel: string;
  consequence: string;
  status: Submission;
  onConfirm: () => Promise<ActionResult<unknown>>;
}

interface DeleteButtonProps {
  deletion: Deletion;
  isDisabled: boolean;
  onResult: (result: ActionResult<unknown>) => void;
}

export function DeleteButton({ deletion, isDisabled, onResult }: DeleteButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  function handlePress() {
    deletion.status.clearError();
    setIsConfirming(true);
  }

  async function handleConfirm() {
    const result = await deletion.onConfirm();
    if (result.isSuccess) setIsConfirming(false);
    onResult(result);
  }

  return (
    <>
      <Button
        label={deletion.buttonLabel}
        icon="trash-outline"
        variant="destructiveSecondary"
        isDisabled={isDisabled}
        onPress={handlePress}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        icon="trash-outline"
        title={`Delete ${deletion.name}?`}
        message={deletion.consequence}
        confirmLabel="Delete"
        isDestructive
        isLoading={deletion.status.isRunning}
        errorMessage={deletion.status.errorMessage}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
