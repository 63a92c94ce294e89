import { formatTimestamp } from '@skaftin/domain/campusTime';
import { formatAmount } from '@skaftin/domain/money';
import type { Payment } from '@skaftin/domain/payments';
import type { OutcomeText } from '@/src/messages/paymentMessages';
import { DetailList } from '../ui/DetailList';
import { ResultView } from '../ui/ResultView';

interface PaymentOutcomeProps {
  payment: Payment;
  text: OutcomeText;
  timezone: string;
  /** Given on the student's side only. */
  balanceCents?: number;
}

/** The receipt of an approved payment, or the reason that a charge ended unpaid. */
export function PaymentOutcome({ payment, text, timezone, balanceCents }: PaymentOutcomeProps) {
  const amount = formatAmount(payment.amountCents);
  if (payment.approvedAt === null) {
    const icon = payment.status === 'expired' ? 'hourglass-outline' : undefined;
    return <ResultView status="failure" icon={icon} amount={amount} {...text} />;
  }

  const items = [
    { label: 'Reference', value: payment.reference },
    { label: 'Time', value: formatTimestamp(payment.approvedAt, timezone) },
  ];
  if (balanceCents !== undefined) {
    items.push({ label: 'Balance left', value: formatAmount(balanceCents) });
  }
  return (
    <ResultView status="success" amount={amount} {...text}>
      <DetailList items={items} />
    </ResultView>
  );
}
