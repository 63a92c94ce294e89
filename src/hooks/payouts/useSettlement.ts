import { useState } from 'react';
import type { Withdrawal } from '@skaftin/domain/withdrawals';
import type { SettlementValues } from '@/src/components/payouts/SettlementSheet';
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

  async function submitSettlement(withdrawalId: string, values: SettlementValues) {
    clearErrors();
    const result =
      values.status === 'paid'
        ? await markPaid.run({ withdrawalId, reference: values.reference })
        : await markFailed.run({ withdrawalId, reason: values.reason });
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
      onSubmit: (values: SettlementValues) => submitSettlement(withdrawal.id, values),
      onClose: () => setIsVisible(false),
    },
  };
}
