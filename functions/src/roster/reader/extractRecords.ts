import type { RosterColumn } from '@skaftin/domain/roster';
import { getMissingHeadings, parseHeader, type FileColumn, type Header } from './headings';
import { formatLocation, RosterFileError, type RowLocation, type Table } from './rosterFile';

/** One row under a header, before validation. */
export interface FileRecord {
  location: RowLocation;
  cells: string[];
  values: Record<RosterColumn, string>;
  /** The different values of columns that share a heading. */
  conflictingValues: string[] | undefined;
}

/** Skips title rows and empty rows. A later header replaces the earlier one. */
export function* extractRecords({ sheetName, rows }: Table): Generator<FileRecord> {
  let header: Header | null = null;
  for (const [index, rawCells = []] of rows.entries()) {
    const cells = rawCells.map(cleanCell);
    if (cells.every((cell) => cell === '')) continue;
    const location = { rowNumber: index + 1, sheetName };
    const newHeader = parseHeader(cells);
    if (newHeader) header = requireColumns(newHeader, location);
    else if (header) yield createRecord(header, cells, location);
  }
}

/** Also removes the `'0712` and `="0712"` wrappers with which exports protect leading zeros. */
function cleanCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$|^'(\w+)$/, '$1$2');
}

function requireColumns(header: Header, location: RowLocation): Header {
  const missingHeadings = getMissingHeadings(header);
  if (missingHeadings.length === 0) return header;
  throw new RosterFileError(
    `Add the missing columns to row ${formatLocation(location)}: ${missingHeadings.join(', ')}.`,
    location.rowNumber,
  );
}

function createRecord(header: Header, cells: string[], location: RowLocation): FileRecord {
  const texts: Partial<Record<FileColumn, string>> = {};
  let conflictingValues: string[] | undefined;
  header.forEach((column, index) => {
    const cell = cells[index];
    if (!column || !cell) return;
    const firstCell = (texts[column] ??= cell);
    if (firstCell.toLowerCase() !== cell.toLowerCase()) conflictingValues = [firstCell, cell];
  });

  const { studentNumber = '', email = '', residence = '', diningPlan = '', cardCode = '' } = texts;
  const fullName =
    texts.fullName ?? [texts.firstName ?? texts.name, texts.surname].join(' ').trim();
  const values = { studentNumber, fullName, email, residence, diningPlan, cardCode };
  return { location, cells, values, conflictingValues };
}
