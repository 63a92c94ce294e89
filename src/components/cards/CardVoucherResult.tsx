import { formatAmount } from '@skaftin/domain/money';
import type { Voucher } from '@skaftin/domain/vouchers';
import { Button } from '../ui/Button';
import { ResultView } from '../ui/ResultView';
import { Screen } from '../ui/Screen';

interface CardVoucherResultProps {
  voucher: Voucher;
  studentName: string;
  onNext: () => void;
  onDone: () => void;
}

export function CardVoucherResult({
  voucher,
  studentName,
  onNext,
  onDone,
}: CardVoucherResultProps) {
  const isIssued = voucher.status === 'active';
  return (
    <Screen
      footer={
        <>
          <Button label="Next student" icon="scan-outline" onPress={onNext} />
          <Button label="Done" variant="secondary" onPress={onDone} />
        </>
      }
    >
      <ResultView
        status="success"
        amount={formatAmount(voucher.valueCents)}
        title={isIssued ? 'Voucher issued' : 'Voucher cancelled'}
        message={`${isIssued ? 'Added to' : 'Taken from'} ${studentName}'s wallet.`}
      />
    </Screen>
  );
}
