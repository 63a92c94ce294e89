import { useServices } from '@/src/contexts/ServicesContext';
import { useSavedSubscription } from '../data/useSavedSubscription';

export function useResidences() {
  return useSavedSubscription('residences', useServices().campus.subscribeToResidences);
}

export function useDiningPlans() {
  return useSavedSubscription('diningPlans', useServices().campus.subscribeToDiningPlans);
}
