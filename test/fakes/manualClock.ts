import type { EpochMs } from '@skaftin/domain/campusTime';
import type { Clock } from '@/functions/src/dependencies';

export interface AdjustableClock extends Clock {
  setNow(now: EpochMs): void;
}

/** A clock that changes only when set, for tests at exact boundaries. */
export function createManualClock(initialNow: EpochMs = Date.now()): AdjustableClock {
  let currentNow = initialNow;
  return {
    getNow: () => currentNow,
    setNow(now) {
      currentNow = now;
    },
  };
}
