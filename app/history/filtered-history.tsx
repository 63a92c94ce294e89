import type { HistoryEntry } from '@skaftin/domain/ledger';
import { StaleDataBanner } from '@/src/components/connection/StaleDataBanner';
import type { HistoryFilter } from '@/src/components/history/historyFilters';
import { HistoryList } from '@/src/components/history/HistoryList';
import { Banner } from '@/src/components/ui/Banner';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ListSkeleton } from '@/src/components/ui/ListSkeleton';
import { QueryState } from '@/src/components/ui/QueryState';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useCampusDateTime } from '@/src/hooks/campus/useCampusDateTime';
import { useLastUpdatedText } from '@/src/hooks/campus/useLastUpdatedText';
import { useIsOnline, usePullToRefresh } from '@/src/hooks/data/useConnection';
import { useHistory } from '@/src/hooks/history/useHistory';

interface FilteredHistoryProps {
  filter: HistoryFilter;
  isMerchant: boolean;
  onEntryPress: (entry: HistoryEntry) => void;
  onHomePress: () => void;
}

export function FilteredHistory({
  filter,
  isMerchant,
  onEntryPress,
  onHomePress,
}: FilteredHistoryProps) {
  const { timezone } = useCampus().settings;
  const today = useCampusDateTime().date;
  const history = useHistory(filter.kinds);
  const lastUpdatedText = useLastUpdatedText(history.lastUpdatedAt);
  const isOnline = useIsOnline();
  const pullToRefresh = usePullToRefresh();

  function renderFooter() {
    if (history.isLoadingNextPage) return <ListSkeleton rowCount={2} />;
    if (history.nextPageErrorMessage === null) return null;
    return (
      <Banner
        tone="error"
        message={history.nextPageErrorMessage}
        action={{ label: 'Load older history', onPress: history.loadNextPage }}
      />
    );
  }

  return (
    <HistoryList
      entries={history.data}
      timezone={timezone}
      today={today}
      isMerchant={isMerchant}
      header={
        history.data && history.errorMessage !== null ? (
          <StaleDataBanner isOnline={isOnline} lastUpdatedText={lastUpdatedText} />
        ) : null
      }
      footer={renderFooter()}
      placeholder={
        <QueryState query={history} skeleton={<ListSkeleton rowCount={6} />}>
          {() => (
            <EmptyState
              icon="receipt-outline"
              title={filter.emptyTitle}
              message={filter.emptyMessage}
              action={{ label: 'Go to Home', onPress: onHomePress }}
            />
          )}
        </QueryState>
      }
      {...pullToRefresh}
      onEndReached={history.loadNextPage}
      onEntryPress={onEntryPress}
    />
  );
}
