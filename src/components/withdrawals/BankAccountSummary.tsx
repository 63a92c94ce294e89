import { formatMaskedNumber } from '@skaftin/domain/banks';
import type { BankAccount } from '@skaftin/domain/withdrawals';
import { DetailList } from '../ui/DetailList';
import { GradientCard } from '../ui/GradientCard';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface BankAccountSummaryProps {
  account: BankAccount;
}

export function BankAccountSummary({ account }: BankAccountSummaryProps) {
  return (
    <>
      <GradientCard
        label="Withdrawals go to"
        value={formatMaskedNumber(account.accountLast4)}
        caption={account.bank}
      />
      <DetailList
        items={[
          { label: 'Account holder', value: account.holder },
          { label: 'Branch code', value: account.branchCode },
        ]}
      />
      <ListGroup>
        <ListRow
          icon="shield-checkmark-outline"
          tone="success"
          title="Your number is encrypted"
          caption="Only the residence office sees it, when they pay you."
        />
      </ListGroup>
    </>
  );
}
