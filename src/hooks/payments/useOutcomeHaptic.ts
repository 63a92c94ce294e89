import { useEffect } from 'react';
import type { PaymentStatus } from '@skaftin/domain/payments';
import { useServices } from '@/src/contexts/ServicesContext';

const OUTCOME_HAPTICS = {
  approved: 'success',
  declined: 'error',
  expired: 'warning',
  cancelled: 'warning',
} as const;

export function useOutcomeHaptic(status: PaymentStatus = 'pending'): void {
  const { haptics } = useServices();
  useEffect(() => {
    if (status !== 'pending') haptics.playHaptic(OUTCOME_HAPTICS[status]);
  }, [haptics, status]);
}
