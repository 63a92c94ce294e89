import { MINUTE_MS } from '@skaftin/domain/campusTime';
import { RefusalError } from '@skaftin/domain/refusals';
import { Timestamp } from 'firebase-admin/firestore';
import { getCollection, type Database, type Expiring } from '../database/database';
import type { Dependencies } from '../dependencies';

const MAX_ATTEMPT_COUNT = 5;
const WINDOW_MS = 15 * MINUTE_MS;

/** The failed and in-flight attempts for one student number. The window ends at `deleteAt`. */
interface AttemptCounter extends Expiring {
  attemptCount: number;
}

/** Counts an attempt before its password is checked, so that parallel guesses share the limit. */
export function reserveAttempt({ db, clock }: Dependencies, studentNumber: string): Promise<void> {
  const reference = getCounterReference(db, studentNumber);
  const now = clock.getNow();
  return db.firestore.runTransaction(async (transaction) => {
    const counter = (await transaction.get(reference)).data();
    if (!counter || counter.deleteAt.toMillis() <= now) {
      const deleteAt = Timestamp.fromMillis(now + WINDOW_MS);
      transaction.set(reference, { attemptCount: 1, deleteAt });
    } else if (counter.attemptCount < MAX_ATTEMPT_COUNT) {
      transaction.update(reference, { attemptCount: counter.attemptCount + 1 });
    } else {
      throw new RefusalError(
        'too_many_attempts',
        `studentNumber had ${MAX_ATTEMPT_COUNT} failed attempts within ${WINDOW_MS} ms`,
      );
    }
  });
}

/** Undoes one reservation. A reset would let anyone who claims the number erase failed guesses. */
export function releaseAttempt({ db }: Dependencies, studentNumber: string): Promise<void> {
  const reference = getCounterReference(db, studentNumber);
  return db.firestore.runTransaction(async (transaction) => {
    const attemptCount = (await transaction.get(reference)).data()?.attemptCount ?? 0;
    if (attemptCount > 0) transaction.update(reference, { attemptCount: attemptCount - 1 });
  });
}

function getCounterReference(db: Database, studentNumber: string) {
  return getCollection<AttemptCounter>(db.firestore, 'signInAttempts').doc(studentNumber);
}
