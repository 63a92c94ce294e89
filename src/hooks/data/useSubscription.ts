import { useEffect, useState } from 'react';
import { NO_CONNECTION_MESSAGE } from '@/src/messages/commonMessages';
import { getErrorMessage } from '@/src/messages/errorMessages';
import type { Observer, Unsubscribe } from '@/src/services/subscriptions';
import { refreshData } from '@/src/store/connectionThunks';
import { useAppDispatch } from '@/src/store/store';
import type { QueryResult } from './queryResult';
import { useIsOnline, useRefreshCount } from './useConnection';

export type Subscribe<Data> = (observer: Observer<Data>) => Unsubscribe | undefined;

/** Listens while mounted and passes each result to `onData`. Memoise both arguments. */
export function useListener<Data>(subscribe: Subscribe<Data>, onData: (data: Data) => void) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const refreshCount = useRefreshCount();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // `refreshCount` is a dependency because an error ends a Firestore listener for good.
  useEffect(
    () =>
      subscribe({
        onData(data) {
          setErrorMessage(null);
          onData(data);
        },
        onError: (error) => setErrorMessage(getErrorMessage(error)),
      }),
    [subscribe, onData, refreshCount],
  );

  function retry() {
    setErrorMessage(null);
    dispatch(refreshData());
  }

  return { errorMessage: isOnline ? errorMessage : NO_CONNECTION_MESSAGE, retry };
}

/** Live data that must not outlast the screen, such as a pending charge. Memoise `subscribe`. */
export function useSubscription<Data>(subscribe: Subscribe<Data>): QueryResult<Data> {
  const [data, setData] = useState<Data>();
  return { data, ...useListener<Data>(subscribe, setData) };
}
