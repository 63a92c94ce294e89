import { createHash } from 'node:crypto';
import { DAY_MS } from '@skaftin/domain/campusTime';
import {
  getChangedFields,
  type EditableField,
  type RosterRow,
  type StudentFields,
} from '@skaftin/domain/roster';
import { chunk } from 'es-toolkit/array';
import { Timestamp } from 'firebase-admin/firestore';
import type { Call } from '../calls/call';
import { getCollection, type Expiring } from '../database/database';
import { mapConcurrently } from '../database/mapConcurrently';
import type { RosterState } from './rosterState';

/**
 * Firestore limits a commit to 10 MiB including index entries, and each search term of a row adds
 * two. A row with a long name takes about 20 KiB. The emulator does not enforce this limit.
 */
const IMPORT_CHUNK_SIZE = 250;
const CHUNK_TTL_MS = DAY_MS;
const WRITE_CONCURRENCY = 10;

export interface StudentChange {
  student: StudentFields;
  /** Only these are applied to a stored row, so a later edit of another field survives. */
  changedFields: EditableField[];
}

/** A preview stores its chunks, so that the phone never downloads or uploads the parsed rows. */
type ImportChunk =
  { kind: 'changes'; changes: StudentChange[] } | { kind: 'absences'; studentNumbers: string[] };

type StoredChunk = ImportChunk & Expiring & { importId: string };

export function getChunkReference({ db, callerId }: Call, chunkId: string) {
  const chunks = getCollection<StoredChunk>(db.firestore, 'rosterImportChunks');
  return chunks.doc(`${callerId}_${chunkId}`);
}

export function createChangeChunks(state: RosterState, rows: RosterRow[]): ImportChunk[] {
  const allChanges = rows.map(({ userId, unlinkedDate, ...student }) => ({
    student,
    changedFields: getChangedFields(state.rows.get(student.studentNumber), student),
  }));
  return chunk(allChanges, IMPORT_CHUNK_SIZE).map((changes) => ({ kind: 'changes', changes }));
}

export function createAbsenceChunks(rows: RosterRow[]): ImportChunk[] {
  return chunk(rows, IMPORT_CHUNK_SIZE).map((group) => ({
    kind: 'absences',
    studentNumbers: group.map((row) => row.studentNumber),
  }));
}

/** Returns the ids of `chunks`. An id is a hash of the content, so a repeated preview adds nothing. */
export async function storeChunks(call: Call, chunks: ImportChunk[]): Promise<string[]> {
  const deleteAt = Timestamp.fromMillis(call.now + CHUNK_TTL_MS);
  const importId = hashJson([call.callerId, call.now, chunks.map(hashJson)]);
  return mapConcurrently(chunks, WRITE_CONCURRENCY, async (content) => {
    const chunkId = hashJson(content);
    await getChunkReference(call, chunkId).set({ ...content, importId, deleteAt });
    return chunkId;
  });
}

function hashJson(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex');
}
