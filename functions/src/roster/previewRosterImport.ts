import type { PreviewItem, RosterPreview } from '@skaftin/domain/callables/roster';
import { getChangedFields, type RosterRow } from '@skaftin/domain/roster';
import type { Call } from '../calls/call';
import { defineQuery } from '../calls/defineQuery';
import { createAbsenceChunks, createChangeChunks, storeChunks } from './importChunks';
import { describeChanges, describeStudent } from './importMessages';
import { readRosterFile, type RosterFile } from './reader/readRosterFile';
import { formatLocation, RosterFileError, type RowError } from './reader/rosterFile';
import { readWholeRoster } from './readWholeRoster';
import { resolveFileRows } from './resolveFileRows';

const MAX_LISTED_ITEM_COUNT = 500;

export const previewRosterImport = defineQuery({
  name: 'previewRosterImport',
  roles: ['admin'],
  async run(call) {
    try {
      const file = await readRosterFile(Buffer.from(call.request.fileBase64, 'base64'));
      return { preview: await createPreview(call, file), fileError: null };
    } catch (error) {
      if (!(error instanceof RosterFileError)) throw error;
      return { preview: null, fileError: error.message };
    }
  },
});

async function createPreview(call: Call, file: RosterFile): Promise<RosterPreview> {
  const state = await readWholeRoster(call.db);
  const { rows, errors } = resolveFileRows(state, file.rows);
  const getStored = (row: RosterRow) => state.rows.get(row.studentNumber);
  const hasChanges = (row: RosterRow) => getChangedFields(getStored(row), row).length > 0;

  function createStudentItem(row: RosterRow): PreviewItem {
    const stored = getStored(row);
    const detail =
      stored && hasChanges(row) ? describeChanges(state, stored, row) : describeStudent(state, row);
    return { title: row.fullName, detail };
  }

  const newRows = rows.filter((row) => !getStored(row));
  const changedRows = rows.filter((row) => getStored(row) && hasChanges(row));
  const unchangedRows = rows.filter((row) => !hasChanges(row));
  const absentRows = [...state.rows.values()].filter((row) => isAbsent(row, file));
  return {
    categories: {
      new: createCategory(newRows, createStudentItem),
      changed: createCategory(changedRows, createStudentItem),
      unchanged: createCategory(unchangedRows, createStudentItem),
      absent: createCategory(absentRows, createStudentItem),
      invalid: createCategory([...file.errors, ...errors].sort(compareErrors), createErrorItem),
    },
    chunkIds: await storeChunks(call, createChangeChunks(state, rows.filter(hasChanges))),
    absentChunkIds: await storeChunks(call, createAbsenceChunks(absentRows)),
  };
}

/** A student without a plan has nothing to lose, and one whose row is invalid is not absent. */
function isAbsent({ studentNumber, email, diningPlanId }: RosterRow, file: RosterFile): boolean {
  const isInFile = file.cellTexts.has(studentNumber.toLowerCase()) || file.cellTexts.has(email);
  return diningPlanId !== null && !isInFile;
}

function createCategory<Entry>(entries: Entry[], createItem: (entry: Entry) => PreviewItem) {
  return { count: entries.length, items: entries.slice(0, MAX_LISTED_ITEM_COUNT).map(createItem) };
}

function createErrorItem({ location, message }: RowError): PreviewItem {
  return { title: `Row ${formatLocation(location)}`, detail: message };
}

function compareErrors({ location: first }: RowError, { location: second }: RowError): number {
  const sheetOrder = (first.sheetName ?? '').localeCompare(second.sheetName ?? '');
  return sheetOrder || first.rowNumber - second.rowNumber;
}
