import { useState } from 'react';
import { getPayoutTotals } from '@skaftin/domain/withdrawals';
import { useCallableMutation } from '../data/useCallableMutation';
import { useCallablePages } from '../data/useCallablePages';
import { useCallableQuery } from '../data/useCallableQuery';

export function usePayouts(onBatchCreated: (batchId: string) => void) {
  const summary = useCallableQuery('getPayoutSummary', {});
  const preview = useCallableQuery('previewPayoutBatch', {});
  const batches = useCallablePages('listPayoutBatches', {});
  const unbatched = preview.data?.withdrawals;
  // The request has no fields, so the oldest waiting withdrawal identifies the intended batch.
  const creation = useCallableMutation('createPayoutBatch', unbatched?.[0]?.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const [confirmedTotals, setConfirmedTotals] = useState(getPayoutTotals([]));
  const failedQueries = [summary, preview, batches].filter(({ errorMessage }) => errorMessage);

  function openConfirmation() {
    creation.clearError();
    setConfirmedTotals(getPayoutTotals(unbatched ?? []));
    setIsConfirming(true);
  }

  async function createBatch() {
    const result = await creation.run({});
    if (!result.isSuccess) return;
    setIsConfirming(false);
    onBatchCreated(result.value.batch.id);
  }

  return {
    query: {
      data: summary.data &&
        unbatched &&
        batches.data && { summary: summary.data, unbatched, batches: batches.data },
      errorMessage: failedQueries[0]?.errorMessage ?? null,
      retry: () => failedQueries.forEach((query) => query.retry()),
    },
    isLoadingNextPage: batches.isLoadingNextPage,
    loadNextPage: batches.loadNextPage,
    openConfirmation,
    confirmedTotals,
    sheetProps: {
      isVisible: isConfirming,
      isLoading: creation.isRunning,
      errorMessage: creation.errorMessage,
      onConfirm: createBatch,
      onCancel: () => setIsConfirming(false),
    },
  };
}
