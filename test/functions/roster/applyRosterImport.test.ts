import { DAY_MS } from '@skaftin/domain/campusTime';
import {
  createAdmin,
  createRosterRow,
  createScanner,
  createStudent,
} from '@/test/fixtures/accounts';
import {
  applyChunks,
  createCampusWithAdmin,
  createFileStudent,
  createFileStudents,
  getRosterRow,
  getStudentProfile,
  importRoster,
  previewRoster,
} from '@/test/fixtures/roster';
import { getAllDocuments, getBalanceCents } from '@/test/fixtures/storedData';

test('stores a new student', async () => {
  const { campus, admin } = await createCampusWithAdmin();

  await importRoster(campus, admin, createFileStudents(1));

  expect(await getRosterRow(campus, 'ROS000001')).toMatchObject({
    fullName: 'Student 1',
    email: 'student1@roster.example',
    residenceId: 'protea-house',
    diningPlanId: 'full-board',
    cardCode: '5000000001',
    userId: null,
  });
});

test('changes nothing when a file is imported twice', async () => {
  const { campus, admin } = await createCampusWithAdmin();
  await importRoster(campus, admin, createFileStudents(3));
  const expectedDocuments = await getAllDocuments(campus);

  await importRoster(campus, admin, createFileStudents(3));

  expect(await getAllDocuments(campus)).toEqual(expectedDocuments);
});

test('changes nothing when a chunk is applied twice', async () => {
  const { campus, admin } = await createCampusWithAdmin();
  const { chunkIds } = await previewRoster(campus, admin, createFileStudents(3));
  await applyChunks(campus, admin, chunkIds);

  expect(await applyChunks(campus, admin, chunkIds)).toMatchObject({
    addedCount: 0,
    changedCount: 0,
  });
});

test('finishes an interrupted import when it runs again', async () => {
  const { campus, admin } = await createCampusWithAdmin();
  const { chunkIds } = await previewRoster(campus, admin, createFileStudents(253));
  await applyChunks(campus, admin, chunkIds.slice(0, 1));

  const result = await importRoster(campus, admin, createFileStudents(253));

  expect(result).toMatchObject({ addedCount: 3, changedCount: 0 });
});

test('frees the old email of a student whose email changed', async () => {
  const { campus, admin } = await createCampusWithAdmin();
  await importRoster(campus, admin, createFileStudents(1));
  await importRoster(campus, admin, [createFileStudent(1, { email: 'other@roster.example' })]);

  const result = await importRoster(campus, admin, [
    createFileStudent(2, { email: 'student1@roster.example' }),
  ]);

  expect(result.addedCount).toBe(1);
});

describe('cards', () => {
  test('revokes the old card when the code changes', async () => {
    const { campus, admin } = await createCampusWithAdmin();
    const scanner = await createScanner(campus);
    await importRoster(campus, admin, createFileStudents(1));

    await importRoster(campus, admin, [createFileStudent(1, { cardCode: '7000000001' })]);

    const student = { method: 'card', text: '5000000001' };
    await expect(campus.call(scanner, 'previewCardVoucher', { student })).rejects.toMatchObject({
      code: 'revoked_card',
    });
  });

  test.each([
    ['blank', ''],
    ['revoked', '5000000001'],
  ])('keeps the stored card when the code in the file is %s', async (_, cardCode) => {
    const { campus, admin } = await createCampusWithAdmin();
    await importRoster(campus, admin, createFileStudents(1));
    await importRoster(campus, admin, [createFileStudent(1, { cardCode: '7000000001' })]);

    await importRoster(campus, admin, [createFileStudent(1, { fullName: 'New Name', cardCode })]);

    expect(await getRosterRow(campus, 'ROS000001')).toMatchObject({
      fullName: 'New Name',
      cardCode: '7000000001',
    });
  });
});

describe('absent students', () => {
  test('keep their plan by default', async () => {
    const { campus, admin } = await createCampusWithAdmin();
    const student = await createStudent(campus);

    await importRoster(campus, admin, createFileStudents(1));

    expect((await getStudentProfile(campus, student)).diningPlanId).toBe('full-board');
  });

  test('lose their plan but not their balance when the admin chooses that', async () => {
    const { campus, admin } = await createCampusWithAdmin();
    const student = await createStudent(campus, { balanceCents: 4500 });
    const { absentChunkIds } = await previewRoster(campus, admin, createFileStudents(1));

    await applyChunks(campus, admin, absentChunkIds);

    expect((await getStudentProfile(campus, student)).diningPlanId).toBeNull();
    expect(await getBalanceCents(campus, student)).toBe(4500);
  });
});

describe('changes after the preview', () => {
  test.each([{ email: 'student1@roster.example' }, { cardCode: '5000000001' }])(
    'skips a row once another student has %j',
    async (fields) => {
      const { campus, admin } = await createCampusWithAdmin();
      const { chunkIds } = await previewRoster(campus, admin, createFileStudents(2));
      await createRosterRow(campus, { studentNumber: 'OTHER001', ...fields });

      expect(await applyChunks(campus, admin, chunkIds)).toMatchObject({
        addedCount: 1,
        skipped: [{ title: 'Student 1', detail: expect.stringContaining('student OTHER001') }],
      });
    },
  );

  test('skips a row whose plan has been deleted', async () => {
    const { campus, admin } = await createCampusWithAdmin();
    const { chunkIds } = await previewRoster(campus, admin, createFileStudents(1));
    await campus.db.diningPlans.doc('full-board').delete();

    const { skipped } = await applyChunks(campus, admin, chunkIds);

    expect(skipped).toEqual([
      { title: 'Student 1', detail: 'The dining plan was removed after the preview.' },
    ]);
  });

  test('keeps an edit to a field that the file does not change', async () => {
    const { campus, admin } = await createCampusWithAdmin();
    await importRoster(campus, admin, createFileStudents(1));
    const { chunkIds } = await previewRoster(campus, admin, [
      createFileStudent(1, { fullName: 'New Name' }),
    ]);
    await importRoster(campus, admin, [createFileStudent(1, { residence: 'Aloe Court' })]);

    await applyChunks(campus, admin, chunkIds);

    expect(await getRosterRow(campus, 'ROS000001')).toMatchObject({
      fullName: 'New Name',
      residenceId: 'aloe-court',
    });
  });
});

test('gives an email to one student when two imports race for it', async () => {
  const { campus, admin } = await createCampusWithAdmin();
  const email = 'shared@roster.example';
  const previews = await Promise.all(
    [1, 2].map((index) => previewRoster(campus, admin, [createFileStudent(index, { email })])),
  );

  const results = await Promise.all(
    previews.map(({ chunkIds }) => applyChunks(campus, admin, chunkIds)),
  );

  expect(results.map(({ addedCount }) => addedCount).sort()).toEqual([0, 1]);
});

test('refuses a preview that is a day old', async () => {
  const { campus, admin } = await createCampusWithAdmin();
  const { chunkIds } = await previewRoster(campus, admin, createFileStudents(1));
  campus.advanceClock(DAY_MS);

  await expect(applyChunks(campus, admin, chunkIds)).rejects.toMatchObject({
    code: 'import_expired',
  });
});

test("refuses another admin's preview", async () => {
  const { campus, admin } = await createCampusWithAdmin();
  const { chunkIds } = await previewRoster(
    campus,
    await createAdmin(campus),
    createFileStudents(1),
  );

  await expect(applyChunks(campus, admin, chunkIds)).rejects.toMatchObject({
    code: 'import_expired',
  });
});
