import { StyleSheet, View } from 'react-native';
import { formatTimestamp } from '@skaftin/domain/campusTime';
import { formatAmount } from '@skaftin/domain/money';
import type { Payment } from '@skaftin/domain/payments';
import { spacing } from '@/constants/theme';
import { getRefundDisabledReason } from '@/src/messages/refundMessages';
import { AmountText } from '../ui/AmountText';
import { Avatar } from '../ui/Avatar';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { DetailList } from '../ui/DetailList';
import { Text } from '../ui/Text';
import { useWindowLayout } from '../ui/useWindowLayout';
import { getApprovalTimestamp, getStudentLabel } from './paymentText';

interface PaymentSheetProps {
  isVisible: boolean;
  payment: Payment;
  timezone: string;
  onRefund: () => void;
  onClose: () => void;
}

export function PaymentSheet({
  isVisible,
  payment,
  timezone,
  onRefund,
  onClose,
}: PaymentSheetProps) {
  const { isShort } = useWindowLayout();
  const disabledReason = getRefundDisabledReason(payment);
  const details = [
    { label: 'Reference', value: payment.reference },
    { label: 'Time', value: formatTimestamp(getApprovalTimestamp(payment), timezone) },
  ];
  if (payment.refundedCents > 0) {
    details.push({ label: 'Refunded', value: formatAmount(payment.refundedCents) });
  }

  const footer = (
    <>
      <Button
        label="Refund"
        icon="arrow-undo-outline"
        variant="secondary"
        isDisabled={disabledReason !== null}
        disabledReason={disabledReason}
        onPress={onRefund}
      />
      <Button label="Done" onPress={onClose} />
    </>
  );

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} footer={footer}>
      <View style={styles.summary}>
        {!isShort && <Avatar name={getStudentLabel(payment)} tone="success" isLarge />}
        <AmountText value={formatAmount(payment.amountCents)} align="center" />
        <Text role="heading" variant="section" align="center">
          Paid by {getStudentLabel(payment)}
        </Text>
      </View>
      <DetailList items={details} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm },
});
