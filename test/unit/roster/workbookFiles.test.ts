import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import {
  CLEAN_ROWS,
  createSheet,
  createWorkbookFile,
  EXPECTED_STUDENTS,
  readStudents,
} from '@/test/fixtures/rosterFiles';

const [HEADER, FIRST_ROW, SECOND_ROW] = CLEAN_ROWS;
const EXPECTED_RESULT = { students: EXPECTED_STUDENTS, errors: [] };

function createRosterWorkbook(cells = {}) {
  return createWorkbookFile({ Roster: createSheet(CLEAN_ROWS, cells) });
}

test.each(['xlsx', 'xls', 'ods'])('reads an %s file', async (bookType) => {
  const file = createWorkbookFile({ Roster: createSheet() }, { bookType });

  expect(await readStudents(file)).toEqual(EXPECTED_RESULT);
});

test.each([
  ['a number that Excel displays in scientific notation', { F2: { t: 'n', v: 600100041712 } }],
  ['a number with thousands separators', { F2: { t: 'n', v: 600100041712, z: '#,##0.00' } }],
  ['a zero-padded number', { A3: { t: 'n', v: 845120, z: '0000000' } }],
  [
    'a hyperlink',
    { C2: { t: 's', v: 'helene@campus.example', l: { Target: 'mailto:old@campus.example' } } },
  ],
  ['a formula', { B2: { t: 's', v: 'Hélène Rossouw', f: 'H2&" "&I2' } }],
])('reads the value of %s', async (_, cells) => {
  expect(await readStudents(createRosterWorkbook(cells))).toEqual(EXPECTED_RESULT);
});

test('joins the runs of rich text', async () => {
  const entries = unzipSync(createRosterWorkbook());
  const richText = '<r><t xml:space="preserve">Anika </t></r><r><rPr><b/></rPr><t>Botha</t></r>';
  const xml = strFromU8(entries['xl/sharedStrings.xml']).replace('<t>Hélène Rossouw</t>', richText);

  const { students } = await readStudents(
    zipSync({ ...entries, 'xl/sharedStrings.xml': strToU8(xml) }),
  );

  expect(students[0].fullName).toBe('Anika Botha');
});

test.each([
  ['a cover sheet', { Cover: createSheet([['Residence list']]), Roster: createSheet() }],
  [
    'a sheet per residence',
    { Protea: createSheet([HEADER, FIRST_ROW]), Aloe: createSheet([HEADER, SECOND_ROW]) },
  ],
  [
    'empty rows and columns before the table',
    { Roster: createSheet([[], [], ...CLEAN_ROWS.map((cells) => [null, ...cells])]) },
  ],
])('reads a workbook with %s', async (_, sheets) => {
  expect(await readStudents(createWorkbookFile(sheets))).toEqual(EXPECTED_RESULT);
});

test('ignores a hidden sheet', async () => {
  const file = createWorkbookFile(
    { Old: createSheet(), Roster: createSheet() },
    { hiddenSheetName: 'Old' },
  );

  expect(await readStudents(file)).toEqual(EXPECTED_RESULT);
});

test('names the other sheet of a duplicate', async () => {
  const file = createWorkbookFile({
    Protea: createSheet(),
    Aloe: createSheet([HEADER, SECOND_ROW]),
  });

  expect((await readStudents(file)).errors[0]).toContain('also in row 2 of "Aloe"');
});

test.each([
  [
    'a number that has lost digits',
    { t: 'n', v: 6001000417123450 },
    '2: "6.00100041712345e+15" was reformatted',
  ],
  ['a failed formula', { t: 'e', v: 0x2a, w: '#N/A' }, '2: "#N/A" is a formula error'],
])('refuses a card code that is %s', async (_, cell, expectedMessage) => {
  const { errors } = await readStudents(createRosterWorkbook({ F2: cell }));

  expect(errors).toEqual([expect.stringContaining(expectedMessage)]);
});

test('refuses a truncated workbook', async () => {
  const file = createRosterWorkbook().subarray(0, 2000);

  await expect(readStudents(file)).rejects.toThrow('damaged or has a password');
});

test('refuses a small workbook that expands past 100 MB', async () => {
  const file = zipSync(
    { 'xl/worksheets/sheet1.xml': new Uint8Array(101 * 1024 * 1024) },
    { level: 1 },
  );

  await expect(readStudents(file)).rejects.toThrow('holds too much data');
});
