import { formatAmount } from '@skaftin/domain/money';
import { TopmostModal } from '@/src/components/payments/TopmostModal';
import { Banner } from '@/src/components/ui/Banner';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Button } from '@/src/components/ui/Button';
import { ResultView } from '@/src/components/ui/ResultView';
import type { usePaymentRecovery } from '@/src/hooks/payments/usePaymentRecovery';
import { NO_DEBIT_MESSAGE } from '@/src/messages/paymentMessages';
import { StudentOutcome } from './student-outcome';

interface PaymentRecoverySheetProps {
  recovery: NonNullable<ReturnType<typeof usePaymentRecovery>>;
}

export function PaymentRecoverySheet({ recovery }: PaymentRecoverySheetProps) {
  const { storedPayment, lookup, close } = recovery;
  const { shopName, request } = storedPayment;
  const amount = formatAmount(request.amountCents);
  const sheetProps = {
    isVisible: true,
    title: 'Your last payment',
    Container: TopmostModal,
    onClose: close,
    testID: 'recovery-sheet',
  };

  if (lookup.data) {
    return (
      <BottomSheet {...sheetProps} footer={<Button label="Done" onPress={close} />}>
        {lookup.data.result ? (
          <StudentOutcome {...lookup.data.result} />
        ) : (
          <ResultView
            status="failure"
            amount={amount}
            title={`Not paid to ${shopName}`}
            message={NO_DEBIT_MESSAGE}
          />
        )}
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          {lookup.errorMessage ? <Banner tone="error" message={lookup.errorMessage} /> : null}
          <Button
            label="Check again"
            icon="refresh"
            isLoading={lookup.errorMessage === null}
            onPress={lookup.retry}
          />
          <Button label="Later" variant="secondary" onPress={close} />
        </>
      }
    >
      <ResultView
        status="pending"
        amount={amount}
        title="Not confirmed yet"
        message={`It may have reached ${shopName}. You can pay again once we know.`}
      />
    </BottomSheet>
  );
}
