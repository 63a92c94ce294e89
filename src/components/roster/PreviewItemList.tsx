import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { PreviewCategory, PreviewItem } from '@skaftin/domain/callables/roster';
import { formatCount } from '@skaftin/domain/money';
import { spacing } from '@/constants/theme';
import { ListGroupItem } from '../ui/ListGroupItem';
import { ListRow } from '../ui/ListRow';
import { listContentStyle } from '../ui/Screen';
import { Text } from '../ui/Text';
import { CATEGORY_STYLES } from './previewCategories';

interface PreviewItemListProps {
  category: PreviewCategory;
  items: PreviewItem[];
  /** The size of the category, which can exceed the length of `items`. */
  count: number;
  header: ReactElement;
}

export function PreviewItemList({ category, items, count, header }: PreviewItemListProps) {
  const { icon, tone } = CATEGORY_STYLES[category];
  const truncationNote = (
    <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
      Showing the first {formatCount(items.length)} of {formatCount(count)}.
    </Text>
  );
  return (
    <FlatList
      data={items}
      contentContainerStyle={listContentStyle}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          <ListRow icon={icon} tone={tone} title={item.title} caption={item.detail} />
        </ListGroupItem>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={count > items.length ? truncationNote : null}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  note: { paddingTop: spacing.lg },
});
