import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import type { QueryResult } from '@/src/hooks/data/queryResult';
import { ListGroupItem } from '../ui/ListGroupItem';
import { ListSkeleton } from '../ui/ListSkeleton';
import { QueryState } from '../ui/QueryState';
import { listContentStyle } from '../ui/Screen';
import { ThemedRefreshControl } from '../ui/ThemedRefreshControl';

interface PagedListProps<Item> {
  query: QueryResult<Item[]> & { isLoadingNextPage: boolean; loadNextPage(): void };
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement | null;
  emptyState: ReactNode;
  isRefreshing: boolean;
  onRefresh: () => void;
  testID?: string;
}

export function PagedList<Item>(props: PagedListProps<Item>) {
  const { query, renderRow } = props;
  const items = query.data ?? [];

  return (
    <FlatList
      testID={props.testID}
      data={items}
      keyExtractor={props.getKey}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={listContentStyle}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListGroupItem>
      )}
      ListHeaderComponent={props.header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <QueryState query={query} skeleton={<ListSkeleton rowCount={6} />}>
          {() => props.emptyState}
        </QueryState>
      }
      ListFooterComponent={
        query.isLoadingNextPage && items.length > 0 ? <ListSkeleton rowCount={1} /> : null
      }
      ListFooterComponentStyle={styles.footer}
      refreshControl={
        <ThemedRefreshControl refreshing={props.isRefreshing} onRefresh={props.onRefresh} />
      }
      onEndReached={() => query.errorMessage === null && query.loadNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
  footer: { paddingTop: spacing.lg },
});
