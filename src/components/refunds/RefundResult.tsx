import type { RefundReceipt } from '@skaftin/domain/callables/refunds';
import { formatAmount } from '@skaftin/domain/money';
import type { Payment } from '@skaftin/domain/payments';
import { getStudentLabel } from '../merchant/paymentText';
import { DetailList } from '../ui/DetailList';
import { ResultView } from '../ui/ResultView';

interface RefundResultProps {
  payment: Payment;
  receipt: RefundReceipt;
}

export function RefundResult({ payment, receipt }: RefundResultProps) {
  return (
    <ResultView
      status="success"
      amount={formatAmount(receipt.amountCents)}
      title={`Refunded to ${getStudentLabel(payment)}`}
    >
      <DetailList
        items={[
          { label: 'Reference', value: payment.reference },
          { label: 'Original payment', value: formatAmount(payment.amountCents) },
          { label: 'Balance left', value: formatAmount(receipt.balanceCents) },
        ]}
      />
    </ResultView>
  );
}
