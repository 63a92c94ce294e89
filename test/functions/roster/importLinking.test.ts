import { createMerchant, createRosterRow, createStudent } from '@/test/fixtures/accounts';
import {
  applyChunks,
  createCampusWithAdmin,
  createFileStudent,
  getRosterRow,
  getStudentProfile,
  importRoster,
  previewRoster,
} from '@/test/fixtures/roster';

function confirmRegistration(campus, { identity }) {
  return campus.call({ identity: { ...identity, isEmailVerified: true } }, 'confirmRegistration');
}

test('links a verified student who registered before the import', async () => {
  const { campus, admin } = await createCampusWithAdmin();
  const student = await createStudent(campus, { isLinked: false });

  const result = await importRoster(campus, admin, [
    createFileStudent(1, { email: student.email }),
  ]);

  expect(result.linkedCount).toBe(1);
  expect(await getStudentProfile(campus, student)).toMatchObject({
    studentNumber: 'ROS000001',
    diningPlanId: 'full-board',
  });
});

test.each([
  [
    'an unverified student',
    (campus) => createStudent(campus, { isLinked: false, emailVerified: false }),
  ],
  ['a merchant', createMerchant],
])('does not link %s', async (_, createAccount) => {
  const { campus, admin } = await createCampusWithAdmin();
  const { email } = await createAccount(campus);

  await importRoster(campus, admin, [createFileStudent(1, { email })]);

  expect((await getRosterRow(campus, 'ROS000001')).userId).toBeNull();
});

test('does not link an account that has another row', async () => {
  const { campus, admin } = await createCampusWithAdmin();
  const student = await createStudent(campus, { isLinked: false });
  await createRosterRow(campus, { userId: student.id });

  await importRoster(campus, admin, [createFileStudent(1, { email: student.email })]);

  expect((await getRosterRow(campus, 'ROS000001')).userId).toBeNull();
});

test.each([
  ['2027-02-16', 0],
  ['2027-02-15', 1],
])('on 2027-02-16, a row freed on %s links %i accounts', async (unlinkedDate, expectedCount) => {
  const { campus, admin } = await createCampusWithAdmin();
  await createRosterRow(campus, { studentNumber: 'ROS000001', unlinkedDate });
  const { email } = await createStudent(campus, { isLinked: false });

  const { linkedCount } = await importRoster(campus, admin, [createFileStudent(1, { email })]);

  expect(linkedCount).toBe(expectedCount);
});

test('keeps a link that was made after the preview', async () => {
  const { campus, admin } = await createCampusWithAdmin();
  const student = await createStudent(campus, { isLinked: false, emailVerified: false });
  const { email } = student;
  await importRoster(campus, admin, [createFileStudent(1, { email })]);
  const { chunkIds } = await previewRoster(campus, admin, [
    createFileStudent(1, { email, diningPlan: 'Weekday lunch' }),
  ]);
  await confirmRegistration(campus, student);

  await applyChunks(campus, admin, chunkIds);

  expect((await getStudentProfile(campus, student)).diningPlanId).toBe('weekday-lunch');
});

test('links a student who verifies during the import', async () => {
  const { campus, admin } = await createCampusWithAdmin();
  const student = await createStudent(campus, { isLinked: false, emailVerified: false });
  const { chunkIds } = await previewRoster(campus, admin, [
    createFileStudent(1, { email: student.email }),
  ]);

  await Promise.all([applyChunks(campus, admin, chunkIds), confirmRegistration(campus, student)]);

  expect((await getRosterRow(campus, 'ROS000001')).userId).toBe(student.id);
});
