import { StyleSheet, View } from 'react-native';
import { radius, size, spacing } from '@/constants/theme';
import { ListSkeleton } from '../ui/ListSkeleton';
import { Skeleton } from '../ui/Skeleton';

/** The shape that every role's Home shares. */
export function StartupSkeleton() {
  return (
    <>
      <View style={styles.header}>
        <View style={styles.lines}>
          <Skeleton width={128} height={12} />
          <Skeleton width={168} height={24} />
        </View>
        <Skeleton width={size.tile} height={size.tile} borderRadius={radius.full} />
      </View>
      <Skeleton height={178} borderRadius={radius.sheet} />
      <ListSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
});
