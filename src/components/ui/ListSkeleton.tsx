import { StyleSheet, View } from 'react-native';

import { radius, size, spacing } from '@/constants/theme';

import { ListGroup } from './ListGroup';
import { Skeleton } from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
}

export function ListSkeleton({ rowCount = 3 }: ListSkeletonProps) {
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={size.tile} height={size.tile} borderRadius={radius.tile} />
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? '64%' : '52%'} height={14} />
              <Skeleton width="36%" height={10} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
