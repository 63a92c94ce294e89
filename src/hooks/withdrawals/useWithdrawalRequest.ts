import { MIN_WITHDRAWAL_CENTS } from '@skaftin/domain/withdrawals';
import { useServices } from '@/src/contexts/ServicesContext';
import { useDebit } from '../merchant/useDebit';
import { useWithdrawals } from './useWithdrawals';

export function useWithdrawalRequest() {
  const { callables } = useServices();
  const withdrawals = useWithdrawals().data;
  const debit = useDebit('withdrawal', (request) => callables.call('requestWithdrawal', request));

  return {
    ...debit,
    isAmountValid: debit.input.amountCents >= MIN_WITHDRAWAL_CENTS && debit.amountError === null,
    withdrawal: withdrawals?.find(({ id }) => id === debit.receipt?.withdrawalId),
  };
}
