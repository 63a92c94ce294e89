import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getCampusDateTime } from '@skaftin/domain/campusTime';
import { formatAmount, formatQuantity } from '@skaftin/domain/money';
import type { Payment } from '@skaftin/domain/payments';
import { durationMs, opacity, radius, shadow, size, spacing } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { getApprovalTimestamp, getStudentLabel } from './paymentText';

interface PaymentAlertProps {
  payment: Payment;
  /** How many earlier payments arrived together with `payment`. */
  otherPaymentCount: number;
  timezone: string;
  onDismiss: () => void;
}

export function PaymentAlert({
  payment,
  otherPaymentCount,
  timezone,
  onDismiss,
}: PaymentAlertProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const title = `${formatAmount(payment.amountCents)} received`;
  const studentLabel = getStudentLabel(payment);
  const { time } = getCampusDateTime(getApprovalTimestamp(payment), timezone);
  const announcement = `${title} from ${studentLabel}, reference ${payment.reference}`;
  useAnnouncement(announcement);

  return (
    <Animated.View
      entering={FadeInUp.duration(durationMs.normal)}
      style={[styles.container, { top: insets.top + spacing.xs }]}
    >
      <Pressable
        role="button"
        aria-label={announcement}
        accessibilityHint="Dismisses this alert"
        onPress={onDismiss}
        style={({ pressed }) => [
          styles.alert,
          shadow.raised,
          { backgroundColor: colors.verdictSuccess },
          pressed && styles.pressed,
        ]}
      >
        <Icon name="checkmark-circle" size={size.iconLarge} color="onVerdict" />
        <View style={styles.text}>
          <Text variant="section" color="onVerdict">
            {title}
          </Text>
          <Text variant="caption" color="onVerdict">
            {studentLabel} · {time} · {payment.reference}
          </Text>
          {otherPaymentCount > 0 && (
            <Text variant="caption" color="onVerdict">
              and {formatQuantity(otherPaymentCount, 'other payment')}
            </Text>
          )}
        </View>
        <Icon name="close" color="onVerdict" />
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.md, right: spacing.md },
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
  pressed: { opacity: opacity.pressed },
});
