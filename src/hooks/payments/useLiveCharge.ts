import { useCallback, useReducer } from 'react';
import type { Payment } from '@skaftin/domain/payments';
import { useServices } from '@/src/contexts/ServicesContext';
import { useListener } from '../data/useSubscription';

/** Follows `initialCharge` to its final status. Pass a callable's response to `updateCharge`. */
export function useLiveCharge(initialCharge: Payment) {
  const { payments } = useServices();
  const [charge, updateCharge] = useReducer(selectNewerCharge, initialCharge);
  useListener<Payment | null>(
    useCallback(
      (observer) => payments.subscribeToPayment(charge.id, observer),
      [payments, charge.id],
    ),
    updateCharge,
  );
  return { charge, updateCharge };
}

/** Snapshots and responses arrive in either order, and a final status never changes. */
function selectNewerCharge(charge: Payment, receivedCharge: Payment | null): Payment {
  return charge.status === 'pending' && receivedCharge ? receivedCharge : charge;
}
