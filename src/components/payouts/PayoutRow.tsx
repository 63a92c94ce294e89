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
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={shopName}
      caption={failureReason ?? providerRef ?? formatBankAccount(bankAccount)}
      value={formatAmount(amountCents)}
      badge={{ label: isProcessing ? 'To pay' : label, tone }}
      onPress={isProcessing ? onPress : undefined}
    />
  );
}
