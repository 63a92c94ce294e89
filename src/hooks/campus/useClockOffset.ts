import { useEffect, useState } from 'react';
import { useServices } from '@/src/contexts/ServicesContext';
import { getErrorMessage } from '@/src/messages/errorMessages';
import { useRefreshCount } from '../data/useConnection';
import { useSavedValue } from '../data/useSavedValue';

/** Measures and saves the offset from server time, at mount and on each refresh. */
export function useClockOffset() {
  const { callables } = useServices();
  const refreshCount = useRefreshCount();
  const [offsetMs, saveOffsetMs] = useSavedValue('clockOffsetMs');
  const [failure, setFailure] = useState<{ refreshCount: number; error: unknown }>();

  useEffect(() => {
    let isCancelled = false;

    async function measureOffset() {
      try {
        // The server reads its clock last, so a cold start does not distort the offset.
        const { now } = await callables.call('getServerTime', {});
        // A response that waited while the app was suspended holds an old time.
        if (!isCancelled) saveOffsetMs(now - Date.now());
      } catch (error) {
        if (!isCancelled) setFailure({ refreshCount, error });
      }
    }

    measureOffset();
    return () => {
      isCancelled = true;
    };
  }, [callables, saveOffsetMs, refreshCount]);

  return {
    isLoaded: offsetMs !== undefined,
    errorMessage: failure?.refreshCount === refreshCount ? getErrorMessage(failure.error) : null,
  };
}
