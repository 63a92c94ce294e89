import type { WithdrawalRefusalCode } from '@skaftin/domain/callables/withdrawals';
import { formatAmount } from '@skaftin/domain/money';
import { MIN_WITHDRAWAL_CENTS } from '@skaftin/domain/withdrawals';
import type { RefusalMessages } from './refusalMessage';

export const withdrawalMessages = {
  below_minimum_withdrawal: `The smallest withdrawal is ${formatAmount(MIN_WITHDRAWAL_CENTS)}.`,
  no_bank_account: 'Add your bank details before you withdraw.',
  nothing_to_batch: 'No withdrawals are waiting. Another admin may have just made this batch.',
  batch_settled: "There's nothing left to pay in this batch.",
  withdrawal_not_batched: 'Put this withdrawal in a batch first.',
  withdrawal_settled: 'This withdrawal has already been marked as paid or failed.',
} satisfies RefusalMessages<WithdrawalRefusalCode>;

export const UNKNOWN_WITHDRAWAL_TEXT = {
  title: 'Withdrawal not confirmed yet',
  message: "It may have gone through. Retrying is safe: you won't withdraw twice.",
};
