import type { Payment } from '@skaftin/domain/payments';
import { getRefundableCents } from '@skaftin/domain/refunds';
import { useServices } from '@/src/contexts/ServicesContext';
import { refundMessages } from '@/src/messages/refundMessages';
import { useDebit } from '../merchant/useDebit';

export function useRefund(payment: Payment) {
  const { callables } = useServices();
  const debit = useDebit(`refund/${payment.id}`, (request) =>
    callables.call('refundPayment', { ...request, paymentId: payment.id }),
  );
  const exceedsPayment =
    debit.step === 'amount' && debit.input.amountCents > getRefundableCents(payment);

  return {
    ...debit,
    amountError: exceedsPayment ? refundMessages.refund_exceeds_payment : debit.amountError,
  };
}
