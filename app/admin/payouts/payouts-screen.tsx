import { formatAmount, formatQuantity } from '@skaftin/domain/money';
import { getPayoutTotals } from '@skaftin/domain/withdrawals';
import { BatchRow } from '@/src/components/payouts/BatchRow';
import { PayoutsOverview } from '@/src/components/payouts/PayoutsOverview';
import { PayoutsSkeleton } from '@/src/components/payouts/PayoutsSkeleton';
import { Button } from '@/src/components/ui/Button';
import { ConfirmationSheet } from '@/src/components/ui/ConfirmationSheet';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useBatchCreation } from '@/src/hooks/payouts/useBatchCreation';
import { usePayouts } from '@/src/hooks/payouts/usePayouts';
import type { StackScreenProps } from '../../navigation/stack';
import { PagedList } from '../paged-list';
import { RefreshBanner } from '@/app/refresh-banner';

export function PayoutsScreen({ navigation }: StackScreenProps<'Payouts'>) {
  const openBatch = (batchId: string) => navigation.navigate('PayoutBatch', { batchId });
  const { query, batches } = usePayouts();
  const unbatched = query.data?.unbatched ?? [];
  const { openConfirmation, confirmedTotals, sheetProps } = useBatchCreation(unbatched, openBatch);
  const { timezone } = useCampus().settings;
  const nextBatch = getPayoutTotals(unbatched);
  const canCreateBatch = nextBatch.withdrawalCount > 0;

  const footer = canCreateBatch && (
    <Button
      label={`Create batch · ${formatAmount(nextBatch.totalCents)}`}
      onPress={openConfirmation}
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
        <>
          <NavigationHeader title="Payouts" onBack={navigation.goBack} />
          <RefreshBanner query={query} />
        </>
      }
      footer={footer}
    >
      <QueryState query={query} skeleton={<PayoutsSkeleton />}>
        {(overview) => (
          <PagedList
            query={batches}
            header={<PayoutsOverview {...overview} timezone={timezone} />}
            getKey={(batch) => batch.id}
            renderRow={(batch) => (
              <BatchRow batch={batch} timezone={timezone} onPress={() => openBatch(batch.id)} />
            )}
            emptyState={canCreateBatch ? null : emptyState}
          />
        )}
      </QueryState>
      <ConfirmationSheet
        {...sheetProps}
        icon="layers-outline"
        title={`Create a batch of ${formatAmount(confirmedTotals.totalCents)}?`}
        message={`You'll get one bank file for ${formatQuantity(confirmedTotals.withdrawalCount, 'withdrawal')}, to pay from the university's account.`}
        confirmLabel="Create batch"
      />
    </Screen>
  );
}
