import { useCallback } from 'react';
import type { Payment } from '@skaftin/domain/payments';
import { getRefundableCents } from '@skaftin/domain/refunds';
import { useServices } from '@/src/contexts/ServicesContext';
import { formatInsufficientFunds } from '@/src/messages/commonMessages';
import { refundMessages } from '@/src/messages/refundMessages';
import { useConfirmedMutation } from '../data/useConfirmedMutation';
import { useSubscription } from '../data/useSubscription';
import { useAmountInput } from '../useAmountInput';
import { useWallet } from '../useWallet';

export function useReceivedPayment(paymentId: string) {
  const { payments } = useServices();
  return useSubscription<Payment | null>(
    useCallback(
      (observer) => payments.subscribeToPayment(paymentId, observer),
      [payments, paymentId],
    ),
  );
}

export function useRefund(payment: Payment) {
  const balanceCents = useWallet().data?.balanceCents;
  const input = useAmountInput();
  const { amountCents } = input;
  const refund = useConfirmedMutation('refundPayment', { paymentId: payment.id, amountCents });

  function getAmountError(): string | null {
    // The listeners can report this refund before its response arrives.
    if (refund.sheetProps.isVisible) return null;
    if (amountCents > getRefundableCents(payment)) return refundMessages.refund_exceeds_payment;
    if (balanceCents !== undefined && amountCents > balanceCents) {
      return formatInsufficientFunds(balanceCents);
    }
    return null;
  }

  return { ...refund, input, amountError: getAmountError() };
}
