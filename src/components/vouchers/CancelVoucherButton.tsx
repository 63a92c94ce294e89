import { useState } from 'react';
import type { Settings } from '@skaftin/domain/campus';
import { formatAmount } from '@skaftin/domain/money';
import type { Voucher } from '@skaftin/domain/vouchers';
import type { VoucherAction } from '@/src/hooks/vouchers/useVoucherAction';
import { Button } from '../ui/Button';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

interface CancelVoucherButtonProps {
  voucher: Voucher;
  settings: Settings;
  cancellation: VoucherAction;
}

/** Render it only while `voucher` can be cancelled: unmounting closes the confirmation. */
export function CancelVoucherButton({ voucher, settings, cancellation }: CancelVoucherButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const consequences = [
    `${formatAmount(voucher.valueCents)} will leave your wallet.`,
    settings.voucherReplacesLunch && "You'll get your dining hall lunch back.",
    `You can request another voucher before ${settings.cutoffTime}.`,
  ];

  function handlePress() {
    cancellation.clearError();
    setIsConfirming(true);
  }

  return (
    <>
      <Button label="Cancel voucher" variant="secondary" onPress={handlePress} />
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        icon="close-circle-outline"
        title="Cancel today's voucher?"
        message={consequences.filter(Boolean).join(' ')}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep voucher"
        isLoading={cancellation.isRunning}
        errorMessage={cancellation.errorMessage}
        onConfirm={cancellation.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
