import { useEffect, useEffectEvent } from 'react';
import type { Payment } from '@skaftin/domain/payments';
import { useCallableMutation } from '../data/useCallableMutation';
import { useRefreshCount } from '../data/useConnection';
import { useHasPassed } from '../useNow';
import { useLiveCharge } from './useLiveCharge';
import { useOutcomeHaptic } from './useOutcomeHaptic';

/** The merchant's side of one charge. */
export function useChargeStatus(initialCharge: Payment) {
  const { charge, updateCharge } = useLiveCharge(initialCharge);
  const cancellation = useCallableMutation('cancelCharge');
  const refreshCount = useRefreshCount();
  const isOverdue = useHasPassed(charge.expiresAt) && charge.status === 'pending';

  async function cancelCharge() {
    const result = await cancellation.run({ paymentId: charge.id });
    if (result.isSuccess) updateCharge(result.value.payment);
  }

  // A stalled listener can hide an approval, so the countdown alone never means "expired".
  // Cancelling an overdue charge returns its final status.
  const requestFinalStatus = useEffectEvent(cancelCharge);
  useEffect(() => {
    if (isOverdue) requestFinalStatus();
  }, [isOverdue, refreshCount]);

  useOutcomeHaptic(charge.status);

  return {
    charge,
    isOverdue,
    cancelCharge,
    isCancelling: cancellation.isRunning,
    errorMessage: cancellation.errorMessage,
  };
}
