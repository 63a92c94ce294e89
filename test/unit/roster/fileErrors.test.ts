import { decode, encode } from 'iconv-lite';
import {
  CLEAN_CSV,
  CLEAN_ROWS,
  EXPECTED_STUDENTS,
  readStudents,
} from '@/test/fixtures/rosterFiles';

const HEADER_LINE = `${CLEAN_ROWS[0].join(',')}\n`;

function createNameCsv(fullName) {
  return `${HEADER_LINE}ABC001,${fullName},abc@campus.example,Aloe Court,Full board,`;
}

test.each([
  ['RSSHEL002', '', 'A cell is empty. Enter a student number.'],
  [
    'RSSHEL002',
    'RSS/002',
    `"RSS/002" isn't valid. A student number has 3 to 20 letters and digits.`,
  ],
  [
    'helene@',
    'helene.',
    `"helene.campus.example" isn't valid. Enter an email address like name@example.ac.za.`,
  ],
  ['Full board', '', 'A cell is empty. Enter a dining plan.'],
  ['600100041712', '12', `"12" isn't valid. A card code has 4 to 128 letters and digits.`],
])(
  'reports the row where %s is "%s", and keeps the other row',
  async (value, replacement, expectedMessage) => {
    const result = await readStudents(CLEAN_CSV.replace(value, replacement));

    expect(result).toEqual({ students: [EXPECTED_STUDENTS[1]], errors: [`2: ${expectedMessage}`] });
  },
);

test('counts title and empty rows in a row number, as a spreadsheet does', async () => {
  const { errors } = await readStudents(`sep=,\n"Residence\nlist"\n\n${createNameCsv('')}`);

  expect(errors).toEqual(['4: A cell is empty. Enter a full name.']);
});

test.each([
  ['student number RSSHEL002', '0845120', 'rsshel002'],
  ['email helene@campus.example', 'daniel@', 'HELENE@'],
  ['card code 600100041712', 'Weekday lunch,', 'Weekday lunch,0600100041712'],
])('refuses both rows with %s', async (description, value, replacement) => {
  expect(await readStudents(CLEAN_CSV.replace(value, replacement))).toEqual({
    students: [],
    errors: [
      `2: Duplicate ${description}: it is also in row 3. Correct or remove one of them.`,
      `3: Duplicate ${description}: it is also in row 2. Correct or remove one of them.`,
    ],
  });
});

test.each([
  ['a replacement character', createNameCsv('Andr\uFFFD Botha')],
  ['a question mark for a letter', createNameCsv('Mu?au Ramavhoya')],
  [
    'UTF-8 saved again as Windows-1252 text',
    decode(Buffer.from(createNameCsv('André Botha')), 'windows-1252'),
  ],
  [
    'UTF-8 saved again as Mac Roman text',
    decode(Buffer.from(createNameCsv('André Botha')), 'macintosh'),
  ],
  ['Mac Roman letters', encode(createNameCsv('André Botha'), 'macintosh')],
  [
    'a Mac Roman letter that decodes as an apostrophe',
    encode(createNameCsv('María Botha'), 'macintosh'),
  ],
  ['DOS letters', encode(createNameCsv('Zoë Botha'), 'cp850')],
  ['Central European letters', encode(createNameCsv('Jan Dvořák'), 'windows-1250')],
  ['Turkish letters', encode(createNameCsv('Ayşe Kaya'), 'windows-1254')],
  ['Cyrillic letters', encode(createNameCsv('Иван Иванов'), 'windows-1251')],
])('refuses a row with %s', async (_, content) => {
  expect(await readStudents(content)).toEqual({
    students: [],
    errors: [expect.stringMatching(/^2: ".+" may be garbled\. .* XLSX or CSV UTF-8\.$/)],
  });
});

test('refuses every accented row once one row shows that the code page is wrong', async () => {
  const csv = CLEAN_CSV.replace('Hélène', 'Michał').replace('Daniël', 'Jędrek');

  expect((await readStudents(encode(csv, 'windows-1250'))).students).toEqual([]);
});

test.each(['6.001E+11', '6,001E+11', '6E+11', '600,100,041,712'])(
  'refuses the card code %s',
  async (cardCode) => {
    const { errors } = await readStudents(CLEAN_CSV.replace('600100041712', `"${cardCode}"`));

    expect(errors).toEqual([
      `2: "${cardCode}" was reformatted as a number. Format the column as text and enter it again.`,
    ]);
  },
);

test.each(['lost', 'old 600100041712', '600100041712 (new)'])(
  'refuses the note "%s" as a card code',
  async (note) => {
    const { errors } = await readStudents(CLEAN_CSV.replace('600100041712', note));

    expect(errors).toEqual([
      `2: "${note}" isn't a card code. Enter only the code, or leave the cell empty.`,
    ]);
  },
);

test.each([
  ['no content', '', "couldn't find the column headings"],
  ['another format', '%PDF-1.7\n\u0000\u0001', "couldn't find the column headings"],
  ['only headings', HEADER_LINE, 'has no students'],
  ['a missing column', CLEAN_CSV.replace('Email', 'Phone'), 'missing columns to row 1: Email.'],
  [
    'an unclosed quotation mark',
    CLEAN_CSV.replace('Hélène', '"Hélène'),
    'Row 2 has a stray quotation mark',
  ],
  ['100 001 rows', HEADER_LINE + 'ABC001\n'.repeat(100_001), 'more than 100\u00A0000 rows'],
  ['10 MB and one byte', Buffer.alloc(10 * 1024 * 1024 + 1), 'larger than 10 MB'],
])('refuses a file with %s', async (_, content, expectedMessage) => {
  await expect(readStudents(content)).rejects.toThrow(expectedMessage);
});
