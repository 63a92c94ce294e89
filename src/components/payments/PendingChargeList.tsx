import { formatAmount } from '@skaftin/domain/money';
import type { Payment } from '@skaftin/domain/payments';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface PendingChargeListProps {
  charges: Payment[];
  onSelect: (charge: Payment) => void;
}

export function PendingChargeList({ charges, onSelect }: PendingChargeListProps) {
  if (charges.length === 0) return null;
  return (
    <ListGroup>
      {charges.map((charge) => (
        <ListRow
          key={charge.id}
          icon="time-outline"
          tone="warning"
          title={charge.studentName ?? 'Student'}
          caption="Not paid yet"
          value={formatAmount(charge.amountCents)}
          hasChevron
          onPress={() => onSelect(charge)}
        />
      ))}
    </ListGroup>
  );
}
