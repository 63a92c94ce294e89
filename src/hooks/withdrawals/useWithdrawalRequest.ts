import { MIN_WITHDRAWAL_CENTS } from '@skaftin/domain/withdrawals';
import { formatInsufficientFunds } from '@/src/messages/commonMessages';
import { useConfirmedMutation } from '../data/useConfirmedMutation';
import { useAmountInput } from '../useAmountInput';
import { useWallet } from '../useWallet';
import { useWithdrawals } from './useWithdrawals';

export function useWithdrawalRequest() {
  const balanceCents = useWallet().data?.balanceCents;
  const withdrawals = useWithdrawals().data;
  const input = useAmountInput();
  const { amountCents } = input;
  const request = useConfirmedMutation('requestWithdrawal', { amountCents });

  // The wallet listener can report the debit while the sheet still waits for the response.
  const exceedsBalance =
    !request.sheetProps.isVisible && balanceCents !== undefined && amountCents > balanceCents;

  return {
    ...request,
    input,
    balanceCents,
    amountError: exceedsBalance ? formatInsufficientFunds(balanceCents) : null,
    isAmountValid: amountCents >= MIN_WITHDRAWAL_CENTS && !exceedsBalance,
    withdrawal: withdrawals?.find(({ id }) => id === request.response?.withdrawalId),
  };
}
