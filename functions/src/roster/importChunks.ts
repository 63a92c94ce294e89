import { createHash } from 'node:crypto';
import { DAY_MS } from '@skaftin/domain/campusTime';
import {
  getChangedFields,
  type EditableField,
  type RosterRow,
  type StudentFields,
} from '@skaftin/domain/roster';
import { Timestamp } from 'firebase-admin/firestore';
import { splitIntoChunks } from '../arrays';
import type { Call } from '../calls/call';
import { getCollection, type Expiring } from '../database/database';
import type { RosterState } from './rosterState';

/** Keeps a chunk under Firestore's 1 MiB document limit, and its transaction short. */
const IMPORT_CHUNK_SIZE = 500;
const CHUNK_TTL_MS = DAY_MS;
const MAX_CONCURRENT_WRITE_COUNT = 10;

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
  const groups = splitIntoChunks(allChanges, IMPORT_CHUNK_SIZE);
  return groups.map((changes) => ({ kind: 'changes', changes }));
}

export function createAbsenceChunks(rows: RosterRow[]): ImportChunk[] {
  return splitIntoChunks(rows, IMPORT_CHUNK_SIZE).map((group) => ({
    kind: 'absences',
    studentNumbers: group.map((row) => row.studentNumber),
  }));
}

/** Returns the ids of `chunks`. An id is a hash of the content, so a repeated preview adds nothing. */
export async function storeChunks(call: Call, chunks: ImportChunk[]): Promise<string[]> {
  const deleteAt = Timestamp.fromMillis(call.now + CHUNK_TTL_MS);

  async function storeChunk(chunk: ImportChunk): Promise<string> {
    const chunkId = createHash('sha256').update(JSON.stringify(chunk)).digest('hex');
    await getChunkReference(call, chunkId).set({ ...chunk, deleteAt });
    return chunkId;
  }

  const chunkIds: string[] = [];
  for (const group of splitIntoChunks(chunks, MAX_CONCURRENT_WRITE_COUNT)) {
    chunkIds.push(...(await Promise.all(group.map(storeChunk))));
  }
  return chunkIds;
}
