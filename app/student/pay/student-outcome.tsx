import type { Payment } from '@skaftin/domain/payments';
import { PaymentOutcome } from '@/src/components/payments/PaymentOutcome';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { getStudentOutcomeText } from '@/src/messages/paymentMessages';

interface StudentOutcomeProps {
  payment: Payment;
  balanceCents: number | undefined;
}

export function StudentOutcome({ payment, balanceCents }: StudentOutcomeProps) {
  const { timezone } = useCampus().settings;
  return (
    <PaymentOutcome
      payment={payment}
      text={getStudentOutcomeText(payment)}
      timezone={timezone}
      balanceCents={balanceCents}
    />
  );
}
