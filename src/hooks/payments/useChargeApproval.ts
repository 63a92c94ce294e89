import { useEffect, useState } from 'react';
import type { Payment } from '@skaftin/domain/payments';
import { RefusalError } from '@skaftin/domain/refusals';
import { useServices } from '@/src/contexts/ServicesContext';
import { useAsyncAction } from '../data/useAsyncAction';
import { useRefreshCount } from '../data/useConnection';
import { useSavedValue } from '../data/useSavedValue';
import { useHasPassed } from '../useNow';
import { useWallet } from '../useWallet';
import { useLiveCharge } from './useLiveCharge';
import { useOutcomeHaptic } from './useOutcomeHaptic';
import { usePaymentAuthentication } from './usePaymentAuthentication';

/** The student's side of one charge. Key the calling component by the charge's id. */
export function useChargeApproval(initialCharge: Payment) {
  const { callables, haptics, random } = useServices();
  const wallet = useWallet();
  const authentication = usePaymentAuthentication();
  const { charge, updateCharge } = useLiveCharge(initialCharge);
  const hasDeadlinePassed = useHasPassed(charge.expiresAt);
  const [unconfirmedCharge, setUnconfirmedCharge] = useSavedValue('unconfirmedCharge');
  const [request] = useState(() => ({ paymentId: charge.id, idempotencyKey: random.createUuid() }));
  const [finalBalanceCents, setFinalBalanceCents] = useState<number>();
  const refreshCount = useRefreshCount();
  const [postponedRefreshCount, setPostponedRefreshCount] = useState<number>();
  const isApprovalSent = unconfirmedCharge?.id === charge.id;
  const isPending = charge.status === 'pending';

  const approval = useAsyncAction(async () => {
    if (!isApprovalSent) {
      if (!(await authentication.confirmPayment(charge.amountCents, charge.shopName))) return;
      setUnconfirmedCharge(charge);
    }
    try {
      const { payment, balanceCents } = await callables.call('approvePayment', request);
      setFinalBalanceCents(balanceCents);
      updateCharge(payment);
    } catch (error) {
      if (error instanceof RefusalError && !isApprovalSent) setUnconfirmedCharge(null);
      throw error;
    }
  });

  const decline = useAsyncAction(async () => {
    approval.clearError();
    authentication.clearResult();
    updateCharge((await callables.call('declinePayment', request)).payment);
  });

  function approveCharge() {
    decline.clearError();
    approval.run();
  }

  useEffect(() => haptics.playHaptic('warning'), [haptics]);

  useEffect(() => {
    if (isApprovalSent && !isPending) setUnconfirmedCharge(null);
  }, [isApprovalSent, isPending, setUnconfirmedCharge]);

  // An approval may have reached the server in time, so after one only the server can say "expired".
  const isExpired = isPending && hasDeadlinePassed && !isApprovalSent && !approval.isRunning;
  const status = isExpired ? 'expired' : charge.status;
  const errorMessage = approval.errorMessage ?? decline.errorMessage;
  useOutcomeHaptic(status);

  return {
    charge: { ...charge, status },
    balanceCents: finalBalanceCents ?? wallet.data?.balanceCents,
    isApprovalSent,
    isAuthenticating: authentication.isPromptOpen,
    isApproving: approval.isRunning,
    isDeclining: decline.isRunning,
    errorMessage,
    authenticationResult: authentication.result,
    approveCharge,
    declineCharge: decline.run,
    /** A student without a connection cannot answer, but still needs their entry code. */
    canPostpone: errorMessage !== null && approval.refusal === null,
    /** A postponed charge returns with its outcome, on reconnect or on return to the foreground. */
    isPostponed: status === 'pending' && postponedRefreshCount === refreshCount,
    postponeCharge: () => setPostponedRefreshCount(refreshCount),
  };
}
