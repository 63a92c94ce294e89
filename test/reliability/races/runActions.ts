import { RefusalError } from '@skaftin/domain/refusals';
import type { Campus } from '@/test/fixtures/campus';

export type Action = () => Promise<unknown>;

/** Returns `success` or the refusal code. An untyped error rejects, which fails the test. */
export async function runAction(action: Action): Promise<string> {
  try {
    await action();
    return 'success';
  } catch (error) {
    if (error instanceof RefusalError) return error.code;
    throw error;
  }
}

/**
 * Holds every commit until each action has run its transaction callback once. They all decide on
 * the same state, so the conflict does not depend on timing.
 */
export async function runConcurrently({ db }: Campus, actions: Action[]): Promise<string[]> {
  const barrier = createBarrier(actions.length);
  const runTransaction = db.firestore.runTransaction.bind(db.firestore);
  const spy = jest
    .spyOn(db.firestore, 'runTransaction')
    .mockImplementation((update, options) =>
      runTransaction((transaction) => update(transaction).finally(barrier.waitForAll), options),
    );
  try {
    // An action that ends without a transaction must not block the others.
    return await Promise.all(
      actions.map((action) => runAction(action).finally(barrier.releaseAll)),
    );
  } finally {
    spy.mockRestore();
  }
}

function createBarrier(partyCount: number) {
  let waitingCount = 0;
  let releaseAll: () => void;
  const released = new Promise<void>((resolve) => {
    releaseAll = resolve;
  });

  function waitForAll(): Promise<void> {
    waitingCount += 1;
    if (waitingCount === partyCount) releaseAll();
    return released;
  }

  return { waitForAll, releaseAll };
}
