import { StyleSheet, View } from 'react-native';

import { spacing, type ColorRole } from '@/constants/theme';

import { ListGroup } from './ListGroup';
import { Text } from './Text';

export interface DetailItem {
  label: string;
  value: string;
  valueColor?: ColorRole;
}

interface DetailListProps {
  items: readonly DetailItem[];
}

export function DetailList({ items }: DetailListProps) {
  return (
    <ListGroup>
      {items.map(({ label, value, valueColor }, index) => (
        <View key={index} accessible style={styles.row}>
          <Text color="textSecondary">{label}</Text>
          <Text variant="bodyStrong" color={valueColor} style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + spacing.xxs,
  },
  value: { maxWidth: '100%' },
});
