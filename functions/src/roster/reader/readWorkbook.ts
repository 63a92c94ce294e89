import type { CellObject } from '@e965/xlsx';
import { RosterFileError, type Table } from './rosterFile';

const ZIP_SIGNATURE = '504b0304';
/** The container of XLS files and of password-protected XLSX files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const MAX_EXPANDED_BYTES = 100 * 1024 * 1024;
/** A spreadsheet keeps 15 significant digits and replaces the rest with zeros. */
const MIN_ROUNDED_NUMBER = 1e15;

export function isWorkbook(bytes: Buffer): boolean {
  return [ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE].includes(getSignature(bytes));
}

/** Returns the visible sheets. */
export async function readWorkbook(bytes: Buffer): Promise<Table[]> {
  const workbook = await openWorkbook(bytes);
  return workbook.SheetNames.filter((_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden).map(
    (sheetName) => {
      const rows: CellObject[][] = workbook.Sheets[sheetName]?.['!data'] ?? [];
      return { sheetName, rows: rows.map((cells) => cells.map(getCellText)) };
    },
  );
}

async function openWorkbook(bytes: Buffer) {
  const { unzipSync } = await import('fflate');
  const { read } = await import('@e965/xlsx');

  let expandedBytes = 0;
  function checkEntrySize({ originalSize }: { originalSize: number }): false {
    expandedBytes += originalSize;
    if (expandedBytes <= MAX_EXPANDED_BYTES) return false;
    throw new RosterFileError('This workbook holds too much data. Save the roster sheet as CSV.');
  }

  try {
    // The filter selects no entry, so this reads the archive's directory and inflates nothing.
    if (getSignature(bytes) === ZIP_SIGNATURE) unzipSync(bytes, { filter: checkEntrySize });
    return read(bytes, { dense: true, cellFormula: false, cellHTML: false });
  } catch (error) {
    if (error instanceof RosterFileError) throw error;
    throw new RosterFileError(
      'This workbook is damaged or has a password. Save it again as XLSX or CSV, with no password.',
    );
  }
}

function getCellText({ v: value, w: displayedText = '', t: type }: CellObject): string {
  if (type === 'e') return displayedText;
  if (typeof value !== 'number') return String(value ?? '');
  if (value >= MIN_ROUNDED_NUMBER) return value.toExponential();
  // A format's leading zeros belong to an identifier; its separators and exponent do not.
  return /^[\w-]+$/.test(displayedText) ? displayedText : String(value);
}

function getSignature(bytes: Buffer): string {
  return bytes.toString('hex', 0, 4);
}
