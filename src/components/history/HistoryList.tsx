import { useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { formatRelativeDate, type CampusDate } from '@skaftin/domain/campusTime';
import type { HistoryEntry } from '@skaftin/domain/ledger';
import { spacing } from '@/constants/theme';
import { ListGroupItem } from '../ui/ListGroupItem';
import { listContentStyle } from '../ui/Screen';
import { SectionTitle } from '../ui/SectionTitle';
import { ThemedRefreshControl } from '../ui/ThemedRefreshControl';
import { groupEntriesByDate } from './groupEntriesByDate';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  entries: HistoryEntry[] | undefined;
  timezone: string;
  today: CampusDate;
  isMerchant: boolean;
  header: ReactElement | null;
  footer: ReactElement | null;
  /** Shown while there are no entries. */
  placeholder: ReactElement;
  isRefreshing: boolean;
  onRefresh: () => void;
  onEndReached: () => void;
  onEntryPress: (entry: HistoryEntry) => void;
}

export function HistoryList(props: HistoryListProps) {
  const { entries, timezone, today, isMerchant, onEntryPress } = props;
  const sections = useMemo(() => groupEntriesByDate(entries ?? [], timezone), [entries, timezone]);

  return (
    <SectionList
      testID="history-list"
      sections={sections}
      keyExtractor={(entry) => entry.id}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      contentContainerStyle={listContentStyle}
      renderSectionHeader={({ section }) => (
        <View style={[styles.heading, section.key !== sections[0]?.key && styles.topGap]}>
          <SectionTitle variant="overline" title={formatRelativeDate(section.key, today)} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          <HistoryRow
            entry={item}
            timezone={timezone}
            isMerchant={isMerchant}
            onPress={onEntryPress}
          />
        </ListGroupItem>
      )}
      ListHeaderComponent={props.header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={props.footer}
      ListFooterComponentStyle={styles.topGap}
      ListEmptyComponent={props.placeholder}
      refreshControl={
        <ThemedRefreshControl refreshing={props.isRefreshing} onRefresh={props.onRefresh} />
      }
      onEndReached={props.onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
  heading: { paddingBottom: spacing.sm },
  topGap: { paddingTop: spacing.lg },
});
