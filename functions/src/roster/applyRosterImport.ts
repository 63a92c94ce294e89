import { EMPTY_IMPORT_RESULT, type RosterImportResult } from '@skaftin/domain/callables/roster';
import { formatQuantity } from '@skaftin/domain/money';
import { RefusalError } from '@skaftin/domain/refusals';
import { getChangedFields, type RosterRow, type StudentFields } from '@skaftin/domain/roster';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { defineMutation, type Mutation } from '../calls/defineMutation';
import { readExistingDocuments } from '../database/readDocuments';
import { getChunkReference, type StudentChange } from './importChunks';
import { describeConflict } from './importMessages';
import { findConflict, mergeImportedStudent, readRosterState } from './rosterState';
import { writeRosterRow } from './rosterWrites';
import { readLinkableAccounts, saveRosterRow } from './saveRosterRow';

export const applyRosterImport = defineMutation({
  name: 'applyRosterImport',
  roles: ['admin'],
  getReferences: (call) => ({ chunk: getChunkReference(call, call.request.chunkId) }),
  apply(mutation, { chunk }) {
    if (!chunk || chunk.deleteAt.toMillis() <= mutation.now) {
      throw new RefusalError('import_expired', "chunkId matches none of the caller's live chunks");
    }
    return chunk.kind === 'changes'
      ? applyChanges(mutation, chunk.changes)
      : removeDiningPlans(mutation, chunk.studentNumbers);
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

  const { addedCount, changedCount } = result;
  if (addedCount + changedCount > 0) {
    const summary = `Imported roster rows: ${addedCount} added, ${changedCount} changed`;
    recordAuditEvent(mutation, { category: 'roster', summary });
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
  if (rows.length > 0) {
    const summary = `Removed the dining plan of ${formatQuantity(rows.length, 'student')} not in the roster file`;
    recordAuditEvent(mutation, { category: 'roster', summary });
  }
  return { ...EMPTY_IMPORT_RESULT, removedPlanCount: rows.length };
}
