import { StyleSheet, View } from 'react-native';
import { formatCount, formatQuantity } from '@skaftin/domain/money';
import { spacing } from '@/constants/theme';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { ResultView } from '../ui/ResultView';
import { Text } from '../ui/Text';

interface ImportProgressProps {
  progress: number;
  savedCount: number;
  totalCount: number;
  isPaused: boolean;
}

export function ImportProgress({
  progress,
  savedCount,
  totalCount,
  isPaused,
}: ImportProgressProps) {
  return (
    <ResultView
      status="pending"
      icon={isPaused ? 'pause' : 'cloud-upload-outline'}
      title={isPaused ? 'Import paused' : 'Importing'}
      message={
        isPaused ? 'The students saved so far stay saved.' : 'Keep Skaftin open until it finishes.'
      }
    >
      <Card>
        <View style={styles.figures}>
          <Text variant="bodyStrong" isTabular>
            {formatCount(savedCount)} of {formatQuantity(totalCount, 'student')}
          </Text>
          <Text color="textSecondary" isTabular>
            {Math.round(progress * 100)}%
          </Text>
        </View>
        <ProgressBar
          label="Import progress"
          progress={progress}
          tone={isPaused ? 'warning' : 'accent'}
        />
      </Card>
    </ResultView>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
