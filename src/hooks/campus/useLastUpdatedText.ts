import { formatTimestamp, getCampusDateTime, type EpochMs } from '@skaftin/domain/campusTime';
import { useCampus } from './useCampus';
import { useCampusDateTime } from './useCampusDateTime';

/** Returns `last updated 11:52`, with the date if it is not today's, or `null` for live data. */
export function useLastUpdatedText(lastUpdatedAt: EpochMs | null): string | null {
  const { timezone } = useCampus().settings;
  const today = useCampusDateTime().date;
  if (lastUpdatedAt === null) return null;
  const { date, time } = getCampusDateTime(lastUpdatedAt, timezone);
  return `last updated ${date === today ? time : formatTimestamp(lastUpdatedAt, timezone)}`;
}
