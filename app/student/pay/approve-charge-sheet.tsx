import { formatAmount } from '@skaftin/domain/money';
import type { Payment } from '@skaftin/domain/payments';
import { ChargeRequest } from '@/src/components/payments/ChargeRequest';
import { getPaymentFailure } from '@/src/components/payments/paymentFailure';
import { TopmostModal } from '@/src/components/payments/TopmostModal';
import { Banner } from '@/src/components/ui/Banner';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Button } from '@/src/components/ui/Button';
import { ResultView } from '@/src/components/ui/ResultView';
import { useChargeApproval } from '@/src/hooks/payments/useChargeApproval';
import { getUnknownPaymentText } from '@/src/messages/paymentMessages';
import { StudentOutcome } from './student-outcome';

interface ApproveChargeSheetProps {
  initialCharge: Payment;
  onClose: () => void;
}

export function ApproveChargeSheet({ initialCharge, onClose }: ApproveChargeSheetProps) {
  const approval = useChargeApproval(initialCharge);
  const { charge, balanceCents, isApproving, isDeclining, errorMessage } = approval;

  const sheetProps = {
    isVisible: !approval.isPostponed,
    Container: TopmostModal,
    onClose: approval.postponeCharge,
    testID: 'charge-sheet',
  };
  const failure = getPaymentFailure(errorMessage, approval.authenticationResult);
  const failureBanner = failure && <Banner {...failure} />;

  if (charge.status !== 'pending') {
    // Closing would put the next charge under a device prompt that is still open for this one.
    const { isAuthenticating } = approval;
    return (
      <BottomSheet
        {...sheetProps}
        onClose={onClose}
        isDismissible={!isAuthenticating}
        footer={<Button label="Done" isDisabled={isAuthenticating} onPress={onClose} />}
      >
        <StudentOutcome payment={charge} balanceCents={balanceCents} />
      </BottomSheet>
    );
  }

  if (approval.isApprovalSent && !isApproving) {
    return (
      <BottomSheet
        {...sheetProps}
        footer={
          <>
            {failureBanner}
            <Button label="Retry" icon="refresh" onPress={approval.approveCharge} />
            <Button label="Later" variant="secondary" onPress={approval.postponeCharge} />
          </>
        }
      >
        <ResultView
          status="pending"
          amount={formatAmount(charge.amountCents)}
          {...getUnknownPaymentText(charge.shopName)}
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      isDismissible={approval.canPostpone}
      footer={
        <>
          {failureBanner}
          <Button
            label="Approve"
            icon="finger-print"
            isLoading={isApproving}
            isDisabled={isDeclining}
            onPress={approval.approveCharge}
          />
          <Button
            label="Decline"
            variant="secondary"
            isLoading={isDeclining}
            isDisabled={isApproving}
            onPress={approval.declineCharge}
          />
        </>
      }
    >
      <ChargeRequest charge={charge} balanceCents={balanceCents} />
    </BottomSheet>
  );
}
