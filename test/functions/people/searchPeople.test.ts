import {
  createMerchant,
  createRosterRow,
  createScanner,
  createStudent,
} from '@/test/fixtures/accounts';
import {
  createCampusWithAdmin,
  createFileStudent,
  createFileStudents,
  storeStudents,
} from '@/test/fixtures/roster';

/** Returns the names on each page. */
async function searchPages({ campus, admin }, { searchText = '', filter = 'all' }) {
  const pages = [];
  let cursor = null;
  do {
    const page = await campus.call(admin, 'searchPeople', { searchText, filter, cursor });
    pages.push(page.items.map(({ name }) => name));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return pages;
}

describe('on a small campus', () => {
  let context;

  beforeAll(async () => {
    context = await createCampusWithAdmin();
    const { campus } = context;
    await createStudent(campus, { name: 'Lerato Mokoena', studentNumber: 'MKNLER004' });
    await createStudent(campus, { name: 'Lerato Zulu', isLinked: false });
    await createMerchant(campus, { status: 'suspended' });
    await createScanner(campus, { status: 'pending' });
    await createRosterRow(campus, { fullName: "Zoë O'Neill", email: 'z.neill7@campus.example' });
    const { id: userId } = await createStudent(campus, { name: 'Sips', isLinked: false });
    await createRosterRow(campus, { fullName: 'Sipho Ndlovu', userId });
  });

  test.each([
    ['lerato', ['Lerato Mokoena', 'Lerato Zulu']],
    ['mok LER', ['Lerato Mokoena']],
    ['lerato z', ['Lerato Zulu']],
    ['mknler0', ['Lerato Mokoena']],
    ['zoe oneill', ["Zoë O'Neill"]],
    ['z.neill7@campus.example', ["Zoë O'Neill"]],
    ['kota', ['Kota Corner']],
    ['sips', ['Sipho Ndlovu']],
    ['ndlovu', ['Sipho Ndlovu']],
    ['sip', ['Sipho Ndlovu']],
    ['lerato ndlovu', []],
  ])('"%s" finds %j', async (searchText, expectedNames) => {
    expect(await searchPages(context, { searchText })).toEqual([expectedNames]);
  });

  test.each([
    ['student', ['Lerato Mokoena', 'Lerato Zulu', 'Sipho Ndlovu', "Zoë O'Neill"]],
    ['admin', ['Naledi Khumalo']],
    ['suspended', ['Kota Corner']],
    ['pending', ['Sibongile Dlamini']],
    ['unregistered', ["Zoë O'Neill"]],
  ])('the %s filter lists %j', async (filter, expectedNames) => {
    expect(await searchPages(context, { filter })).toEqual([expectedNames]);
  });

  test('the unlinked filter omits linked accounts', async () => {
    expect(await searchPages(context, { searchText: 'lerato', filter: 'unlinked' })).toEqual([
      ['Lerato Zulu'],
    ]);
  });

  test('a malformed cursor is refused', async () => {
    const request = { searchText: '', filter: 'all', cursor: 'users/a/b' };

    await expect(context.campus.call(context.admin, 'searchPeople', request)).rejects.toMatchObject(
      { code: 'invalid_request' },
    );
  });
});

test('pages through students who share a name without losing one', async () => {
  const context = await createCampusWithAdmin();
  const students = createFileStudents(65).map((student) => ({ ...student, fullName: 'Sam Dube' }));
  await storeStudents(context.campus, students);

  const pages = await searchPages(context, { searchText: 'dube' });

  expect(pages.map((names) => names.length)).toEqual([30, 30, 5]);
});

test('continues past 500 students who match only one of the words', async () => {
  const context = await createCampusWithAdmin();
  const students = [
    ...createFileStudents(500),
    createFileStudent(501, { fullName: 'Student Zed' }),
  ];
  await storeStudents(context.campus, students);

  expect(await searchPages(context, { searchText: 'student zed' })).toEqual([[], ['Student Zed']]);
});

test("a status filter finds a linked student by the roster's number, not the one they typed", async () => {
  const context = await createCampusWithAdmin();
  const { campus, admin } = context;
  const student = await createStudent(campus, {
    studentNumber: 'TYPO001',
    status: 'suspended',
    isLinked: false,
  });
  await createRosterRow(campus, { studentNumber: 'MKNLER004' });
  await campus.call(admin, 'linkAccount', { studentNumber: 'MKNLER004', userId: student.id });

  const pages = await searchPages(context, { searchText: 'mknler004', filter: 'suspended' });

  expect(pages).toEqual([['Lerato Mokoena']]);
});
