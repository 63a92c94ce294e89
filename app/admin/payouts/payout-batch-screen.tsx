import { FlatList } from 'react-native';
import { BatchOverview } from '@/src/components/payouts/BatchOverview';
import { PayoutRow } from '@/src/components/payouts/PayoutRow';
import { PayoutsHeader } from '@/src/components/payouts/PayoutsHeader';
import { PayoutsSkeleton } from '@/src/components/payouts/PayoutsSkeleton';
import { SettlementSheet } from '@/src/components/payouts/SettlementSheet';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { ListGroupItem } from '@/src/components/ui/ListGroupItem';
import { QueryState } from '@/src/components/ui/QueryState';
import { listContentStyle, Screen } from '@/src/components/ui/Screen';
import { ThemedRefreshControl } from '@/src/components/ui/ThemedRefreshControl';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useCallableQuery } from '@/src/hooks/data/useCallableQuery';
import { useIsOnline, usePullToRefresh } from '@/src/hooks/data/useConnection';
import { useCsvExport } from '@/src/hooks/data/useCsvExport';
import { useSettlement } from '@/src/hooks/payouts/useSettlement';
import type { StackScreenProps } from '../../navigation/stack';

export function PayoutBatchScreen({ navigation, route }: StackScreenProps<'PayoutBatch'>) {
  const { batchId } = route.params;
  const query = useCallableQuery('getPayoutBatch', { batchId });
  const sharing = useCsvExport('exportPayoutBatch', { batchId });
  const { openSheet, sheetProps } = useSettlement();
  const { timezone } = useCampus().settings;
  const isOnline = useIsOnline();
  const { isRefreshing, onRefresh } = usePullToRefresh();
  const title = query.data ? `Batch ${query.data.batch.sequenceNumber}` : 'Batch';

  const footer = query.data && query.data.batch.processingCount > 0 && (
    <>
      {sharing.errorMessage && <Banner tone="error" message={sharing.errorMessage} />}
      <Button
        label="Share bank file"
        icon="share-outline"
        isLoading={sharing.isRunning}
        onPress={sharing.run}
      />
    </>
  );

  return (
    <Screen
      layout={query.data ? 'list' : 'scroll'}
      header={
        <PayoutsHeader title={title} query={query} isOnline={isOnline} onBack={navigation.goBack} />
      }
      footer={footer}
    >
      <QueryState query={query} skeleton={<PayoutsSkeleton />}>
        {({ batch, withdrawals }) => (
          <FlatList
            data={withdrawals}
            contentContainerStyle={listContentStyle}
            refreshControl={
              <ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
            }
            ListHeaderComponent={
              <BatchOverview batch={batch} withdrawals={withdrawals} timezone={timezone} />
            }
            renderItem={({ item, index }) => (
              <ListGroupItem isFirst={index === 0} isLast={index === withdrawals.length - 1}>
                <PayoutRow withdrawal={item} onPress={() => openSheet(item)} />
              </ListGroupItem>
            )}
          />
        )}
      </QueryState>
      {sheetProps && <SettlementSheet key={sheetProps.withdrawal.id} {...sheetProps} />}
    </Screen>
  );
}
