import { useState } from 'react';
import { formatAmount } from '@skaftin/domain/money';
import { RefusalError } from '@skaftin/domain/refusals';
import { useServices } from '@/src/contexts/ServicesContext';
import { formatInsufficientFunds } from '@/src/messages/commonMessages';
import { ConnectionError } from '@/src/services/connectionError';
import { useAsyncAction } from '../data/useAsyncAction';
import { useIsOnline } from '../data/useConnection';
import { useAmountInput } from '../useAmountInput';
import { useWallet } from '../useWallet';
import { useUnansweredDebit, type DebitRequest } from './useUnansweredDebit';

type DebitStep = 'amount' | 'confirmation' | 'unknownOutcome';

/**
 * Takes a refund or withdrawal from keypad to receipt. While a request of `scope` is unanswered,
 * the flow opens on it, and its amount can be sent only under the same idempotency key.
 */
export function useDebit<Receipt>(
  scope: string,
  sendRequest: (request: DebitRequest) => Promise<Receipt>,
) {
  const { haptics, random } = useServices();
  const isOnline = useIsOnline();
  const balanceCents = useWallet().data?.balanceCents;
  const { unansweredRequest, saveRequest, removeRequest } = useUnansweredDebit(scope);
  const [step, setStep] = useState<DebitStep>(unansweredRequest ? 'unknownOutcome' : 'amount');
  const [receipt, setReceipt] = useState<Receipt | null>(null);

  const submission = useAsyncAction(async (request: DebitRequest) => {
    // A request that was never sent has a known outcome.
    if (!isOnline) throw new ConnectionError('the device is offline');

    saveRequest(request);
    try {
      setReceipt(await sendRequest(request));
      removeRequest();
      haptics.playHaptic('success');
    } catch (error) {
      const isRefused = error instanceof RefusalError;
      if (isRefused) removeRequest();
      setStep(isRefused ? 'amount' : 'unknownOutcome');
      haptics.playHaptic('error');
      throw error;
    }
  });

  const input = useAmountInput(submission.clearError);
  const { amountCents } = input;

  function changeStep(nextStep: DebitStep) {
    submission.clearError();
    setStep(nextStep);
  }

  function getWarningMessage(): string | null {
    if (!unansweredRequest) return submission.errorMessage;
    return `Your earlier ${formatAmount(unansweredRequest.amountCents)} may have gone through. Check History first.`;
  }

  // After the `amount` step, the wallet listener can report this debit before its response arrives.
  const exceedsBalance =
    step === 'amount' && balanceCents !== undefined && amountCents > balanceCents;
  const isRepeat = amountCents === unansweredRequest?.amountCents;

  return {
    step,
    input,
    receipt,
    balanceCents,
    amountError: exceedsBalance ? formatInsufficientFunds(balanceCents) : null,
    submitAmount: () => changeStep(isRepeat ? 'unknownOutcome' : 'confirmation'),
    warningMessage: step === 'amount' ? getWarningMessage() : null,
    sheetProps: {
      isVisible: step === 'confirmation',
      isLoading: submission.isRunning,
      errorMessage: submission.errorMessage,
      onConfirm: () => submission.run({ amountCents, idempotencyKey: random.createUuid() }),
      onCancel: () => changeStep('amount'),
    },
    unknownOutcomeProps:
      step === 'unknownOutcome' && unansweredRequest
        ? {
            amountCents: unansweredRequest.amountCents,
            isRunning: submission.isRunning,
            errorMessage: submission.errorMessage,
            onRetry: () => submission.run(unansweredRequest),
            onChangeAmount: () => changeStep('amount'),
          }
        : null,
  };
}
