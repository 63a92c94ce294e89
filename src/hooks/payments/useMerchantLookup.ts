import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { MerchantSummary } from '@skaftin/domain/callables/payments';
import { parseMerchantPayload, parseStudentPayload } from '@skaftin/domain/qrPayload';
import { RefusalError } from '@skaftin/domain/refusals';
import { useServices } from '@/src/contexts/ServicesContext';
import { getErrorMessage } from '@/src/messages/errorMessages';
import { STUDENT_CODE_MESSAGE, UNRELATED_CODE_MESSAGE } from '@/src/messages/paymentMessages';
import { useAsyncAction } from '../data/useAsyncAction';

interface LookupFailure {
  message: string;
  /** The scanned text, when looking it up again can succeed. */
  retryText?: string;
}

/** Turns scanned text into an active merchant, or into the reason that it is not one. */
export function useMerchantLookup(onFound: (merchant: MerchantSummary) => void) {
  const { callables, haptics } = useServices();
  const [failure, setFailure] = useState<LookupFailure | null>(null);

  useFocusEffect(useCallback(() => setFailure(null), []));

  function reportFailure(message: string, retryText?: string) {
    haptics.playHaptic('error');
    setFailure({ message, retryText });
  }

  const lookup = useAsyncAction(async (text: string) => {
    const payload = parseMerchantPayload(text);
    if (!payload) {
      reportFailure(parseStudentPayload(text) ? STUDENT_CODE_MESSAGE : UNRELATED_CODE_MESSAGE);
      return;
    }
    setFailure(null);
    try {
      const merchant = await callables.call('getMerchant', payload);
      haptics.playHaptic('selection');
      onFound(merchant);
    } catch (error) {
      reportFailure(getErrorMessage(error), error instanceof RefusalError ? undefined : text);
    }
  });

  return { lookUpCode: lookup.run, isRunning: lookup.isRunning, failure };
}
