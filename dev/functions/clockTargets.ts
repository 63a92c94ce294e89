import { getTimeRange, type MealWindow, type Settings } from '@skaftin/domain/campus';
import {
  addDays,
  getCampusDateTime,
  getTimestamp,
  MINUTE_MS,
  type CampusDate,
  type EpochMs,
} from '@skaftin/domain/campusTime';

import type { ClockTarget } from '../devCallables';

interface Schedule {
  settings: Pick<Settings, 'timezone' | 'cutoffTime'>;
  mealWindows: MealWindow[];
}

/** Returns the first moment after `now` at which `target` starts. */
export function getNextOccurrence(
  target: ClockTarget,
  now: EpochMs,
  { settings, mealWindows }: Schedule,
): EpochMs {
  if (target === 'nextMinute') return now + MINUTE_MS;

  const window = mealWindows.find(({ meal }) => meal === target);

  function getStart(date: CampusDate): EpochMs {
    const time = window ? getTimeRange(window, date).start : settings.cutoffTime;
    return getTimestamp({ date, time }, settings.timezone);
  }

  const today = getCampusDateTime(now, settings.timezone).date;
  return getStart(today) > now ? getStart(today) : getStart(addDays(today, 1));
}
