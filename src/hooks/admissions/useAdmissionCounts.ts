import type { Meal } from '@skaftin/domain/campus';
import { MINUTE_MS } from '@skaftin/domain/campusTime';
import { callableApi } from '@/src/store/callableApi';
import { useAppDispatch } from '@/src/store/store';
import { useCallableQuery } from '../data/useCallableQuery';

/** Today's admissions per meal. Polling adds those of the residence's other scanners. */
export function useAdmissionCounts(residenceId: string | undefined) {
  const dispatch = useAppDispatch();
  const request = residenceId === undefined ? null : { residenceId };
  const query = useCallableQuery('getAdmissionCounts', request, { pollingIntervalMs: MINUTE_MS });

  /** Counts this scanner's own admission without another call. */
  function incrementCount(meal: Meal) {
    if (!request || !query.data) return;
    const counts = { ...query.data, [meal]: query.data[meal] + 1 };
    const invocation = { name: 'getAdmissionCounts', request } as const;
    dispatch(callableApi.util.updateQueryData('getResponse', invocation, () => counts));
  }

  return { ...query, incrementCount };
}
