import { StyleSheet, View } from 'react-native';
import type { RosterImportResult } from '@skaftin/domain/callables/roster';
import { formatCount, formatQuantity } from '@skaftin/domain/money';
import { spacing } from '@/constants/theme';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { ResultView } from '../ui/ResultView';
import { Text } from '../ui/Text';

interface ImportProgressProps {
  result: RosterImportResult;
  totalCount: number;
  isPaused: boolean;
}

export function ImportProgress({ result, totalCount, isPaused }: ImportProgressProps) {
  const { addedCount, changedCount, removedPlanCount, skipped } = result;
  const processedCount = addedCount + changedCount + removedPlanCount + skipped.length;
  const progress = processedCount / totalCount;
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
            {formatCount(processedCount)} of {formatQuantity(totalCount, 'student')}
          </Text>
          <Text color="textSecondary" isTabular>
            {Math.floor(progress * 100)}%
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
