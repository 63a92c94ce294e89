import { useState } from 'react';
import type { CallableResponse, MutationName, RequestFields } from '@skaftin/domain/callables';
import { useServices } from '@/src/contexts/ServicesContext';
import { useCallableMutation } from './useCallableMutation';

/** A mutation that runs once its `ConfirmationSheet` is confirmed. An error keeps the sheet open. */
export function useConfirmedMutation<Name extends MutationName>(
  name: Name,
  fields: RequestFields<Name>,
) {
  const { haptics } = useServices();
  const mutation = useCallableMutation(name);
  const [isConfirming, setIsConfirming] = useState(false);
  const [response, setResponse] = useState<CallableResponse<Name> | null>(null);

  function openConfirmation() {
    mutation.clearError();
    setIsConfirming(true);
  }

  async function handleConfirm() {
    const result = await mutation.run(fields);
    haptics.playHaptic(result.isSuccess ? 'success' : 'error');
    if (!result.isSuccess) return;
    setIsConfirming(false);
    setResponse(result.value);
  }

  return {
    response,
    openConfirmation,
    sheetProps: {
      isVisible: isConfirming,
      isLoading: mutation.isRunning,
      errorMessage: mutation.errorMessage,
      onConfirm: handleConfirm,
      onCancel: () => setIsConfirming(false),
    },
  };
}
