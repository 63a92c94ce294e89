import { StyleSheet, View } from 'react-native';
import { MEALS } from '@skaftin/domain/campus';
import { radius, size, spacing } from '@/constants/theme';
import { Card } from '../ui/Card';
import { OptionCardRow } from '../ui/OptionCardRow';
import { Skeleton } from '../ui/Skeleton';

/** The shape of the voucher card and today's meals. */
export function StudentDaySkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.container}>
      <Card>
        <View style={styles.row}>
          <Skeleton width={size.tile} height={size.tile} borderRadius={radius.tile} />
          <Skeleton width="50%" />
        </View>
        <Skeleton height={size.control} borderRadius={radius.control} />
      </Card>
      <Skeleton width="40%" height={spacing.xxl} />
      <OptionCardRow>
        {MEALS.map((meal) => (
          <Skeleton key={meal} height={90} borderRadius={radius.card} />
        ))}
      </OptionCardRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
  row: { minHeight: size.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
