import { formatBankAccount } from '@skaftin/domain/banks';
import { formatAmount } from '@skaftin/domain/money';
import type { Withdrawal } from '@skaftin/domain/withdrawals';
import { BottomSheet } from '../ui/BottomSheet';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SettlementForm, type SettlementFormProps } from './SettlementForm';

interface SettlementSheetProps extends Omit<SettlementFormProps, 'amountCents'> {
  isVisible: boolean;
  withdrawal: Withdrawal;
  onClose: () => void;
}

export function SettlementSheet({
  isVisible,
  withdrawal,
  onClose,
  ...formProps
}: SettlementSheetProps) {
  const { id, shopName, amountCents, bankAccount } = withdrawal;
  return (
    <BottomSheet
      isVisible={isVisible}
      title={`${formatAmount(amountCents)} to ${shopName}`}
      isDismissible={!formProps.isLoading}
      onClose={onClose}
    >
      <ListGroup>
        <ListRow
          icon="business-outline"
          title={formatBankAccount(bankAccount)}
          caption={`${bankAccount.holder} · Branch ${bankAccount.branchCode}`}
        />
      </ListGroup>
      <SettlementForm key={id} amountCents={amountCents} {...formProps} />
    </BottomSheet>
  );
}
