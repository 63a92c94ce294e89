import { mustWithdrawBeforeDeletion } from '@skaftin/domain/accountDeletion';
import type { Role } from '@skaftin/domain/accounts';
import { formatAmount } from '@skaftin/domain/money';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface DeletionSummaryProps {
  role: Role;
  balanceCents: number;
}

export function DeletionSummary({ role, balanceCents }: DeletionSummaryProps) {
  const isMerchant = role === 'merchant';
  const mustWithdraw = mustWithdrawBeforeDeletion(role, balanceCents);

  return (
    <ListGroup>
      {mustWithdraw && (
        <ListRow
          icon="wallet-outline"
          tone="warning"
          title={`You still have ${formatAmount(balanceCents)}`}
          caption="Withdraw it from Home, and come back once it's been paid."
        />
      )}
      {!mustWithdraw && balanceCents > 0 && (
        <ListRow
          icon="wallet-outline"
          tone="error"
          title={`You lose ${formatAmount(balanceCents)}`}
          caption={
            isMerchant
              ? "What's left in your wallet is too little to withdraw."
              : "Spend what's in your wallet first if you want it."
          }
        />
      )}
      <ListRow
        icon="person-remove-outline"
        tone="neutral"
        title="Your details are removed"
        caption={
          isMerchant
            ? 'Your sign-in, name, email and bank details.'
            : 'Your sign-in, and the name and email on your account.'
        }
      />
      {role === 'student' && (
        <ListRow
          icon="restaurant-outline"
          tone="neutral"
          title="Meals and vouchers stop"
          caption="If you register again, your dining plan is back from tomorrow."
        />
      )}
      <ListRow
        icon="receipt-outline"
        tone="neutral"
        title="Past records stay"
        caption="The university keeps them for its books, without your name."
      />
    </ListGroup>
  );
}
