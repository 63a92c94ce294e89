import { callableApi } from './callableApi';
import type { SavedData, SavedKey, SavedValues } from './savedData';
import { mergeSavedData, replaceSession, selectUserId } from './sessionSlice';
import type { AppThunk } from './store';

const SAVED_DATA_NAME = 'savedData';

/** Firebase Auth can wait a minute for the network, so the last user's data is shown meanwhile. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { signInFlags, userStorage }) => {
    const userId = await signInFlags.getLastUserId();
    if (userId === null) return;
    // Saved data is only a copy of the server's, so an unreadable value is discarded.
    const savedData = await userStorage
      .readValue<SavedData>(userId, SAVED_DATA_NAME)
      .catch(() => null);
    if (savedData && selectUserId(getState()) === undefined) {
      dispatch(replaceSession({ userId, savedData }));
    }
  };
}

/** Applies Firebase Auth's answer, discarding all data of any other user. */
export function changeUser(userId: string | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, { signInFlags, userStorage }) => {
    const previousUserId = selectUserId(getState());
    if (userId === previousUserId) return;
    dispatch(replaceSession({ userId, savedData: {} }));
    dispatch(callableApi.util.resetApiState());
    // Neither failure blocks the session: saved data is keyed by user, and the flag proves nothing.
    await Promise.allSettled([
      userId === null ? signInFlags.clearLastUserId() : signInFlags.saveLastUserId(userId),
      userStorage.clearOtherUsers(userId),
    ]);
  };
}

export function saveValue<Key extends SavedKey>(
  userId: string,
  key: Key,
  value: SavedValues[Key],
): AppThunk {
  return (dispatch, getState, { userStorage }) => {
    dispatch(mergeSavedData({ userId, savedData: { [key]: { value, savedAt: Date.now() } } }));
    const { session } = getState();
    if (session.userId !== userId) return;
    // A failed write only leaves the offline copy older, and that copy shows its age.
    userStorage.writeValue(userId, SAVED_DATA_NAME, session.savedData).catch(() => undefined);
  };
}
