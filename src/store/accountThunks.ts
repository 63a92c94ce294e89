import { markAccountDeleted } from './accountSlice';
import { selectUserId } from './sessionSlice';
import type { AppThunk } from './store';

export function deleteAccount(userId: string, forfeitCents: number): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { callables }) => {
    await callables.call('deleteAccount', { forfeitCents });
    await dispatch(endDeletedSession(userId));
  };
}

/** Both the callable's response and the `users` listener report a deletion, in either order. */
export function endDeletedSession(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { auth }) => {
    if (selectUserId(getState()) !== userId) return;
    dispatch(markAccountDeleted());
    await auth.signOut();
  };
}
