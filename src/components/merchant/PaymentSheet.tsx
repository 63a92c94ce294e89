import type { HistoryEntry } from '@skaftin/domain/ledger';
import type { Payment } from '@skaftin/domain/payments';
import { EntryDetailsSheet } from '../history/EntryDetailsSheet';
import { getApprovalTimestamp } from './paymentText';

interface PaymentSheetProps {
  isVisible: boolean;
  payment: Payment;
  timezone: string;
  onRefund: (paymentId: string) => void;
  onClose: () => void;
}

/** Shows a received payment as History shows its ledger entry. */
export function PaymentSheet({ payment, ...sheetProps }: PaymentSheetProps) {
  const entry: HistoryEntry = {
    ...payment,
    kind: 'payment',
    walletId: payment.merchantId,
    refId: payment.id,
    createdAt: getApprovalTimestamp(payment),
  };
  return <EntryDetailsSheet entry={entry} isMerchant {...sheetProps} />;
}
