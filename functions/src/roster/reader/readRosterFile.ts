import { FILE_TOO_LARGE_MESSAGE } from '@skaftin/domain/callables/roster';
import { formatCount } from '@skaftin/domain/money';
import {
  MAX_ROSTER_FILE_BYTES,
  MAX_ROSTER_ROW_COUNT,
  ROSTER_HEADINGS,
} from '@skaftin/domain/roster';
import { extractRecords, type FileRecord } from './extractRecords';
import { findDuplicates } from './findDuplicates';
import { suggestsWrongCodePage } from './garbledText';
import { hasHeader } from './headings';
import { decodeText, parseCsv } from './readCsv';
import { isWorkbook, readWorkbook } from './readWorkbook';
import { RosterFileError, type FileRow, type RowError, type Table } from './rosterFile';
import { validateRecord } from './validateRecord';

export interface RosterFile {
  rows: FileRow[];
  errors: RowError[];
  /** Every cell under a header, in lowercase. It also identifies the students of invalid rows. */
  cellTexts: Set<string>;
}

/**
 * Reads a CSV file or workbook without a database, or throws a `RosterFileError`. The parsing
 * libraries are imported on demand, so that admission and payment instances never load them.
 */
export async function readRosterFile(bytes: Buffer): Promise<RosterFile> {
  checkFileSize(bytes.length);
  const { tables, isCodePageAssumed } = await readTables(bytes);
  const records = collectRecords(tables);
  const isCodePageWrong =
    isCodePageAssumed &&
    records.some(({ values }) => Object.values(values).some(suggestsWrongCodePage));

  const validated = records.map((record) => validateRecord(record, isCodePageWrong));
  const duplicates = findDuplicates(validated.filter(isFileRow));
  const results = validated.map((row) => (isFileRow(row) ? (duplicates.get(row) ?? row) : row));
  return {
    rows: results.filter(isFileRow),
    errors: results.filter((result) => 'message' in result),
    cellTexts: new Set(records.flatMap(({ cells }) => cells.map((cell) => cell.toLowerCase()))),
  };
}

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_ROSTER_FILE_BYTES) throw new RosterFileError(FILE_TOO_LARGE_MESSAGE);
}

async function readTables(bytes: Buffer) {
  if (isWorkbook(bytes)) return { tables: await readWorkbook(bytes), isCodePageAssumed: false };
  const { text, isCodePageAssumed } = await decodeText(bytes);
  return { tables: await parseCsv(text), isCodePageAssumed };
}

function collectRecords(tables: Table[]): FileRecord[] {
  const rosterTables = tables.filter(({ rows }) => hasHeader(rows));
  if (rosterTables.length === 0) {
    const headings = Object.values(ROSTER_HEADINGS).join(', ');
    throw new RosterFileError(
      `We couldn't find the column headings. Use a CSV or XLSX file with these: ${headings}.`,
    );
  }

  const records: FileRecord[] = [];
  for (const { sheetName, rows } of rosterTables) {
    const table = { sheetName: rosterTables.length > 1 ? sheetName : null, rows };
    for (const record of extractRecords(table)) {
      if (records.length === MAX_ROSTER_ROW_COUNT) {
        throw new RosterFileError(
          `This file has more than ${formatCount(MAX_ROSTER_ROW_COUNT)} rows. Split it into smaller files.`,
          record.location.rowNumber,
        );
      }
      records.push(record);
    }
  }
  if (records.length === 0) {
    throw new RosterFileError('This file has no students. Add them under the headings.');
  }
  return records;
}

function isFileRow(result: FileRow | RowError): result is FileRow {
  return 'student' in result;
}
