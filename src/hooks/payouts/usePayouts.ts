import { useAutoRefresh } from '../admin/useAutoRefresh';
import { useCallablePages } from '../data/useCallablePages';
import { useCallableQuery } from '../data/useCallableQuery';

/** Loads the total still to pay, the withdrawals without a batch and the batches, as one query. */
export function usePayouts() {
  const summary = useCallableQuery('getPayoutSummary', {});
  const preview = useCallableQuery('previewPayoutBatch', {});
  const batches = useCallablePages('listPayoutBatches', {});
  const queries = [summary, preview, batches];

  const query = {
    data: summary.data &&
      preview.data &&
      batches.data && {
        summary: summary.data,
        unbatched: preview.data.withdrawals,
        hasBatches: batches.data.length > 0,
      },
    errorMessage: queries.find(({ errorMessage }) => errorMessage)?.errorMessage ?? null,
    receivedAt: summary.receivedAt,
    retry: () => queries.forEach(({ retry }) => retry()),
  };
  // Home keeps an older summary in the cache, which would contradict the lists.
  useAutoRefresh(query);

  return { query, batches };
}
