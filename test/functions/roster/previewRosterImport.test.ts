import {
  createCampusWithAdmin,
  createFileStudent,
  createFileStudents,
  getRosterRow,
  importRoster,
  previewRoster,
} from '@/test/fixtures/roster';

test('sorts the rows into new, changed, unchanged, invalid and absent', async () => {
  const { campus, admin } = await createCampusWithAdmin();
  await importRoster(campus, admin, createFileStudents(3));

  const { categories } = await previewRoster(campus, admin, [
    createFileStudent(1),
    createFileStudent(2, { residence: 'ALOE COURT' }),
    createFileStudent(4),
    createFileStudent(5, { diningPlan: 'Gold' }),
  ]);

  const createCategory = (title, detail) => ({ count: 1, items: [{ title, detail }] });
  expect(categories).toEqual({
    unchanged: createCategory('Student 1', 'ROS000001 · Protea House · Full board'),
    changed: createCategory('Student 2', 'ROS000002\nResidence: Protea House → Aloe Court'),
    absent: createCategory('Student 3', 'ROS000003 · Protea House · Full board'),
    new: createCategory('Student 4', 'ROS000004 · Protea House · Full board'),
    invalid: createCategory(
      'Row 5',
      'Unknown dining plan "Gold". Correct it, or add it in Settings.',
    ),
  });
});

test('adds no student', async () => {
  const { campus, admin } = await createCampusWithAdmin();

  await previewRoster(campus, admin, createFileStudents(1));

  expect(await getRosterRow(campus, 'ROS000001')).toBeUndefined();
});

test('counts every row of a large category but lists only the first 500', async () => {
  const { campus, admin } = await createCampusWithAdmin();

  const { categories } = await previewRoster(campus, admin, createFileStudents(501));

  expect([categories.new.count, categories.new.items.length]).toEqual([501, 500]);
});

test('explains why a file cannot be used', async () => {
  const { campus, admin } = await createCampusWithAdmin();

  expect(await campus.call(admin, 'previewRosterImport', { fileBase64: '' })).toEqual({
    preview: null,
    fileError: expect.stringContaining("couldn't find the column headings"),
  });
});

test.each([
  [{ residence: 'Oak Hall' }, 'Unknown residence "Oak Hall".'],
  [
    { email: 'student1@roster.example' },
    'Email student1@roster.example belongs to student ROS000001.',
  ],
  [{ cardCode: '5000000001' }, 'Card 5000000001 belongs to student ROS000001.'],
])('marks a row with %j as invalid', async (fields, expectedMessage) => {
  const { campus, admin } = await createCampusWithAdmin();
  await importRoster(campus, admin, createFileStudents(1));

  const { categories } = await previewRoster(campus, admin, [createFileStudent(2, fields)]);

  expect(categories.invalid.items).toEqual([
    { title: 'Row 2', detail: expect.stringContaining(expectedMessage) },
  ]);
});

test.each([
  ['swap emails', { email: 'student2@roster.example' }, { email: 'student1@roster.example' }],
  ['swap cards', { cardCode: '5000000002' }, { cardCode: '5000000001' }],
  ['pass on an email', { email: 'other@roster.example' }, { email: 'student1@roster.example' }],
  ['pass on a card', { cardCode: '5000000009' }, { cardCode: '5000000001' }],
])('refuses both rows when two students %s', async (_, firstFields, secondFields) => {
  const { campus, admin } = await createCampusWithAdmin();
  await importRoster(campus, admin, createFileStudents(2));

  const preview = await previewRoster(campus, admin, [
    createFileStudent(1, firstFields),
    createFileStudent(2, secondFields),
  ]);

  expect(preview).toMatchObject({ categories: { invalid: { count: 2 } }, chunkIds: [] });
});

test.each([
  { diningPlan: 'Gold' },
  { email: 'mistyped' },
  { studentNumber: '' },
  { fullName: 'Andr\uFFFD' },
])('does not count a student as absent when their row has %j', async (fields) => {
  const { campus, admin } = await createCampusWithAdmin();
  await importRoster(campus, admin, createFileStudents(1));

  const preview = await previewRoster(campus, admin, [createFileStudent(1, fields)]);

  expect(preview).toMatchObject({ categories: { invalid: { count: 1 } }, absentChunkIds: [] });
});
