import { formatAmount } from '@skaftin/domain/money';
import type { Payment } from '@skaftin/domain/payments';
import { getRefundableCents } from '@skaftin/domain/refunds';
import { getStudentLabel } from '@/src/components/merchant/paymentText';
import { RefundResult } from '@/src/components/refunds/RefundResult';
import { Button } from '@/src/components/ui/Button';
import { ConfirmationSheet } from '@/src/components/ui/ConfirmationSheet';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { getInitials } from '@/src/components/ui/getInitials';
import { ListGroup } from '@/src/components/ui/ListGroup';
import { ListRow } from '@/src/components/ui/ListRow';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { useWindowLayout } from '@/src/components/ui/useWindowLayout';
import { AmountEntry } from '@/src/components/wallet/AmountEntry';
import { useRefund } from '@/src/hooks/refunds/useRefund';
import { getRefundDisabledReason } from '@/src/messages/refundMessages';

interface RefundFlowProps {
  payment: Payment;
  onClose: () => void;
}

export function RefundFlow({ payment, onClose }: RefundFlowProps) {
  const { input, amountError, response, openConfirmation, sheetProps } = useRefund(payment);
  const { isShort } = useWindowLayout();
  const studentLabel = getStudentLabel(payment);
  const amountText = formatAmount(input.amountCents);
  const disabledReason = getRefundDisabledReason(payment);
  const header = (
    <NavigationHeader title={isShort ? `Refund ${studentLabel}` : 'Refund'} onBack={onClose} />
  );

  if (response) {
    return (
      <Screen footer={<Button label="Done" onPress={onClose} />}>
        <RefundResult payment={payment} receipt={response} />
      </Screen>
    );
  }

  if (disabledReason && !sheetProps.isVisible) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="arrow-undo-outline"
          title="Nothing to refund"
          message={disabledReason}
          action={{ label: 'Done', onPress: onClose }}
        />
      </Screen>
    );
  }

  const footer = (
    <Button
      label={input.amountCents === 0 ? 'Enter an amount' : `Refund ${amountText}`}
      isDisabled={input.amountCents === 0 || amountError !== null}
      onPress={openConfirmation}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      {!isShort && (
        <ListGroup>
          <ListRow
            initials={getInitials(studentLabel)}
            title={studentLabel}
            caption={`Paid ${formatAmount(payment.amountCents)} · ${payment.reference}`}
          />
        </ListGroup>
      )}
      <AmountEntry
        input={input}
        errorMessage={amountError}
        shortcut={{
          label: payment.refundedCents === 0 ? 'Full amount' : 'Left to refund',
          amountCents: getRefundableCents(payment),
        }}
      />
      <ConfirmationSheet
        {...sheetProps}
        icon="arrow-undo-outline"
        title={`Refund ${amountText}?`}
        message={`${studentLabel} gets ${amountText} from your wallet straight away. You can't undo this.`}
        confirmLabel="Confirm refund"
        isDestructive
      />
    </Screen>
  );
}
