import { formatAmount } from '@skaftin/domain/money';
import type { Payment } from '@skaftin/domain/payments';
import { getRefundableCents } from '@skaftin/domain/refunds';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { getStudentLabel } from '@/src/components/merchant/paymentText';
import { RefundResult } from '@/src/components/refunds/RefundResult';
import { Banner } from '@/src/components/ui/Banner';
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
import { UnknownOutcome } from '@/src/components/wallet/UnknownOutcome';
import { useIsOnline } from '@/src/hooks/data/useConnection';
import { useRefund } from '@/src/hooks/refunds/useRefund';
import { getRefundDisabledReason, UNKNOWN_REFUND_TEXT } from '@/src/messages/refundMessages';

interface RefundFlowProps {
  payment: Payment;
  onClose: () => void;
}

export function RefundFlow({ payment, onClose }: RefundFlowProps) {
  const refund = useRefund(payment);
  const { input, amountError, warningMessage, receipt, unknownOutcomeProps } = refund;
  const isOnline = useIsOnline();
  const { isShort } = useWindowLayout();
  const studentLabel = getStudentLabel(payment);
  const amountText = formatAmount(input.amountCents);
  const disabledReason = getRefundDisabledReason(payment);
  const header = (
    <NavigationHeader title={isShort ? `Refund ${studentLabel}` : 'Refund'} onBack={onClose} />
  );

  if (receipt) {
    return (
      <Screen footer={<Button label="Done" onPress={onClose} />}>
        <RefundResult payment={payment} receipt={receipt} />
      </Screen>
    );
  }

  if (unknownOutcomeProps) {
    return <UnknownOutcome header={header} text={UNKNOWN_REFUND_TEXT} {...unknownOutcomeProps} />;
  }

  if (disabledReason && refund.step === 'amount') {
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
      onPress={refund.submitAmount}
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
        banner={
          warningMessage ? (
            <Banner tone="warning" message={warningMessage} />
          ) : (
            !isOnline && <OfflineBanner />
          )
        }
        shortcut={{
          label: payment.refundedCents === 0 ? 'Full amount' : 'Left to refund',
          amountCents: getRefundableCents(payment),
        }}
      />
      <ConfirmationSheet
        {...refund.sheetProps}
        icon="arrow-undo-outline"
        title={`Refund ${amountText}?`}
        message={`${studentLabel} gets ${amountText} from your wallet straight away. You can't undo this.`}
        confirmLabel="Confirm refund"
        isDestructive
      />
    </Screen>
  );
}
