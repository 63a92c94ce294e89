import { getTimestamp, MINUTE_MS, type CampusDateTime } from '@skaftin/domain/campusTime';

import type { Dependencies } from '@/functions/src/dependencies';
import { createManualClock } from '@/test/fakes/manualClock';

import { DEV_TIMEZONE } from '../functions/devDependencies';

/** Returns `dependencies` with a clock that is stopped `offsetMinutes` after `dateTime`. */
export function freezeClock(
  dependencies: Dependencies,
  dateTime: CampusDateTime,
  offsetMinutes = 0,
): Dependencies {
  const now = getTimestamp(dateTime, DEV_TIMEZONE) + offsetMinutes * MINUTE_MS;
  return { ...dependencies, clock: createManualClock(now) };
}
