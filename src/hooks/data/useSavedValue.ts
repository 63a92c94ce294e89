import { useCallback } from 'react';
import type { SavedEntry, SavedKey, SavedValues } from '@/src/store/savedData';
import { saveValue } from '@/src/store/sessionThunks';
import { useAppDispatch, useAppSelector } from '@/src/store/store';
import { useUserId } from '../session/useUserId';

export function useSavedEntry<Key extends SavedKey>(
  key: Key,
): SavedEntry<SavedValues[Key]> | undefined {
  return useAppSelector((state) => state.session.savedData[key]);
}

/** Like `useState`, for a value that is stored on the device until the user signs out. */
export function useSavedValue<Key extends SavedKey>(key: Key) {
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const setValue = useCallback(
    (value: SavedValues[Key]) => dispatch(saveValue(userId, key, value)),
    [dispatch, userId, key],
  );
  return [useSavedEntry(key)?.value, setValue] as const;
}
