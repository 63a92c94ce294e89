import { View } from 'react-native';
import { radius, spacing } from '@/constants/theme';
import { Card } from '../ui/Card';
import { EqualColumns } from '../ui/EqualColumns';
import { Skeleton } from '../ui/Skeleton';

export function ActivitySkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy>
      <Card>
        <EqualColumns minColumnWidth={116} gap={spacing.sm}>
          <Skeleton height={82} borderRadius={radius.control} />
          <Skeleton height={82} borderRadius={radius.control} />
        </EqualColumns>
        <Skeleton height={94} borderRadius={radius.control} />
      </Card>
    </View>
  );
}
