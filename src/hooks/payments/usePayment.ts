import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import type { MerchantSummary, PaymentResult } from '@skaftin/domain/callables/payments';
import { RefusalError } from '@skaftin/domain/refusals';
import { useServices } from '@/src/contexts/ServicesContext';
import { startRecovery, type StoredPayment } from '@/src/store/paymentRecoverySlice';
import { useAppDispatch } from '@/src/store/store';
import { useAsyncAction } from '../data/useAsyncAction';
import { useOutcomeHaptic } from './useOutcomeHaptic';
import { usePaymentAuthentication } from './usePaymentAuthentication';
import { usePaymentStorage } from './usePaymentStorage';

type PaymentRequest = StoredPayment['request'];

/** One payment to a merchant. No new key is created while an earlier key's outcome is unknown. */
export function usePayment({ merchantId, shopName }: MerchantSummary) {
  const { callables, haptics, random } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const storage = usePaymentStorage();
  const authentication = usePaymentAuthentication();
  const [unansweredRequest, setUnansweredRequest] = useState<PaymentRequest | null>(null);
  const [result, setResult] = useState<PaymentResult | null>(null);

  // One action runs every step, so that no two of them overlap.
  const action = useAsyncAction(async (runStep: () => Promise<void>) => {
    try {
      await runStep();
    } catch (error) {
      haptics.playHaptic('error');
      throw error;
    }
  });

  useOutcomeHaptic(result?.payment.status);

  usePreventRemove(action.isRunning || unansweredRequest !== null, ({ data }) => {
    if (action.isRunning || !unansweredRequest) return;
    dispatch(startRecovery({ request: unansweredRequest, shopName }));
    navigation.dispatch(data.action);
  });

  async function startPayment(amountCents: number) {
    const earlierPayment = await storage.readPayment();
    if (earlierPayment) {
      dispatch(startRecovery(earlierPayment));
      return;
    }
    if (!(await authentication.confirmPayment(amountCents, shopName))) return;

    const request = { merchantId, amountCents, idempotencyKey: random.createUuid() };
    await storage.writePayment({ request, shopName });
    try {
      await recordOutcome(await callables.call('createPayment', request));
    } catch (error) {
      if (error instanceof RefusalError) await recordOutcome(null);
      else setUnansweredRequest(request);
      throw error;
    }
  }

  async function resendRequest(request: PaymentRequest) {
    try {
      await recordOutcome(await callables.call('createPayment', request));
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      // The refusal covers this attempt only: the first one may still be in flight.
      await resolveOutcome(request, error);
    }
  }

  async function resolveOutcome(
    { idempotencyKey }: PaymentRequest,
    unpaidError = new RefusalError('idempotency_key_voided', 'idempotencyKey was unused'),
  ) {
    const outcome = await callables.call('resolvePaymentOutcome', { idempotencyKey });
    await recordOutcome(outcome.result);
    if (!outcome.result) throw unpaidError;
  }

  async function recordOutcome(paymentResult: PaymentResult | null) {
    await storage.removePayment();
    setUnansweredRequest(null);
    setResult(paymentResult);
  }

  function clearFailure() {
    action.clearError();
    authentication.clearResult();
  }

  return {
    result,
    isRunning: action.isRunning,
    errorMessage: action.errorMessage,
    authenticationResult: authentication.result,
    clearFailure,
    payAmount: (amountCents: number) => action.run(() => startPayment(amountCents)),
    /** The ways forward after a timeout, or `null` when no request is unanswered. */
    unknownOutcome: unansweredRequest && {
      retry: () => action.run(() => resendRequest(unansweredRequest)),
      resolve: () => action.run(() => resolveOutcome(unansweredRequest)),
    },
  };
}
