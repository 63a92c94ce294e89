import { StyleSheet, View } from 'react-native';
import { formatBankAccount } from '@skaftin/domain/banks';
import { formatTimestamp } from '@skaftin/domain/campusTime';
import { formatAmount } from '@skaftin/domain/money';
import type { Withdrawal } from '@skaftin/domain/withdrawals';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { REVERSAL_MESSAGE, WITHDRAWAL_STATUS_STYLES } from './withdrawalText';

interface WithdrawalRowProps {
  withdrawal: Withdrawal;
  timezone: string;
}

export function WithdrawalRow({ withdrawal, timezone }: WithdrawalRowProps) {
  const { colors } = useTheme();
  const { amountCents, bankAccount, createdAt, failureReason, providerRef } = withdrawal;
  const { label, tone, icon } = WITHDRAWAL_STATUS_STYLES[withdrawal.status];
  const captionLines = [
    formatBankAccount(bankAccount),
    formatTimestamp(createdAt, timezone),
    providerRef && `Reference ${providerRef}`,
  ];

  return (
    <View>
      <ListRow
        icon={icon}
        tone={tone}
        title={formatAmount(amountCents)}
        caption={captionLines.filter(Boolean).join('\n')}
        badge={{ label, tone }}
      />
      {failureReason !== null && (
        <View accessible style={[styles.failure, { backgroundColor: colors.errorTint }]}>
          <Text variant="label" color="error">
            {failureReason}
          </Text>
          <Text variant="caption" color="error">
            {REVERSAL_MESSAGE}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { margin: spacing.lg, marginTop: 0, padding: spacing.md, borderRadius: radius.control },
});
