import { RefusalError } from '@skaftin/domain/refusals';
import { getChangedFields } from '@skaftin/domain/roster';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { defineMutation } from '../calls/defineMutation';
import { FIELD_LABELS } from '../roster/importMessages';
import {
  createConflictRefusal,
  findConflict,
  mergeStudent,
  readRosterState,
} from '../roster/rosterState';
import { readLinkableAccounts, saveRosterRow } from '../roster/saveRosterRow';

export const saveStudent = defineMutation({
  name: 'saveStudent',
  roles: ['admin'],
  getReferences: () => ({}),
  async apply(mutation) {
    const { isNew, idempotencyKey, ...student } = mutation.request;
    const { studentNumber } = student;
    const linkableAccounts = await readLinkableAccounts(mutation, [student.email]);
    const state = await readRosterState(mutation, [student]);

    const stored = state.rows.get(studentNumber);
    if (isNew && stored) {
      throw new RefusalError('student_number_taken', 'studentNumber matches a roster row', {
        field: 'studentNumber',
      });
    }
    if (!isNew && !stored) {
      throw new RefusalError('not_found', 'studentNumber matches no roster row');
    }

    const row = mergeStudent(stored, student);
    const conflict = findConflict(state, row);
    if (conflict) throw createConflictRefusal(conflict);

    const changedLabels = getChangedFields(stored, row).map((field) => FIELD_LABELS[field]);
    if (changedLabels.length === 0) return {};

    saveRosterRow(mutation, { stored, row, linkableAccounts });
    const summary = isNew
      ? 'Added a student'
      : `Changed a student's ${changedLabels.join(', ').toLowerCase()}`;
    recordAuditEvent(mutation, { category: 'roster', summary, studentNumber });
    return {};
  },
});
