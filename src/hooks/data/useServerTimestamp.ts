import type { EpochMs } from '@skaftin/domain/campusTime';
import { selectClockOffsetMs } from '@/src/store/sessionSlice';
import { useAppSelector } from '@/src/store/store';

/** Converts a timestamp from the device's clock to the server's. */
export function useServerTimestamp(deviceTimestamp: EpochMs | undefined): EpochMs | null {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  return deviceTimestamp === undefined ? null : deviceTimestamp + clockOffsetMs;
}
