import { PaymentAlert } from '@/src/components/merchant/PaymentAlert';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { usePaymentAlert } from '@/src/hooks/merchant/usePaymentAlert';

export function PaymentAlertOverlay() {
  const { timezone } = useCampus().settings;
  const { newPayments, dismissAlert } = usePaymentAlert();
  const [latestPayment, ...otherPayments] = newPayments;
  if (!latestPayment) return null;

  return (
    <PaymentAlert
      key={latestPayment.id}
      payment={latestPayment}
      otherPaymentCount={otherPayments.length}
      timezone={timezone}
      onDismiss={dismissAlert}
    />
  );
}
