import type { NamedMismatch } from '@skaftin/domain/callables/reports';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { FundsTable } from './FundsTable';

const OWNER_ROW_PROPS = {
  student: { icon: 'school-outline', caption: 'Student' },
  merchant: { icon: 'storefront-outline', caption: 'Shop' },
} as const;

interface MismatchCardProps {
  mismatch: NamedMismatch;
}

export function MismatchCard({ mismatch }: MismatchCardProps) {
  const { ownerId, ownerName, ownerRole, balanceCents, ledgerCents } = mismatch;
  return (
    <Card>
      <ListRow
        {...OWNER_ROW_PROPS[ownerRole]}
        isFlush
        tone="error"
        title={ownerName ?? 'Deleted account'}
      />
      <FundsTable
        lines={[
          { label: 'Wallet balance', amountCents: balanceCents },
          { label: 'History adds up to', amountCents: ledgerCents },
        ]}
        total={{ label: 'Difference', amountCents: balanceCents - ledgerCents }}
      />
      <Text variant="footnote" color="textSecondary" selectable>
        Wallet ID: {ownerId}
      </Text>
    </Card>
  );
}
