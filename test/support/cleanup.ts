type Cleanup = () => Promise<void>;

const cleanups: Cleanup[] = [];

/** Runs `cleanup` after the current screen test, in reverse order of registration. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.unshift(cleanup);
}

/** Continues after a failure: a proxy that is left open would keep the Jest worker from exiting. */
export async function runCleanups(): Promise<void> {
  const errors: unknown[] = [];
  for (const cleanup of cleanups.splice(0)) {
    await cleanup().catch((error) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
