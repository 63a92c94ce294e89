import { FlatList } from 'react-native';
import { SubmitButton } from '@/src/components/forms/SubmitButton';
import { BatchOverview } from '@/src/components/payouts/BatchOverview';
import { PayoutRow } from '@/src/components/payouts/PayoutRow';
import { PayoutsSkeleton } from '@/src/components/payouts/PayoutsSkeleton';
import { SettlementSheet } from '@/src/components/payouts/SettlementSheet';
import { ListGroupItem } from '@/src/components/ui/ListGroupItem';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { listContentStyle, Screen } from '@/src/components/ui/Screen';
import { ThemedRefreshControl } from '@/src/components/ui/ThemedRefreshControl';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useCallableQuery } from '@/src/hooks/data/useCallableQuery';
import { usePullToRefresh } from '@/src/hooks/data/useConnection';
import { useCsvExport } from '@/src/hooks/data/useCsvExport';
import { useSettlement } from '@/src/hooks/payouts/useSettlement';
import type { StackScreenProps } from '../../navigation/stack';
import { RefreshBanner } from '@/app/refresh-banner';

export function PayoutBatchScreen({ navigation, route }: StackScreenProps<'PayoutBatch'>) {
  const { batchId } = route.params;
  const query = useCallableQuery('getPayoutBatch', { batchId });
  const sharing = useCsvExport('exportPayoutBatch', { batchId });
  const { openSheet, sheetProps } = useSettlement();
  const { timezone } = useCampus().settings;
  const { isRefreshing, onRefresh } = usePullToRefresh();
  const title = query.data ? `Batch ${query.data.batch.sequenceNumber}` : 'Batch';

  const footer = query.data && query.data.batch.processingCount > 0 && (
    <SubmitButton
      label="Share bank file"
      icon="share-outline"
      isLoading={sharing.isRunning}
      errorMessage={sharing.errorMessage}
      onPress={sharing.run}
    />
  );

  return (
    <Screen
      layout={query.data ? 'list' : 'scroll'}
      header={
        <>
          <NavigationHeader title={title} onBack={navigation.goBack} />
          <RefreshBanner query={query} />
        </>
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
