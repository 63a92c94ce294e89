import { invalidateResponses } from './callableApi';
import { incrementRefreshCount, selectIsOnline, setOnline } from './connectionSlice';
import type { AppThunk } from './store';

/** Restarts the Firestore connection and makes every mounted listener and query load again. */
export function refreshData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { connection }) => {
    await connection.restartConnection();
    dispatch(incrementRefreshCount());
    dispatch(invalidateResponses());
  };
}

export function changeConnectivity(isOnline: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const wasOnline = selectIsOnline(getState());
    dispatch(setOnline(isOnline));
    if (isOnline && !wasOnline) await dispatch(refreshData());
  };
}
