import { StyleSheet, View } from 'react-native';
import { formatTimestamp } from '@skaftin/domain/campusTime';
import { formatAmount, formatQuantity } from '@skaftin/domain/money';
import type { PayoutTotals, Withdrawal } from '@skaftin/domain/withdrawals';
import { spacing } from '@/constants/theme';
import { GradientCard } from '../ui/GradientCard';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionTitle } from '../ui/SectionTitle';

interface PayoutsOverviewProps {
  summary: PayoutTotals;
  unbatched: Withdrawal[];
  hasBatches: boolean;
  timezone: string;
}

/** What precedes the list of batches. */
export function PayoutsOverview({
  summary,
  unbatched,
  hasBatches,
  timezone,
}: PayoutsOverviewProps) {
  const { totalCents, withdrawalCount } = summary;
  return (
    <View style={styles.container}>
      <GradientCard
        label="Still to pay"
        value={formatAmount(totalCents)}
        caption={
          withdrawalCount === 0
            ? 'No shop is waiting'
            : formatQuantity(withdrawalCount, 'withdrawal')
        }
      />
      {unbatched.length > 0 && (
        <>
          <SectionTitle title="Waiting for a batch" />
          <ListGroup>
            {unbatched.map(({ id, shopName, createdAt, amountCents }) => (
              <ListRow
                key={id}
                icon="storefront-outline"
                title={shopName}
                caption={formatTimestamp(createdAt, timezone)}
                value={formatAmount(amountCents)}
              />
            ))}
          </ListGroup>
        </>
      )}
      {hasBatches && <SectionTitle title="Batches" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
});
