import { StyleSheet, View } from 'react-native';
import { formatTimestamp } from '@skaftin/domain/campusTime';
import { formatAmount, formatQuantity } from '@skaftin/domain/money';
import { getPayoutTotals, type PayoutBatch, type Withdrawal } from '@skaftin/domain/withdrawals';
import { spacing } from '@/constants/theme';
import { Banner } from '../ui/Banner';
import { GradientCard } from '../ui/GradientCard';

interface BatchOverviewProps {
  batch: PayoutBatch;
  withdrawals: Withdrawal[];
  timezone: string;
}

export function BatchOverview({ batch, withdrawals, timezone }: BatchOverviewProps) {
  const isSettled = batch.processingCount === 0;
  const { totalCents, withdrawalCount } = getPayoutTotals(
    withdrawals.filter(({ status }) => status === (isSettled ? 'paid' : 'processing')),
  );
  const countText = `${withdrawalCount} of ${formatQuantity(batch.withdrawalCount, 'withdrawal')}`;

  return (
    <View style={styles.container}>
      <GradientCard
        label={isSettled ? 'Paid out' : 'Still to pay'}
        value={formatAmount(totalCents)}
        caption={`${countText} · ${formatTimestamp(batch.createdAt, timezone)}`}
      />
      {isSettled ? (
        <Banner tone="success" message="This batch is done" />
      ) : (
        <Banner
          title="Pay the bank file once"
          message="Upload it unedited, then tap each withdrawal to mark it paid or failed."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingBottom: spacing.lg },
});
