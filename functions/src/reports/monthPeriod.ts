import {
  addMonths,
  getMonth,
  getMonthStart,
  type CampusMonth,
  type EpochMs,
} from '@skaftin/domain/campusTime';
import { RefusalError } from '@skaftin/domain/refusals';
import type { Call } from '../calls/call';

/** Includes `startsAt` and excludes `endsAt`. */
export interface Period {
  startsAt: EpochMs;
  endsAt: EpochMs;
}

/** Returns the period of `request.month`, which must have started. */
export function requireMonthPeriod({
  request: { month },
  dateTime,
  timezone,
}: Call<{ month: CampusMonth }>): Period {
  const currentMonth = getMonth(dateTime.date);
  if (month > currentMonth) {
    const message = `month must be ${currentMonth} or earlier, received ${month}`;
    throw new RefusalError('invalid_request', message, { field: 'month' });
  }
  return {
    startsAt: getMonthStart(month, timezone),
    endsAt: getMonthStart(addMonths(month, 1), timezone),
  };
}
