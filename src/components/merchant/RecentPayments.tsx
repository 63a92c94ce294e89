import type { CampusDate } from '@skaftin/domain/campusTime';
import type { Payment } from '@skaftin/domain/payments';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { PaymentRow } from './PaymentRow';

const VISIBLE_PAYMENT_COUNT = 5;

interface RecentPaymentsProps {
  payments: Payment[];
  today: CampusDate;
  timezone: string;
  onSelect: (payment: Payment) => void;
}

export function RecentPayments({ payments, onSelect, ...rowProps }: RecentPaymentsProps) {
  if (payments.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="receipt-outline"
          title="No payments yet"
          message="Put your shop code by the till. Payments show here as they arrive."
        />
      </Card>
    );
  }
  return (
    <ListGroup testID="recent-payments">
      {payments.slice(0, VISIBLE_PAYMENT_COUNT).map((payment) => (
        <PaymentRow
          key={payment.id}
          payment={payment}
          onPress={() => onSelect(payment)}
          {...rowProps}
        />
      ))}
    </ListGroup>
  );
}
