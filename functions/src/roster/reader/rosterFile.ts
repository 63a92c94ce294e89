/** A CSV file or one worksheet. `rows` and its cells are sparse where a worksheet is empty. */
export interface Table {
  sheetName: string | null;
  rows: string[][];
}

export interface RowLocation {
  /** Counts from 1, as a spreadsheet does. */
  rowNumber: number;
  /** `null` unless several sheets hold students. */
  sheetName: string | null;
}

interface FileStudent {
  studentNumber: string;
  fullName: string;
  email: string;
  residence: string;
  diningPlan: string;
  cardCode: string | null;
}

export interface FileRow {
  location: RowLocation;
  student: FileStudent;
}

/** `message` tells the admin the cause and the fix. */
export interface RowError {
  location: RowLocation;
  message: string;
}

/** A fault that makes the whole file unusable. `message` tells the admin the cause and the fix. */
export class RosterFileError extends Error {
  override readonly name = 'RosterFileError';
  readonly rowNumber: number;

  constructor(message: string, rowNumber = 1) {
    super(message);
    this.rowNumber = rowNumber;
  }
}

/** Returns `12`, or `12 of "Protea House"` in a workbook with several sheets of students. */
export function formatLocation({ rowNumber, sheetName }: RowLocation): string {
  return sheetName === null ? String(rowNumber) : `${rowNumber} of "${sheetName}"`;
}
