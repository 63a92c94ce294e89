import { formatBankAccount } from '@skaftin/domain/banks';
import type { WithdrawalReceipt } from '@skaftin/domain/callables/withdrawals';
import { formatAmount } from '@skaftin/domain/money';
import type { BankAccount, Withdrawal } from '@skaftin/domain/withdrawals';
import { tones } from '@/constants/theme';
import { DetailList } from '../ui/DetailList';
import { ResultView } from '../ui/ResultView';
import { REVERSAL_MESSAGE, WITHDRAWAL_STATUS_STYLES } from './withdrawalText';

const IN_PROGRESS_RESULT = {
  status: 'success',
  title: 'Withdrawal requested',
  message: 'The residence office will pay it into your account.',
} as const;

const RESULTS = {
  requested: IN_PROGRESS_RESULT,
  processing: IN_PROGRESS_RESULT,
  paid: { status: 'success', title: 'Paid to your bank' },
  failed: { status: 'failure', title: 'Withdrawal failed', message: REVERSAL_MESSAGE },
} as const;

interface WithdrawalResultProps {
  receipt: WithdrawalReceipt;
  bankAccount: BankAccount;
  /** The live document, or `undefined` until the listener has delivered it. */
  withdrawal: Withdrawal | undefined;
}

export function WithdrawalResult({ receipt, bankAccount, withdrawal }: WithdrawalResultProps) {
  const status = withdrawal?.status ?? 'requested';
  const { label, tone } = WITHDRAWAL_STATUS_STYLES[status];

  return (
    <ResultView {...RESULTS[status]} amount={formatAmount(receipt.amountCents)}>
      <DetailList
        items={[
          { label: 'Status', value: label, valueColor: tones[tone].foreground },
          { label: 'To', value: formatBankAccount(withdrawal?.bankAccount ?? bankAccount) },
          withdrawal?.failureReason
            ? { label: 'Reason', value: withdrawal.failureReason }
            : { label: 'Balance left', value: formatAmount(receipt.balanceCents) },
        ]}
      />
    </ResultView>
  );
}
