import type { CallableName, CallableRequest, CallableResponse } from '@skaftin/domain/callables';
import { BULK_TIMEOUT_SECONDS, isBulkCallable } from '@skaftin/domain/callableTimeouts';
import { SECOND_MS } from '@skaftin/domain/campusTime';
import { RefusalError, type SerialisedRefusal } from '@skaftin/domain/refusals';
import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';
import { ConnectionError, limitDuration, REQUEST_TIMEOUT_MS } from './connectionError';

export function createCallableService(functions: Functions) {
  return {
    /** Rejects with a `RefusalError` when nothing was written, and a `ConnectionError` otherwise. */
    async call<Name extends CallableName>(
      name: Name,
      request: CallableRequest<Name>,
    ): Promise<CallableResponse<Name>> {
      const timeout = isBulkCallable(name) ? BULK_TIMEOUT_SECONDS * SECOND_MS : REQUEST_TIMEOUT_MS;
      const callable = httpsCallable<unknown, CallableResponse<Name>>(functions, name, { timeout });
      try {
        // The SDK's own timeout starts only after the ID token has been refreshed.
        return (await limitDuration(callable(request), timeout)).data;
      } catch (error) {
        throw convertCallableError(name, error);
      }
    },
  };
}

function convertCallableError(name: CallableName, error: unknown): Error {
  if (error instanceof FunctionsError && isSerialisedRefusal(error.details)) {
    const { code, ...details } = error.details;
    // When a token refresh fails, the SDK sends the call without credentials.
    if (code !== 'unauthenticated') return new RefusalError(code, error.message, details);
  }
  // A network failure and a server crash both arrive as `functions/internal`.
  return new ConnectionError(`${name} returned no result`, { cause: error });
}

function isSerialisedRefusal(details: unknown): details is SerialisedRefusal {
  return typeof details === 'object' && details !== null && 'code' in details;
}
