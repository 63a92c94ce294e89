import { encode } from 'iconv-lite';
import {
  CLEAN_CSV,
  CLEAN_ROWS,
  EXPECTED_STUDENTS,
  readStudents,
} from '@/test/fixtures/rosterFiles';

const [HEADER, FIRST_ROW, SECOND_ROW] = CLEAN_ROWS;
const SEMICOLON_CSV = CLEAN_CSV.replaceAll(',', ';');

function formatRows(rows) {
  return rows.map((cells) => cells.join(',')).join('\n');
}

function splitNames(headings) {
  return CLEAN_CSV.replace('Full name', headings).replace(/(Hélène|Daniël) /g, '$1,');
}

test.each([
  ['UTF-8', CLEAN_CSV],
  ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
  ['decomposed accents', CLEAN_CSV.normalize('NFD')],
  ['Windows-1252 and semicolons', encode(SEMICOLON_CSV, 'windows-1252')],
  ['a curly apostrophe in Windows-1252', encode(CLEAN_CSV.replace("'", '’'), 'windows-1252')],
  ['UTF-16LE and tabs', encode(CLEAN_CSV.replaceAll(',', '\t'), 'utf-16le', { addBOM: true })],
  ['UTF-16BE', encode(CLEAN_CSV, 'utf-16be', { addBOM: true })],
  ['a sep= line', `sep=;\r\n${SEMICOLON_CSV}`],
  ['Mac line ends', CLEAN_CSV.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN_CSV.replace('\n', '\r\n')],
  ['a title that contains another delimiter', `Residences, first term, 2027\n\n${SEMICOLON_CSV}`],
  ['empty rows', formatRows([HEADER, [], FIRST_ROW, ['', ' ', ''], SECOND_ROW])],
  ['a repeated header', formatRows([HEADER, FIRST_ROW, HEADER, SECOND_ROW])],
  [
    'a reordered second header',
    formatRows([HEADER, FIRST_ROW, HEADER.toReversed(), SECOND_ROW.toReversed()]),
  ],
  [
    'an extra column',
    formatRows([
      ['Parent email', ...HEADER],
      ['a@b.example', ...FIRST_ROW],
      ['', ...SECOND_ROW],
    ]),
  ],
  ['a repeated column', formatRows(CLEAN_ROWS.map((cells) => [...cells, cells[2]]))],
  [
    'padded and quoted cells',
    formatRows(CLEAN_ROWS.map((cells) => cells.map((cell) => ` "${cell}"`))),
  ],
  ['no-break spaces', CLEAN_CSV.replaceAll(' ', '\u00A0')],
  [
    'other spellings of the headings',
    CLEAN_CSV.replace('Student number', 'STUDENT_NO.').replace('Dining', 'Meal'),
  ],
  ['First name and Surname columns', splitNames('First name,Surname')],
  ['Name and Surname columns', splitNames('Name,Surname')],
  ['a protected leading zero', CLEAN_CSV.replace('0845120', '"=""0845120"""')],
  ['a whole number with a point', CLEAN_CSV.replace('600100041712', '600100041712.0')],
  ['N/A for no card', CLEAN_CSV.replace('Weekday lunch,', 'Weekday lunch,N/A')],
])('reads a file with %s', async (_, content) => {
  expect(await readStudents(content)).toEqual({ students: EXPECTED_STUDENTS, errors: [] });
});

test('reads a file without a card column', async () => {
  const { students } = await readStudents(formatRows(CLEAN_ROWS.map((cells) => cells.slice(0, 5))));

  expect(students.map(({ cardCode }) => cardCode)).toEqual([null, null]);
});

test.each(['Søren Müller', 'João Conceição', 'Mašilo Núñez', 'RENÉE DU PRÉ'])(
  'reads %s from Windows-1252',
  async (fullName) => {
    const content = encode(CLEAN_CSV.replace('Hélène Rossouw', fullName), 'windows-1252');

    expect((await readStudents(content)).students[0].fullName).toBe(fullName);
  },
);
