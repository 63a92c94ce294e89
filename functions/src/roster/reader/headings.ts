import { ROSTER_HEADINGS, type RosterColumn } from '@skaftin/domain/roster';

/** `name` is the first name beside a surname column, and the full name otherwise. */
export type FileColumn = RosterColumn | 'name' | 'firstName' | 'surname';

/** The meaning of each column, by index. An unrecognised column is `undefined`. */
export type Header = (FileColumn | undefined)[];

export const HEADER_SEARCH_ROW_COUNT = 100;
const MIN_RECOGNISED_COLUMN_COUNT = 3;

const HEADING_PATTERNS: [FileColumn, RegExp][] = [
  ['studentNumber', /^stud(ent)?(number|num|no|nr|id)$/],
  ['fullName', /^(student)?fullnames?$|^name(and)?surname$/],
  ['name', /^(student)?names?$/],
  ['firstName', /^(first|given|fore)names?$/],
  ['surname', /^(sur|last|family)name$/],
  ['email', /^(student|university|campus)?email(address)?$/],
  ['residence', /^(residence|res|hostel)(name|hall)?$/],
  ['diningPlan', /^(dining|meal)?plan(name)?$/],
  ['cardCode', /^(student)?(card|barcode)(code|barcode|number|num|no|nr|id)?$/],
];

/** Returns `null` unless `cells` is a row of headings. */
export function parseHeader(cells: string[]): Header | null {
  const header = Array.from(cells, (cell = '') => findColumn(cell));
  const columns = new Set(header.filter((column) => column !== undefined));
  return columns.size >= MIN_RECOGNISED_COLUMN_COUNT ? header : null;
}

export function hasHeader(rows: string[][]): boolean {
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT).some((cells) => parseHeader(cells) !== null);
}

export function getMissingHeadings(header: Header): string[] {
  const columns = new Set(header);
  if (columns.has('name') || (columns.has('firstName') && columns.has('surname'))) {
    columns.add('fullName');
  }
  return (['studentNumber', 'fullName', 'email', 'residence', 'diningPlan'] as const)
    .filter((column) => !columns.has(column))
    .map((column) => ROSTER_HEADINGS[column]);
}

function findColumn(heading: string): FileColumn | undefined {
  const key = heading
    .toLowerCase()
    .replace(/#\s*$/, 'number')
    .replace(/\((optional|required|s)\)|[^a-z0-9]/g, '');
  return HEADING_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0];
}
