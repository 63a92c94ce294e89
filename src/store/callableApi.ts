import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { CallableName, CallableRequest } from '@skaftin/domain/callables';
import type { Page } from '@skaftin/domain/callables/contract';
import { getErrorMessage } from '@/src/messages/errorMessages';
import type { Services } from '@/src/services/services';

interface Invocation {
  name: CallableName;
  request: CallableRequest<CallableName>;
}

const invokeCallable: BaseQueryFn<Invocation, unknown, { message: string }> = async (
  { name, request },
  { extra },
) => {
  // RTK Query types the thunk's extra argument as `unknown`; `createStore` passes the services.
  const { callables } = extra as Services;
  try {
    return { data: await callables.call(name, request) };
  } catch (error) {
    return { error: { message: getErrorMessage(error) } };
  }
};

/** Caches the responses of read-only callables, in memory only. */
export const callableApi = createApi({
  reducerPath: 'callables',
  baseQuery: invokeCallable,
  tagTypes: ['Response'],
  keepUnusedDataFor: 0,
  endpoints: (build) => ({
    getResponse: build.query<unknown, Invocation>({
      query: (invocation) => invocation,
      providesTags: ['Response'],
    }),
    getPages: build.infiniteQuery<Page<unknown>, Invocation, string | null>({
      query: ({ queryArg: { name, request }, pageParam }) => ({
        name,
        request: { ...request, cursor: pageParam },
      }),
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      providesTags: ['Response'],
    }),
  }),
});

export function invalidateResponses() {
  return callableApi.util.invalidateTags(['Response']);
}
