import { FlatList } from 'react-native';
import { formatAmount, formatQuantity } from '@skaftin/domain/money';
import { getPayoutTotals } from '@skaftin/domain/withdrawals';
import { BatchRow } from '@/src/components/payouts/BatchRow';
import { PayoutsHeader } from '@/src/components/payouts/PayoutsHeader';
import { PayoutsOverview } from '@/src/components/payouts/PayoutsOverview';
import { PayoutsSkeleton } from '@/src/components/payouts/PayoutsSkeleton';
import { Button } from '@/src/components/ui/Button';
import { ConfirmationSheet } from '@/src/components/ui/ConfirmationSheet';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ListGroupItem } from '@/src/components/ui/ListGroupItem';
import { ListSkeleton } from '@/src/components/ui/ListSkeleton';
import { QueryState } from '@/src/components/ui/QueryState';
import { listContentStyle, Screen } from '@/src/components/ui/Screen';
import { ThemedRefreshControl } from '@/src/components/ui/ThemedRefreshControl';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useIsOnline, usePullToRefresh } from '@/src/hooks/data/useConnection';
import { usePayouts } from '@/src/hooks/payouts/usePayouts';
import type { StackScreenProps } from '../../navigation/stack';

export function PayoutsScreen({ navigation }: StackScreenProps<'Payouts'>) {
  const openBatch = (batchId: string) => navigation.navigate('PayoutBatch', { batchId });
  const { query, confirmedTotals, ...payouts } = usePayouts(openBatch);
  const { timezone } = useCampus().settings;
  const isOnline = useIsOnline();
  const { isRefreshing, onRefresh } = usePullToRefresh();
  const nextBatch = getPayoutTotals(query.data?.unbatched ?? []);
  const canCreateBatch = nextBatch.withdrawalCount > 0;

  const footer = canCreateBatch && (
    <Button
      label={`Create batch · ${formatAmount(nextBatch.totalCents)}`}
      onPress={payouts.openConfirmation}
    />
  );
  const emptyState = (
    <EmptyState
      icon="cash-outline"
      title="No withdrawals yet"
      message="When a shop withdraws its takings, you'll pay it from here."
    />
  );

  return (
    <Screen
      layout={query.data ? 'list' : 'scroll'}
      header={
        <PayoutsHeader
          title="Payouts"
          query={query}
          isOnline={isOnline}
          onBack={navigation.goBack}
        />
      }
      footer={footer}
    >
      <QueryState query={query} skeleton={<PayoutsSkeleton />}>
        {({ batches, ...overview }) => (
          <FlatList
            data={batches}
            contentContainerStyle={listContentStyle}
            refreshControl={
              <ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
            }
            ListHeaderComponent={
              <PayoutsOverview {...overview} hasBatches={batches.length > 0} timezone={timezone} />
            }
            ListEmptyComponent={canCreateBatch ? null : emptyState}
            ListFooterComponent={payouts.isLoadingNextPage ? <ListSkeleton rowCount={1} /> : null}
            onEndReached={payouts.loadNextPage}
            renderItem={({ item, index }) => (
              <ListGroupItem isFirst={index === 0} isLast={index === batches.length - 1}>
                <BatchRow batch={item} timezone={timezone} onPress={() => openBatch(item.id)} />
              </ListGroupItem>
            )}
          />
        )}
      </QueryState>
      <ConfirmationSheet
        {...payouts.sheetProps}
        icon="layers-outline"
        title={`Create a batch of ${formatAmount(confirmedTotals.totalCents)}?`}
        message={`You'll get one bank file for ${formatQuantity(confirmedTotals.withdrawalCount, 'withdrawal')}, to pay from the university's account.`}
        confirmLabel="Create batch"
      />
    </Screen>
  );
}
