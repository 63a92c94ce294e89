import type { ReactNode } from 'react';
import { formatAmount } from '@skaftin/domain/money';
import type { OutcomeText } from '@/src/messages/paymentMessages';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ResultView } from '../ui/ResultView';
import { Screen } from '../ui/Screen';

interface UnknownOutcomeProps {
  header: ReactNode;
  amountCents: number;
  text: OutcomeText;
  errorMessage: string | null;
  isRunning: boolean;
  onRetry: () => void;
  onChangeAmount: () => void;
}

/** A whole screen, for a payment, refund or withdrawal that got no response. */
export function UnknownOutcome({
  header,
  amountCents,
  text,
  errorMessage,
  isRunning,
  onRetry,
  onChangeAmount,
}: UnknownOutcomeProps) {
  const footer = (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button label="Retry" icon="refresh" isLoading={isRunning} onPress={onRetry} />
      <Button
        label="Change amount"
        variant="secondary"
        isDisabled={isRunning}
        onPress={onChangeAmount}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ResultView status="pending" amount={formatAmount(amountCents)} {...text} />
    </Screen>
  );
}
