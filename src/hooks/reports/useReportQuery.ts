import type { CallableRequest } from '@skaftin/domain/callables';
import type { ReportResponses } from '@skaftin/domain/callables/reports';
import { callableApi } from '@/src/store/callableApi';
import { selectClockOffsetMs } from '@/src/store/sessionSlice';
import { useAppSelector } from '@/src/store/store';
import { useLastUpdatedText } from '../campus/useLastUpdatedText';
import { useCallableQuery } from '../data/useCallableQuery';
import { useIsOnline } from '../data/useConnection';

/** Adds `staleStatus`, which holds `StaleDataBanner`'s props while the figures cannot be refreshed. */
export function useReportQuery<Name extends keyof ReportResponses>(
  name: Name,
  request: CallableRequest<Name>,
  options?: { pollingIntervalMs: number },
) {
  const query = useCallableQuery(name, request, options);
  const { fulfilledTimeStamp } = callableApi.endpoints.getResponse.useQueryState({ name, request });
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const lastUpdatedText = useLastUpdatedText(
    fulfilledTimeStamp ? fulfilledTimeStamp + clockOffsetMs : null,
  );
  const isOnline = useIsOnline();

  const hasRefreshFailed = query.data !== undefined && query.errorMessage !== null;
  return {
    ...query,
    staleStatus: !isOnline || hasRefreshFailed ? { isOnline, lastUpdatedText } : null,
  };
}
