import { useDisplayedCharge } from '@/src/hooks/payments/useDisplayedCharge';
import { usePaymentRecovery } from '@/src/hooks/payments/usePaymentRecovery';
import { ApproveChargeSheet } from './approve-charge-sheet';
import { PaymentRecoverySheet } from './payment-recovery-sheet';

/** The payment sheets that open by themselves, over any student screen. */
export function PaymentOverlay() {
  const { charge, closeCharge } = useDisplayedCharge();
  const recovery = usePaymentRecovery();

  return (
    <>
      {charge && (
        <ApproveChargeSheet key={charge.id} initialCharge={charge} onClose={closeCharge} />
      )}
      {/* A charge may be for the same purchase, so the key remounts this sheet above each one. */}
      {recovery && <PaymentRecoverySheet key={`recovery-${charge?.id}`} recovery={recovery} />}
    </>
  );
}
