import { createHash } from 'node:crypto';
import type { CallableResponse, MutationName } from '@skaftin/domain/callables';
import { DAY_MS, type EpochMs } from '@skaftin/domain/campusTime';
import { RefusalError } from '@skaftin/domain/refusals';
import stringify from 'fast-json-stable-stringify';
import { Timestamp } from 'firebase-admin/firestore';
import { getCollection, type Expiring } from '../database/database';
import type { Call } from './call';

export const IDEMPOTENCY_RECORD_TTL_MS = 30 * DAY_MS;

export type IdempotencyRecord<Response> = Expiring &
  ({ status: 'completed'; requestHash: string; response: Response } | { status: 'voided' });

/**
 * The id is a hash, so `idempotencyKey` is stored nowhere. That makes it a secret salt for
 * `requestHash`, which could otherwise reveal an account number by brute force.
 */
export function getIdempotencyReference<Name extends MutationName>(
  { db, callerId }: Call,
  name: Name,
  idempotencyKey: string,
) {
  const records = getCollection<IdempotencyRecord<CallableResponse<Name>>>(
    db.firestore,
    'idempotencyRecords',
  );
  return records.doc(hashValue([callerId, name, idempotencyKey]));
}

export function createCompletedRecord<Response>(
  { request, now }: Call,
  response: Response,
): IdempotencyRecord<Response> {
  return {
    status: 'completed',
    requestHash: hashValue(request),
    response,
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

function getDeleteAt(now: EpochMs): Timestamp {
  return Timestamp.fromMillis(now + IDEMPOTENCY_RECORD_TTL_MS);
}

function hashValue(value: unknown): string {
  return createHash('sha256').update(stringify(value)).digest('hex');
}
