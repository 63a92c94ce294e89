import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { ListGroupItem } from '@/src/components/ui/ListGroupItem';
import { ListSkeleton } from '@/src/components/ui/ListSkeleton';
import { QueryState } from '@/src/components/ui/QueryState';
import { listContentStyle } from '@/src/components/ui/Screen';
import { ThemedRefreshControl } from '@/src/components/ui/ThemedRefreshControl';
import type { QueryResult } from '@/src/hooks/data/queryResult';
import { usePullToRefresh } from '@/src/hooks/data/useConnection';

interface PagedListProps<Item> {
  query: QueryResult<Item[]> & { isLoadingNextPage: boolean; loadNextPage(): void };
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement | null;
  emptyState: ReactNode;
  testID?: string;
}

export function PagedList<Item>({
  query,
  getKey,
  renderRow,
  header,
  emptyState,
  testID,
}: PagedListProps<Item>) {
  const { isRefreshing, onRefresh } = usePullToRefresh();
  const items = query.data ?? [];

  return (
    <FlatList
      testID={testID}
      data={items}
      keyExtractor={getKey}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={listContentStyle}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListGroupItem>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <QueryState query={query} skeleton={<ListSkeleton rowCount={6} />}>
          {() => emptyState}
        </QueryState>
      }
      ListFooterComponent={
        query.isLoadingNextPage && items.length > 0 ? <ListSkeleton rowCount={1} /> : null
      }
      ListFooterComponentStyle={styles.footer}
      refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      onEndReached={() => query.errorMessage === null && query.loadNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
  footer: { paddingTop: spacing.lg },
});
