import { useState } from 'react';
import { formatAmount } from '@skaftin/domain/money';
import type { Payment } from '@skaftin/domain/payments';
import { BottomSheet } from '../ui/BottomSheet';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const ROW_PROPS = {
  icon: 'time-outline',
  tone: 'warning',
  caption: 'Not paid yet',
  hasChevron: true,
} as const;

interface PendingChargeListProps {
  /** At least one. */
  charges: Payment[];
  onSelect: (charge: Payment) => void;
}

/** Always one row high, so that the keypad below it stays in view. */
export function PendingChargeList({ charges, onSelect }: PendingChargeListProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSelect(charge: Payment) {
    setIsSheetOpen(false);
    onSelect(charge);
  }

  const rows = charges.map((charge) => (
    <ListRow
      key={charge.id}
      {...ROW_PROPS}
      title={charge.studentName ?? 'Student'}
      value={formatAmount(charge.amountCents)}
      onPress={() => handleSelect(charge)}
    />
  ));

  return (
    <>
      <ListGroup>
        {charges.length > 1 ? (
          <ListRow
            {...ROW_PROPS}
            title={`${charges.length} waiting charges`}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          rows
        )}
      </ListGroup>
      <BottomSheet
        isVisible={isSheetOpen}
        title="Waiting charges"
        onClose={() => setIsSheetOpen(false)}
      >
        <ListGroup>{rows}</ListGroup>
      </BottomSheet>
    </>
  );
}
