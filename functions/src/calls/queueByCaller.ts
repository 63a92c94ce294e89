import type { CallableName } from '@skaftin/domain/callables';
import pLimit, { type Limit } from 'p-limit';
import type { Database } from '../database/database';
import { requireIdentity } from './authorisation';
import type { Handler } from './handler';

interface CallerQueue {
  enqueue: Limit;
  callCount: number;
}

const queuesByDatabase = new WeakMap<Database, Map<string, CallerQueue>>();

/**
 * Makes an instance run one debit of a caller's wallet at a time. The transaction alone keeps the
 * balance correct, but many on one wallet can abort each other until none has an attempt left.
 */
export function queueByCaller<Name extends CallableName>(handler: Handler<Name>): Handler<Name> {
  return async (dependencies, identity, data) => {
    const { userId } = requireIdentity(identity);
    const queues = getQueues(dependencies.db);
    const queue = queues.get(userId) ?? { enqueue: pLimit(1), callCount: 0 };
    queues.set(userId, queue);
    queue.callCount += 1;
    try {
      return await queue.enqueue(() => handler(dependencies, identity, data));
    } finally {
      queue.callCount -= 1;
      if (queue.callCount === 0) queues.delete(userId);
    }
  };
}

function getQueues(db: Database): Map<string, CallerQueue> {
  const queues = queuesByDatabase.get(db) ?? new Map<string, CallerQueue>();
  queuesByDatabase.set(db, queues);
  return queues;
}
