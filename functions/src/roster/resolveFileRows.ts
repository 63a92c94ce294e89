import { normaliseName } from '@skaftin/domain/campus';
import type { RosterRow } from '@skaftin/domain/roster';
import { describeConflict, FIELD_LABELS } from './importMessages';
import { formatLocation, type FileRow, type RowError, type RowLocation } from './reader/rosterFile';
import { findConflict, mergeImportedStudent, type RosterState } from './rosterState';

interface ResolvedRow {
  location: RowLocation;
  row: RosterRow;
}

/** Checks `fileRows` against the campus. Returns the roster rows as they would be stored. */
export function resolveFileRows(state: RosterState, fileRows: FileRow[]) {
  const residenceIdByName = indexIdsByName(state.residences);
  const planIdByName = indexIdsByName(state.diningPlans);
  const resolvedRows: ResolvedRow[] = [];
  const nameErrors: RowError[] = [];

  for (const { location, student } of fileRows) {
    const { residence, diningPlan, ...fields } = student;
    const residenceId = residenceIdByName.get(normaliseName(residence));
    const diningPlanId = planIdByName.get(normaliseName(diningPlan));
    if (residenceId && diningPlanId) {
      const row = mergeImportedStudent(state, { ...fields, residenceId, diningPlanId });
      resolvedRows.push({ location, row });
    } else {
      const subject = residenceId ? `dining plan "${diningPlan}"` : `residence "${residence}"`;
      nameErrors.push({
        location,
        message: `Unknown ${subject}. Correct it, or add it in Settings.`,
      });
    }
  }

  const conflictErrors = findConflictErrors(state, resolvedRows);
  return {
    rows: resolvedRows.map(({ row }) => row).filter((row) => !conflictErrors.has(row)),
    errors: [...nameErrors, ...conflictErrors.values()],
  };
}

/**
 * When a row takes an email or card that its owner's row gives up, both rows are refused. Applying
 * only the owner's would revoke that card, and give a second import of the file another result.
 */
function findConflictErrors(state: RosterState, resolvedRows: ResolvedRow[]) {
  const resolvedByNumber = new Map(resolvedRows.map((entry) => [entry.row.studentNumber, entry]));
  const errors = new Map<RosterRow, RowError>();

  for (const { location, row } of resolvedRows) {
    const conflict = findConflict(state, row);
    if (!conflict) continue;
    errors.set(row, { location, message: describeConflict(conflict, row) });

    const { field } = conflict;
    const owner = 'ownerNumber' in conflict && resolvedByNumber.get(conflict.ownerNumber);
    if (owner && owner.row[field] !== row[field] && !errors.has(owner.row)) {
      const message = `Row ${formatLocation(location)} gives this student's ${FIELD_LABELS[field].toLowerCase()} to someone else. Make that change in People first.`;
      errors.set(owner.row, { location: owner.location, message });
    }
  }
  return errors;
}

function indexIdsByName(entries: Map<string, { name: string }>): Map<string, string> {
  return new Map([...entries].map(([id, { name }]) => [normaliseName(name), id]));
}
