import { ROSTER_HEADINGS } from '@skaftin/domain/roster';
import { formatLocation, type FileRow, type RowError } from './rosterFile';

/** Returns an error for every row that shares a value, because any one of them may be the wrong one. */
export function findDuplicates(rows: FileRow[]): Map<FileRow, RowError> {
  const errors = new Map<FileRow, RowError>();

  function addError(row: FileRow, otherRow: FileRow, description: string): void {
    if (errors.has(row)) return;
    const message = `Duplicate ${description}: it is also in row ${formatLocation(otherRow.location)}. Correct or remove one of them.`;
    errors.set(row, { location: row.location, message });
  }

  for (const column of ['studentNumber', 'email', 'cardCode'] as const) {
    const firstRowByValue = new Map<string, FileRow>();
    for (const row of rows) {
      const value = row.student[column];
      if (value === null) continue;
      const firstRow = firstRowByValue.get(value);
      if (firstRow) {
        const description = `${ROSTER_HEADINGS[column].toLowerCase()} ${value}`;
        addError(firstRow, row, description);
        addError(row, firstRow, description);
      } else {
        firstRowByValue.set(value, row);
      }
    }
  }
  return errors;
}
