import { useSyncExternalStore } from 'react';
import type { EpochMs } from '@skaftin/domain/campusTime';
import { selectClockOffsetMs } from '@/src/store/sessionSlice';
import { useAppSelector } from '@/src/store/store';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void) {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Derives a value from the server time, and re-renders only when that value changes. */
export function useClockValue<Value extends number | boolean>(
  getValue: (now: EpochMs) => Value,
): Value {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  return useSyncExternalStore(subscribeToTicks, () => getValue(Date.now() + clockOffsetMs));
}

/** The server time, rounded down to a multiple of `precisionMs`. */
export function useNow(precisionMs: number): EpochMs {
  return useClockValue((now) => now - (now % precisionMs));
}

export function useHasPassed(deadline: EpochMs): boolean {
  return useClockValue((now) => now >= deadline);
}
