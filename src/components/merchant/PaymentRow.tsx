import type { CampusDate } from '@skaftin/domain/campusTime';
import { formatSignedAmount } from '@skaftin/domain/money';
import type { Payment } from '@skaftin/domain/payments';
import { getRefundableCents } from '@skaftin/domain/refunds';
import { useHasPassed } from '@/src/hooks/useNow';
import { getInitials } from '../ui/getInitials';
import { ListRow } from '../ui/ListRow';
import { useWindowLayout } from '../ui/useWindowLayout';
import { formatPaymentTime, getRecencyDeadline, getStudentLabel } from './paymentText';

interface PaymentRowProps {
  payment: Payment;
  today: CampusDate;
  timezone: string;
  onPress: () => void;
}

export function PaymentRow({ payment, today, timezone, onPress }: PaymentRowProps) {
  const { isNarrow } = useWindowLayout();
  const isRecent = !useHasPassed(getRecencyDeadline(payment));
  const timeText = isRecent ? 'Just now' : formatPaymentTime(payment, today, timezone);
  const isFullyRefunded = getRefundableCents(payment) === 0;
  const refundLabel = isFullyRefunded ? 'Refunded' : 'Part refund';
  const studentLabel = getStudentLabel(payment);

  return (
    <ListRow
      title={studentLabel}
      caption={[timeText, payment.reference].join(isNarrow ? '\n' : ' · ')}
      initials={getInitials(studentLabel)}
      tone={isRecent ? 'success' : 'neutral'}
      value={formatSignedAmount(payment.amountCents)}
      valueColor={isFullyRefunded ? 'textSecondary' : 'success'}
      badge={payment.refundedCents > 0 ? { label: refundLabel, tone: 'neutral' } : undefined}
      onPress={onPress}
    />
  );
}
