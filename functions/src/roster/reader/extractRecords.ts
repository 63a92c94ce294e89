import type { RosterColumn } from '@skaftin/domain/roster';
import { getMissingHeadings, parseHeader, type FileColumn, type Header } from './headings';
import { formatLocation, RosterFileError, type RowLocation, type Table } from './rosterFile';

const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\u2060\uFEFF\p{Bidi_Control}]/gu;
/** Exports protect leading zeros as `="0712"` or `'0712`. */
const TEXT_WRAPPER_PATTERN = /^=?"([^"]*)"$|^'(\w+)$/;
/** `6001000417.0`. With three zeros the point could separate thousands. */
const WHOLE_DECIMAL_PATTERN = /^(\d{1,15})[.,]00?$/;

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

function cleanCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(TEXT_WRAPPER_PATTERN, '$1$2')
    .replace(WHOLE_DECIMAL_PATTERN, '$1');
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
