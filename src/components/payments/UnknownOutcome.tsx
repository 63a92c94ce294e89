import { formatAmount } from '@skaftin/domain/money';
import { ResultView } from '../ui/ResultView';

interface UnknownOutcomeProps {
  amountCents: number;
  shopName: string;
}

export function UnknownOutcome({ amountCents, shopName }: UnknownOutcomeProps) {
  return (
    <ResultView
      status="pending"
      amount={formatAmount(amountCents)}
      title="Payment not confirmed yet"
      message={`It may have reached ${shopName}. Retrying is safe: you won't pay twice.`}
    />
  );
}
