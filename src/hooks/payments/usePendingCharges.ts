import { useCallback } from 'react';
import { isOverdue, type Payment } from '@skaftin/domain/payments';
import { useServices } from '@/src/contexts/ServicesContext';
import type { PartyField } from '@/src/services/paymentService';
import { useSubscription } from '../data/useSubscription';
import { useUserId } from '../session/useUserId';
import { useClockValue } from '../useNow';

/** The user's charges that can still be approved, oldest first. */
export function usePendingCharges(partyField: PartyField): Payment[] {
  const { payments } = useServices();
  const userId = useUserId();
  const { data = [] } = useSubscription<Payment[]>(
    useCallback(
      (observer) => payments.subscribeToPendingCharges(partyField, userId, observer),
      [payments, partyField, userId],
    ),
  );
  const charges = [...data].sort((first, second) => first.expiresAt - second.expiresAt);
  const overdueCount = useClockValue(
    (now) => charges.filter((charge) => isOverdue(charge, now)).length,
  );
  return charges.slice(overdueCount);
}
