import { useState } from 'react';
import { MINUTE_MS, type EpochMs } from '@skaftin/domain/campusTime';
import type { SavedKey, SavedValues } from '@/src/store/savedData';
import type { QueryResult } from './queryResult';
import { useSavedEntry, useSavedValue } from './useSavedValue';
import { useServerTimestamp } from './useServerTimestamp';
import { useListener, type Subscribe } from './useSubscription';

/** Data saved longer ago than this at mount counts as stale until the server confirms it. */
const MAX_UNCONFIRMED_AGE_MS = MINUTE_MS;

export interface SavedQueryResult<Data> extends QueryResult<Data> {
  /** When `data` was received, in server time, or `null` while `data` is live. */
  lastUpdatedAt: EpochMs | null;
}

/** Live data that is saved under `key` and shown offline. Memoise `subscribe`. */
export function useSavedSubscription<Key extends SavedKey>(
  key: Key,
  subscribe: Subscribe<SavedValues[Key]>,
): SavedQueryResult<SavedValues[Key]> {
  const [data, setData] = useSavedValue(key);
  const savedAt = useSavedEntry(key)?.savedAt;
  const receivedAt = useServerTimestamp(savedAt);
  const { errorMessage, retry } = useListener(subscribe, setData);
  const [mountedAt] = useState(Date.now);

  const isStale =
    savedAt !== undefined &&
    (errorMessage !== null || savedAt < mountedAt - MAX_UNCONFIRMED_AGE_MS);
  return { data, errorMessage, retry, lastUpdatedAt: isStale ? receivedAt : null };
}
