import { callableApi } from '@/src/store/callableApi';
import { selectIsOnline, selectRefreshCount } from '@/src/store/connectionSlice';
import { refreshData } from '@/src/store/connectionThunks';
import { useAppDispatch, useAppSelector } from '@/src/store/store';
import { useAsyncAction } from './useAsyncAction';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

/** Increases on reconnect, on return to the foreground and on pull to refresh. */
export function useRefreshCount(): number {
  return useAppSelector(selectRefreshCount);
}

/** The pull-to-refresh props of `Screen`. */
export function usePullToRefresh() {
  const dispatch = useAppDispatch();
  const refresh = useAsyncAction(async () => {
    await dispatch(refreshData());
    await Promise.all(dispatch(callableApi.util.getRunningQueriesThunk()));
  });

  return { isRefreshing: refresh.isRunning, onRefresh: refresh.run };
}
