import { useState } from 'react';
import type { CardIdentifier } from '@skaftin/domain/studentIdentifier';
import type { Voucher } from '@skaftin/domain/vouchers';
import { useServices } from '@/src/contexts/ServicesContext';
import { useAsyncAction } from '../data/useAsyncAction';
import { useCallableMutation } from '../data/useCallableMutation';

const CALLABLE_NAMES = { issue: 'issueVoucherByCard', cancel: 'cancelVoucherByCard' } as const;

export type CardVoucherAction = keyof typeof CALLABLE_NAMES;

export function useCardVoucherPreview() {
  const { callables, haptics } = useServices();
  return useAsyncAction(async (student: CardIdentifier) => {
    try {
      return await callables.call('previewCardVoucher', { student });
    } catch (error) {
      haptics.playHaptic('error');
      throw error;
    }
  });
}

export function useCardVoucherConfirmation(action: CardVoucherAction, student: CardIdentifier) {
  const { haptics } = useServices();
  const { run, isRunning, errorMessage } = useCallableMutation(CALLABLE_NAMES[action]);
  const [changedVoucher, setChangedVoucher] = useState<Voucher | null>(null);

  async function confirmAction() {
    const result = await run({ student });
    haptics.playHaptic(result.isSuccess ? 'success' : 'error');
    if (result.isSuccess) setChangedVoucher(result.value.voucher);
  }

  return { changedVoucher, confirmAction, isRunning, errorMessage };
}
