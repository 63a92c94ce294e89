import type { Withdrawal } from '@skaftin/domain/withdrawals';
import type { SettlementValues } from '@/src/components/payouts/SettlementSheet';
import { useSheetItem } from '@/src/components/ui/useSheetItem';
import { useServices } from '@/src/contexts/ServicesContext';
import { useCallableMutation } from '../data/useCallableMutation';

/** The state of the sheet in which an admin marks a withdrawal as paid or failed. */
export function useSettlement() {
  const { haptics } = useServices();
  const markPaid = useCallableMutation('markWithdrawalPaid');
  const markFailed = useCallableMutation('markWithdrawalFailed');
  const sheet = useSheetItem<Withdrawal>();
  const withdrawal = sheet.item;

  function clearErrors() {
    markPaid.clearError();
    markFailed.clearError();
  }

  function openSheet(selectedWithdrawal: Withdrawal) {
    clearErrors();
    sheet.openSheet(selectedWithdrawal);
  }

  async function submitSettlement(withdrawalId: string, values: SettlementValues) {
    clearErrors();
    const result =
      values.status === 'paid'
        ? await markPaid.run({ withdrawalId, reference: values.reference })
        : await markFailed.run({ withdrawalId, reason: values.reason });
    haptics.playHaptic(result.isSuccess ? 'success' : 'error');
    if (result.isSuccess) sheet.closeSheet();
  }

  return {
    openSheet,
    sheetProps: withdrawal && {
      withdrawal,
      isVisible: sheet.isOpen,
      isLoading: markPaid.isRunning || markFailed.isRunning,
      errorMessage: markPaid.errorMessage ?? markFailed.errorMessage,
      onSubmit: (values: SettlementValues) => submitSettlement(withdrawal.id, values),
      onClose: sheet.closeSheet,
    },
  };
}
