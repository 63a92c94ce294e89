import { useState } from 'react';
import { getPayoutTotals, type Withdrawal } from '@skaftin/domain/withdrawals';
import { useCallableMutation } from '../data/useCallableMutation';

/** The state of the sheet in which an admin turns `unbatched` into a batch. */
export function useBatchCreation(unbatched: Withdrawal[], onCreated: (batchId: string) => void) {
  // The request has no fields, so the oldest waiting withdrawal identifies the intended batch. It
  // is fixed while the sheet is open, because the list reloads after a lost response.
  const [confirmedWithdrawals, setConfirmedWithdrawals] = useState<Withdrawal[]>([]);
  const creation = useCallableMutation('createPayoutBatch', confirmedWithdrawals[0]?.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation() {
    creation.clearError();
    setConfirmedWithdrawals(unbatched);
    setIsConfirming(true);
  }

  async function handleConfirm() {
    const result = await creation.run({});
    if (!result.isSuccess) return;
    setIsConfirming(false);
    onCreated(result.value.batch.id);
  }

  return {
    openConfirmation,
    confirmedTotals: getPayoutTotals(confirmedWithdrawals),
    sheetProps: {
      isVisible: isConfirming,
      isLoading: creation.isRunning,
      errorMessage: creation.errorMessage,
      onConfirm: handleConfirm,
      onCancel: () => setIsConfirming(false),
    },
  };
}
