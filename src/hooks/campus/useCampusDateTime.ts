import { useMemo } from 'react';
import { getCampusDateTime, MINUTE_MS, type CampusDateTime } from '@skaftin/domain/campusTime';
import { useNow } from '../useNow';
import { useCampus } from './useCampus';

/** The university's date and time. It changes on the minute, as do cut-offs and meal windows. */
export function useCampusDateTime(): CampusDateTime {
  const { timezone } = useCampus().settings;
  const now = useNow(MINUTE_MS);
  return useMemo(() => getCampusDateTime(now, timezone), [now, timezone]);
}
