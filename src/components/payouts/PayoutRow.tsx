import { formatBankAccount } from '@skaftin/domain/banks';
import { formatAmount } from '@skaftin/domain/money';
import type { Withdrawal } from '@skaftin/domain/withdrawals';
import { ListRow } from '../ui/ListRow';
import { WITHDRAWAL_STATUS_STYLES } from '../withdrawals/withdrawalText';

interface PayoutRowProps {
  withdrawal: Withdrawal;
  onPress: () => void;
}

/** A withdrawal in a batch. It can be pressed until it is paid or failed. */
export function PayoutRow({ withdrawal, onPress }: PayoutRowProps) {
  const { status, shopName, amountCents, bankAccount, providerRef, failureReason } = withdrawal;
  const { label, tone, icon } = WITHDRAWAL_STATUS_STYLES[status];
  const isProcessing = status === 'processing';
  // Deleting a merchant clears the holder and account number of their settled withdrawals.
  const caption = isProcessing
    ? formatBankAccount(bankAccount)
    : (failureReason ?? providerRef ?? bankAccount.bank);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={shopName}
      caption={caption}
      value={formatAmount(amountCents)}
      badge={{ label: isProcessing ? 'To pay' : label, tone }}
      onPress={isProcessing ? onPress : undefined}
    />
  );
}
