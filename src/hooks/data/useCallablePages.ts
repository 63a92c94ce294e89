import { useEffect, useMemo } from 'react';
import type {
  CallableNameWith,
  CallableRequest,
  CallableResponse,
} from '@skaftin/domain/callables';
import { callableApi } from '@/src/store/callableApi';
import { useServerTimestamp } from './useServerTimestamp';

/** Loads a callable that returns a `Page`, one page at a time. */
export function useCallablePages<Name extends CallableNameWith<'cursor'>>(
  name: Name,
  request: Omit<CallableRequest<Name>, 'cursor'>,
) {
  const query = callableApi.useGetPagesInfiniteQuery({ name, request });
  const receivedAt = useServerTimestamp(query.fulfilledTimeStamp);
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  // A filtered page can be empty, and a list that has not grown never asks for the next one.
  const isSkippingPage = query.hasNextPage && pages?.at(-1)?.items.length === 0;
  const { isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (isSkippingPage && !isFetching && !isError) fetchNextPage();
  }, [pages, isSkippingPage, isFetching, isError, fetchNextPage]);
  const data = isSkippingPage && items?.length === 0 ? undefined : items;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return {
    // One endpoint serves every paged callable, and `name` is part of its cache key.
    data: data as CallableResponse<Name>['items'] | undefined,
    errorMessage: query.isFetching ? null : (query.error?.message ?? null),
    retry: query.isFetchNextPageError ? loadNextPage : query.refetch,
    receivedAt,
    isLoadingNextPage: query.isFetchingNextPage,
    loadNextPage,
  };
}
