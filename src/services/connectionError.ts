/** Leaves a second for the screen to answer within 10 s. */
export const REQUEST_TIMEOUT_MS = 9000;

/** No response arrived, so the server may or may not have applied the request. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

/** Rejects with a `ConnectionError` after `timeoutMs`. The request itself is not cancelled. */
export function limitDuration<Result>(
  request: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ConnectionError(`no response within ${timeoutMs} ms`)),
      timeoutMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
