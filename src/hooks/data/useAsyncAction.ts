import { useRef, useState } from 'react';
import { RefusalError } from '@skaftin/domain/refusals';
import { getErrorMessage } from '@/src/messages/errorMessages';

export type ActionResult<Value> =
  { isSuccess: true; value: Value } | { isSuccess: false; error: unknown };

/** Tracks the progress and error of a user's action. A second `run` during the first is ignored. */
export function useAsyncAction<Parameters extends unknown[], Value>(
  action: (...parameters: Parameters) => Promise<Value>,
) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [lastError, setLastError] = useState<unknown>(null);

  async function run(...parameters: Parameters): Promise<ActionResult<Value>> {
    if (isRunningRef.current) return { isSuccess: false, error: null };
    isRunningRef.current = true;
    setIsRunning(true);
    setLastError(null);
    try {
      return { isSuccess: true, value: await action(...parameters) };
    } catch (error) {
      setLastError(error);
      return { isSuccess: false, error };
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {
    run,
    isRunning,
    errorMessage: lastError === null ? null : getErrorMessage(lastError),
    refusal: lastError instanceof RefusalError ? lastError : null,
    clearError: () => setLastError(null),
  };
}
