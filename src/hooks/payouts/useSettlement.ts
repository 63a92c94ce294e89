import { useState } from 'react';
import type { Withdrawal } from '@skaftin/domain/withdrawals';
import type { SettlementInput } from '@/src/components/payouts/SettlementForm';
import { useServices } from '@/src/contexts/ServicesContext';
import { useCallableMutation } from '../data/useCallableMutation';

/** The state of the sheet in which an admin marks a withdrawal as paid or failed. */
export function useSettlement() {
  const { haptics } = useServices();
  const markPaid = useCallableMutation('markWithdrawalPaid');
  const markFailed = useCallableMutation('markWithdrawalFailed');
  const [withdrawal, setWithdrawal] = useState<Withdrawal | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  function clearErrors() {
    markPaid.clearError();
    markFailed.clearError();
  }

  function openSheet(selectedWithdrawal: Withdrawal) {
    clearErrors();
    setWithdrawal(selectedWithdrawal);
    setIsVisible(true);
  }

  async function submitSettlement(withdrawalId: string, input: SettlementInput) {
    clearErrors();
    const result =
      input.status === 'paid'
        ? await markPaid.run({ withdrawalId, reference: input.reference })
        : await markFailed.run({ withdrawalId, reason: input.reason });
    haptics.playHaptic(result.isSuccess ? 'success' : 'error');
    if (result.isSuccess) setIsVisible(false);
  }

  return {
    openSheet,
    sheetProps: withdrawal && {
      withdrawal,
      isVisible,
      isLoading: markPaid.isRunning || markFailed.isRunning,
      errorMessage: markPaid.errorMessage ?? markFailed.errorMessage,
      onSubmit: (input: SettlementInput) => submitSettlement(withdrawal.id, input),
      onClose: () => setIsVisible(false),
    },
  };
}
