import { StyleSheet, View } from 'react-native';
import { formatAmount } from '@skaftin/domain/money';
import type { FundsLine, FundsSide } from '@skaftin/domain/reports';
import { spacing } from '@/constants/theme';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';

export function FundsTable({ lines, total }: FundsSide) {
  function renderLine(line: FundsLine) {
    const isTotal = line === total;
    const variant = isTotal ? 'bodyStrong' : 'body';
    return (
      <View
        key={line.label}
        accessible
        aria-label={`${line.label}, ${formatAmount(line.amountCents)}`}
        style={styles.line}
      >
        <Text variant={variant} color={isTotal ? 'text' : 'textSecondary'}>
          {line.label}
        </Text>
        <Text variant={variant} align="right" isTabular style={styles.amount}>
          {formatAmount(line.amountCents)}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.table}>
      {lines.map(renderLine)}
      <Divider />
      {renderLine(total)}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  amount: { flexGrow: 1 },
});
