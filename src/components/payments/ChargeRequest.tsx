import { StyleSheet, View } from 'react-native';
import { formatAmount } from '@skaftin/domain/money';
import type { Payment } from '@skaftin/domain/payments';
import { spacing } from '@/constants/theme';
import { formatInsufficientFunds } from '@/src/messages/commonMessages';
import { AmountText } from '../ui/AmountText';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useWindowLayout } from '../ui/useWindowLayout';
import { ChargeCountdown } from './ChargeCountdown';

interface ChargeRequestProps {
  charge: Payment;
  /** `undefined` while the wallet loads. */
  balanceCents: number | undefined;
}

export function ChargeRequest({ charge, balanceCents }: ChargeRequestProps) {
  const { isShort, isLargeText } = useWindowLayout();
  const title = `${charge.shopName} is charging you`;
  const amount = formatAmount(charge.amountCents);
  useAnnouncement(`${title} ${amount}`);

  return (
    <>
      <View style={styles.summary}>
        {!isShort && <IconTile icon="storefront-outline" isLarge />}
        <Text role="heading" variant="section" align="center" style={!isShort && styles.title}>
          {title}
        </Text>
        <AmountText
          value={amount}
          variant={isShort && !isLargeText ? 'amount' : 'amountLarge'}
          align="center"
          horizontalInset={spacing.xxl * 2}
        />
        {balanceCents !== undefined &&
          (balanceCents < charge.amountCents ? (
            <Text variant="bodyStrong" color="error" align="center">
              {formatInsufficientFunds(balanceCents)}
            </Text>
          ) : (
            <Text color="textSecondary" align="center">
              {`You'll have ${formatAmount(balanceCents - charge.amountCents)} left`}
            </Text>
          ))}
      </View>
      <ChargeCountdown expiresAt={charge.expiresAt} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
  title: { marginTop: spacing.sm },
});
