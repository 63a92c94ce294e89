import { StyleSheet, View } from 'react-native';
import { radius, size, spacing } from '@/constants/theme';
import { Card } from '../ui/Card';
import { ListSkeleton } from '../ui/ListSkeleton';
import { Skeleton } from '../ui/Skeleton';

export function PersonSkeleton() {
  return (
    <>
      <Card style={styles.header}>
        <Skeleton width={size.tileLarge} height={size.tileLarge} borderRadius={radius.full} />
        <View style={styles.lines}>
          <Skeleton width="80%" height={22} />
          <Skeleton width="55%" height={14} />
        </View>
      </Card>
      <ListSkeleton rowCount={5} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  lines: { flex: 1, gap: spacing.md },
});
