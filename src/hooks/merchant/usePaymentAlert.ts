import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { SECOND_MS } from '@skaftin/domain/campusTime';
import type { Payment } from '@skaftin/domain/payments';
import { useServices } from '@/src/contexts/ServicesContext';
import { useSavedValue } from '../data/useSavedValue';
import { useListener } from '../data/useSubscription';
import { useRecentPaymentsSubscriber } from './useRecentPayments';

const ALERT_DURATION_MS = 6 * SECOND_MS;

/** Returns the payments that have just arrived, newest first, and plays their sound. */
export function usePaymentAlert() {
  const { haptics, sounds } = useServices();
  const [isSoundMuted] = useSavedValue('isSoundMuted');
  const [newPayments, setNewPayments] = useState<Payment[]>([]);
  const knownIdsRef = useRef<Set<string> | null>(null);

  const handlePayments = useCallback((payments: Payment[]) => {
    const knownIds = knownIdsRef.current;
    knownIdsRef.current = new Set(payments.map(({ id }) => id));
    // The first result holds the payments from before the app started.
    if (knownIds === null) return;
    const addedPayments = payments.filter(({ id }) => !knownIds.has(id));
    if (addedPayments.length > 0) setNewPayments(addedPayments);
  }, []);
  useListener(useRecentPaymentsSubscriber(), handlePayments);

  const playFeedback = useEffectEvent(() => {
    haptics.playHaptic('success');
    if (!isSoundMuted) sounds.playSound('paymentReceived');
  });

  useEffect(() => {
    if (newPayments.length === 0) return;
    playFeedback();
    const timer = setTimeout(() => setNewPayments([]), ALERT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [newPayments]);

  return { newPayments, dismissAlert: () => setNewPayments([]) };
}
