import { SECOND_MS, type EpochMs } from '@skaftin/domain/campusTime';
import { useClockValue } from './useNow';

/** The whole seconds until `deadline`. Call it in a leaf component: it re-renders every second. */
export function useCountdown(deadline: EpochMs): number {
  return useClockValue((now) => Math.max(0, Math.ceil((deadline - now) / SECOND_MS)));
}
