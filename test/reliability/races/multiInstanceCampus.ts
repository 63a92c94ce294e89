import { randomUUID } from 'node:crypto';
import { createDatabase } from '@/functions/src/database/database';
import { handlers } from '@/functions/src/handlers';
import { createCampus, type Campus } from '@/test/fixtures/campus';

/** Serves each call as a separate function instance would, so that only Firestore orders them. */
export async function createMultiInstanceCampus(): Promise<Campus> {
  const campus = await createCampus({ isClockFrozen: true });

  function call(caller, name, fields) {
    const dependencies = { ...campus.dependencies, db: createDatabase(campus.db.firestore) };
    return handlers[name](dependencies, caller.identity, {
      idempotencyKey: randomUUID(),
      ...fields,
    });
  }

  return { ...campus, call };
}
