import { createHash } from 'node:crypto';
import type { CallableResponse, MutationName } from '@skaftin/domain/callables';
import { DAY_MS, type EpochMs } from '@skaftin/domain/campusTime';
import { RefusalError } from '@skaftin/domain/refusals';
import stringify from 'fast-json-stable-stringify';
import { Timestamp } from 'firebase-admin/firestore';
import { getCollection, type Database, type Expiring } from '../database/database';
import { deleteDocuments } from '../database/pagedQueries';
import type { Call } from './call';

const IDEMPOTENCY_RECORD_TTL_MS = 30 * DAY_MS;

interface CompletedRecord<Response> {
  status: 'completed';
  requestHash: string;
  response: Response;
  /** The user whose personal details `response` holds. */
  subjectId: string | null;
}

type IdempotencyRecord<Response> = Expiring & (CompletedRecord<Response> | { status: 'voided' });

/**
 * The id is a hash, so `idempotencyKey` is stored nowhere. That makes it a secret salt for
 * `requestHash`, which could otherwise reveal an account number by brute force.
 */
export function getIdempotencyReference<Name extends MutationName>(
  { db, callerId }: Call,
  name: Name,
  idempotencyKey: string,
) {
  const records = getRecordCollection<CallableResponse<Name>>(db);
  return records.doc(hashValue([callerId, name, idempotencyKey]));
}

export function createCompletedRecord<Response>(
  { request, now }: Call,
  response: Response,
  subjectId: string | null,
): IdempotencyRecord<Response> {
  return {
    status: 'completed',
    requestHash: hashValue(request),
    response,
    subjectId,
    deleteAt: getDeleteAt(now),
  };
}

/** A voided record makes a request that is still in flight fail instead of commit. */
export function createVoidedRecord(now: EpochMs): IdempotencyRecord<never> {
  return { status: 'voided', deleteAt: getDeleteAt(now) };
}

export function replayResponse<Response>(
  record: IdempotencyRecord<Response>,
  request: unknown,
): Response {
  if (record.status === 'voided') {
    throw new RefusalError(
      'idempotency_key_voided',
      'idempotencyKey was voided by an outcome lookup',
    );
  }
  if (record.requestHash !== hashValue(request)) {
    throw new RefusalError('idempotency_key_reused', 'idempotencyKey was used with other fields');
  }
  return record.response;
}

export function deleteSubjectRecords(db: Database, subjectId: string): Promise<void> {
  return deleteDocuments(getRecordCollection(db).where('subjectId', '==', subjectId));
}

function getRecordCollection<Response>(db: Database) {
  return getCollection<IdempotencyRecord<Response>>(db.firestore, 'idempotencyRecords');
}

function getDeleteAt(now: EpochMs): Timestamp {
  return Timestamp.fromMillis(now + IDEMPOTENCY_RECORD_TTL_MS);
}

function hashValue(value: unknown): string {
  return createHash('sha256').update(stringify(value)).digest('hex');
}
