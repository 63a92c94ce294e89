import { useEffect, useState } from 'react';
import type { AdmissionScan } from '@skaftin/domain/admissions';
import type { AdmittedStudent } from '@skaftin/domain/callables/admissions';
import type { Meal } from '@skaftin/domain/campus';
import { SECOND_MS } from '@skaftin/domain/campusTime';
import { RefusalError } from '@skaftin/domain/refusals';
import { useServices } from '@/src/contexts/ServicesContext';
import { useAsyncAction } from '../data/useAsyncAction';
import { useSavedValue } from '../data/useSavedValue';
import { useAdmissionCounts } from './useAdmissionCounts';
import { useAdmitStudent } from './useAdmitStudent';

const VERDICT_DURATION_MS = 2 * SECOND_MS;

const HAPTIC_KINDS = { admitted: 'success', refused: 'error', unanswered: 'warning' } as const;

export type AdmissionOutcome =
  | { status: 'admitted'; student: AdmittedStudent }
  | { status: 'refused'; refusal: RefusalError }
  | { status: 'unanswered'; scan: AdmissionScan };

/** Submits scans one at a time, and holds the outcome that the scanner should see. */
export function useAdmissionOutcome(residenceId: string, meal: Meal) {
  const { haptics, sounds } = useServices();
  const admitStudent = useAdmitStudent(residenceId, meal);
  const counts = useAdmissionCounts(residenceId);
  const [isMuted = false, setIsMuted] = useSavedValue('isSoundMuted');
  const [outcome, setOutcome] = useState<AdmissionOutcome | null>(null);
  // An unanswered scan is no verdict: it stays until it is retried, dismissed or replaced.
  const hasVerdict = outcome !== null && outcome.status !== 'unanswered';

  useEffect(() => {
    if (!hasVerdict) return;
    const timer = setTimeout(() => setOutcome(null), VERDICT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hasVerdict, outcome]);

  async function requestOutcome(scan: AdmissionScan): Promise<AdmissionOutcome> {
    try {
      return { status: 'admitted', student: await admitStudent(scan) };
    } catch (error) {
      const refusal = error instanceof RefusalError ? error : null;
      // These errors show beside the typed number, so that it can be corrected or sent again.
      const canResubmit = refusal === null || refusal.code === 'unknown_student_number';
      if (scan.method === 'studentNumber' && canResubmit) throw error;
      return refusal ? { status: 'refused', refusal } : { status: 'unanswered', scan };
    }
  }

  const submission = useAsyncAction(async (scan: AdmissionScan) => {
    const nextOutcome = await requestOutcome(scan);
    const { status } = nextOutcome;
    setOutcome(nextOutcome);
    haptics.playHaptic(HAPTIC_KINDS[status]);
    if (status !== 'unanswered' && !isMuted) sounds.playSound(status);
    if (status === 'admitted') counts.incrementCount(meal);
    return status;
  });

  return {
    submission,
    outcome,
    hasVerdict,
    dismissOutcome: () => setOutcome(null),
    admissionCount: counts.data?.[meal],
    isMuted,
    toggleMute: () => setIsMuted(!isMuted),
  };
}
