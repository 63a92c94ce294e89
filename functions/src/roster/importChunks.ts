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

/** Keeps a chunk under Firestore's 1 MiB document limit, and its transaction short. */
const IMPORT_CHUNK_SIZE = 500;
const CHUNK_TTL_MS = DAY_MS;
const WRITE_CONCURRENCY = 10;

export interface StudentChange {
  student: StudentFields;
  /** Only these are applied to a stored row, so a later edit of another field survives. */
  changedFields: EditableField[];
}

/** A preview stores its chunks, so that the phone never downloads or uploads the parsed rows. */
export type ImportChunk =
  { kind: 'changes'; changes: StudentChange[] } | { kind: 'absences'; studentNumbers: string[] };

export function getChunkReference({ db, callerId }: Call, chunkId: string) {
  const chunks = getCollection<ImportChunk & Expiring>(db.firestore, 'rosterImportChunks');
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

  return mapConcurrently(chunks, WRITE_CONCURRENCY, async (content) => {
    const chunkId = createHash('sha256').update(JSON.stringify(content)).digest('hex');
    await getChunkReference(call, chunkId).set({ ...content, deleteAt });
    return chunkId;
  });
}
