import type { NamedMismatch } from '@skaftin/domain/callables/reports';
import { ROLE_ICONS, ROLE_LABELS } from '../accounts/roleLabels';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { FundsTable } from './FundsTable';

interface MismatchCardProps {
  mismatch: NamedMismatch;
}

export function MismatchCard({ mismatch }: MismatchCardProps) {
  const { ownerId, ownerName, ownerRole, balanceCents, ledgerCents } = mismatch;
  return (
    <Card>
      <ListRow
        icon={ROLE_ICONS[ownerRole]}
        isFlush
        tone="error"
        title={ownerName ?? 'Deleted account'}
        caption={ROLE_LABELS[ownerRole]}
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
