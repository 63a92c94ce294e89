import { useCallback } from 'react';
import type { StudentProfile } from '@skaftin/domain/accounts';
import { useServices } from '@/src/contexts/ServicesContext';
import { useSavedSubscription } from './data/useSavedSubscription';
import { useUserId } from './session/useUserId';

/** `data` is `null` for a student who is not linked to a roster row. */
export function useStudentProfile() {
  const { users } = useServices();
  const userId = useUserId();
  return useSavedSubscription(
    'studentProfile',
    useCallback((observer) => users.subscribeToStudentProfile(userId, observer), [users, userId]),
  );
}

/** `data` is `null` when `profile` is `null` or has no plan. */
export function useStudentDiningPlan(profile: StudentProfile | null | undefined) {
  const { campus } = useServices();
  const planId = profile && profile.diningPlanId;
  const plan = useSavedSubscription(
    'studentDiningPlan',
    useCallback(
      (observer) => (planId ? campus.subscribeToDiningPlan(planId, observer) : undefined),
      [campus, planId],
    ),
  );
  return planId === null ? { ...plan, data: null } : plan;
}

/** `data` is `null` when `profile` is `null`. */
export function useStudentResidence(profile: StudentProfile | null | undefined) {
  const { campus } = useServices();
  const residenceId = profile && profile.residenceId;
  const residence = useSavedSubscription(
    'studentResidence',
    useCallback(
      (observer) => (residenceId ? campus.subscribeToResidence(residenceId, observer) : undefined),
      [campus, residenceId],
    ),
  );
  return residenceId === null ? { ...residence, data: null } : residence;
}
