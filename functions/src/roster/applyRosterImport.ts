import { EMPTY_IMPORT_RESULT, type RosterImportResult } from '@skaftin/domain/callables/roster';
import { RefusalError } from '@skaftin/domain/refusals';
import { getChangedFields, type RosterRow, type StudentFields } from '@skaftin/domain/roster';
import { defineMutation, type Mutation } from '../calls/defineMutation';
import { readDocuments, readExistingDocuments } from '../database/readDocuments';
import { auditImportedChunk } from './importAudit';
import { getChunkReference, type StudentChange } from './importChunks';
import { describeConflict } from './importMessages';
import { findConflict, mergeImportedStudent, readRosterState } from './rosterState';
import { writeRosterRow } from './rosterWrites';
import { readLinkableAccounts, saveRosterRow } from './saveRosterRow';

export const applyRosterImport = defineMutation({
  name: 'applyRosterImport',
  roles: ['admin'],
  getReferences: (call) => ({ chunk: getChunkReference(call, call.request.chunkId) }),
  async apply(mutation, { chunk }) {
    if (!chunk || chunk.deleteAt.toMillis() <= mutation.now) {
      throw new RefusalError('import_expired', "chunkId matches none of the caller's live chunks");
    }

    const { auditEvent } = await readDocuments(mutation, {
      auditEvent: mutation.db.auditEvents.doc(chunk.importId),
    });
    const result =
      chunk.kind === 'changes'
        ? await applyChanges(mutation, chunk.changes)
        : await removeDiningPlans(mutation, chunk.studentNumbers);
    auditImportedChunk(mutation, chunk.importId, result, auditEvent?.importTotals);
    return result;
  },
});

/** Checks `changes` against the stored roster again. The reader has already made them distinct. */
async function applyChanges(mutation: Mutation, changes: StudentChange[]) {
  const students = changes.map(({ student }) => student);
  const emails = students.map(({ email }) => email);
  const linkableAccounts = await readLinkableAccounts(mutation, emails);
  const state = await readRosterState(mutation, students);
  const result: RosterImportResult = { ...EMPTY_IMPORT_RESULT, skipped: [] };

  for (const change of changes) {
    const stored = state.rows.get(change.student.studentNumber);
    const row = mergeImportedStudent(state, applyChangedFields(stored, change));
    const conflict = findConflict(state, row);
    if (conflict) {
      result.skipped.push({ title: row.fullName, detail: describeConflict(conflict, row) });
    } else if (getChangedFields(stored, row).length > 0) {
      const { isNewlyLinked } = saveRosterRow(mutation, { stored, row, linkableAccounts });
      result[stored ? 'changedCount' : 'addedCount'] += 1;
      if (isNewlyLinked) result.linkedCount += 1;
    }
  }

  return result;
}

function applyChangedFields(
  stored: RosterRow | undefined,
  { student, changedFields }: StudentChange,
): StudentFields {
  const changedValues = Object.fromEntries(changedFields.map((field) => [field, student[field]]));
  return { ...(stored ?? student), ...changedValues };
}

async function removeDiningPlans(mutation: Mutation, studentNumbers: string[]) {
  const references = studentNumbers.map((id) => mutation.db.roster.doc(id));
  const storedRows = await readExistingDocuments(mutation, references);
  const rows = storedRows.filter((row) => row.diningPlanId !== null);

  for (const row of rows) writeRosterRow(mutation, { ...row, diningPlanId: null });
  return { ...EMPTY_IMPORT_RESULT, removedPlanCount: rows.length };
}
