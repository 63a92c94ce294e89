import { skipToken } from '@reduxjs/toolkit/query/react';
import type { CallableName, CallableRequest, CallableResponse } from '@skaftin/domain/callables';
import type { EpochMs } from '@skaftin/domain/campusTime';
import { callableApi } from '@/src/store/callableApi';
import type { QueryResult } from './queryResult';
import { useServerTimestamp } from './useServerTimestamp';

/**
 * Loads a read-only callable, and loads it again after each mutation and refresh.
 * A `request` of `null` loads nothing.
 */
export function useCallableQuery<Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name> | null,
  { pollingIntervalMs = 0 } = {},
): QueryResult<CallableResponse<Name>> & { receivedAt: EpochMs | null } {
  const query = callableApi.useGetResponseQuery(request ? { name, request } : skipToken, {
    pollingInterval: pollingIntervalMs,
  });
  const receivedAt = useServerTimestamp(query.fulfilledTimeStamp);
  return {
    // One endpoint serves every callable, and `name` is part of its cache key.
    data: query.currentData as CallableResponse<Name> | undefined,
    errorMessage: query.isFetching ? null : (query.error?.message ?? null),
    retry: query.refetch,
    receivedAt,
  };
}
