import { useEffect } from 'react';
import { finishRecovery, postponeRecovery, startRecovery } from '@/src/store/paymentRecoverySlice';
import { useAppDispatch, useAppSelector } from '@/src/store/store';
import { useCallableQuery } from '../data/useCallableQuery';
import { usePaymentStorage } from './usePaymentStorage';

/**
 * Looks up the payment that a restart or a closed screen left unanswered, and never resends it.
 * Returns `null` while there is nothing to show. A failed lookup repeats on reconnect.
 */
export function usePaymentRecovery() {
  const dispatch = useAppDispatch();
  const storage = usePaymentStorage();
  const { storedPayment, isPostponed } = useAppSelector((state) => state.paymentRecovery);
  const lookup = useCallableQuery(
    'resolvePaymentOutcome',
    storedPayment && { idempotencyKey: storedPayment.request.idempotencyKey },
  );

  useEffect(() => {
    let isMounted = true;
    storage.readPayment().then(
      (payment) => isMounted && payment && dispatch(startRecovery(payment)),
      // The next payment reads the storage again, and reports a failure to the student.
      () => undefined,
    );
    return () => {
      isMounted = false;
    };
  }, [storage, dispatch]);

  async function close() {
    if (lookup.data) {
      await storage.removePayment();
      dispatch(finishRecovery());
    } else {
      dispatch(postponeRecovery());
    }
  }

  if (!storedPayment || (isPostponed && !lookup.data)) return null;
  return { storedPayment, lookup, close };
}
