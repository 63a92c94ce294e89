import { createRosterRow, createStudent } from '@/test/fixtures/accounts';
import {
  applyChunks,
  createCampusWithAdmin,
  createFileStudents,
  importRoster,
  previewRoster,
} from '@/test/fixtures/roster';

function listAuditEvents(campus, admin, cursor = null) {
  return campus.call(admin, 'listAuditEvents', { cursor });
}

test.each([
  ['saveStudent', { isNew: false, residenceId: 'aloe-court' }, "Changed a student's residence"],
  ['replaceCard', { cardCode: '5000', isRevokedCardAllowed: false }, 'Replaced a student card'],
  ['replaceCard', { cardCode: null, isRevokedCardAllowed: false }, 'Blocked a student card'],
  ['linkAccount', {}, 'Linked an account to the roster'],
  ['suspendAccount', {}, 'Suspended an account'],
])('%s with %j records "%s"', async (name, fields, summary) => {
  const { campus, admin } = await createCampusWithAdmin();
  const row = await createRosterRow(campus);
  const student = await createStudent(campus, { isLinked: false });

  await campus.call(admin, name, { ...row, userId: student.id, ...fields });

  expect((await listAuditEvents(campus, admin)).items).toMatchObject([
    { summary, adminName: 'Naledi Khumalo', subjectName: 'Lerato Mokoena' },
  ]);
});

test('records an import of two chunks as one event', async () => {
  const { campus, admin } = await createCampusWithAdmin();

  await importRoster(campus, admin, createFileStudents(251));

  expect((await listAuditEvents(campus, admin)).items).toMatchObject([
    { summary: 'Imported roster rows: 251 added, 0 changed' },
  ]);
});

test('records the plans that an import removes', async () => {
  const { campus, admin } = await createCampusWithAdmin();
  await createRosterRow(campus);
  const { absentChunkIds } = await previewRoster(campus, admin, createFileStudents(1));

  await applyChunks(campus, admin, absentChunkIds);

  expect((await listAuditEvents(campus, admin)).items).toMatchObject([
    { summary: 'Removed the dining plan of 1 student not in the roster file' },
  ]);
});

test('holds no name once the account has been deleted', async () => {
  const { campus, admin } = await createCampusWithAdmin();
  const student = await createStudent(campus, { status: 'suspended' });
  await campus.call(admin, 'reinstateAccount', { userId: student.id });

  await campus.call(student, 'deleteAccount', { forfeitCents: 0 });

  expect((await listAuditEvents(campus, admin)).items).toMatchObject([
    { summary: 'Reinstated an account', subjectName: null },
  ]);
});

test('pages through events with the same timestamp without losing one', async () => {
  const { campus, admin } = await createCampusWithAdmin();
  const event = { adminId: admin.id, category: 'settings', summary: 'Changed', createdAt: 1 };
  const ids = Array.from({ length: 35 }, (_, index) => `event-${index}`);
  await Promise.all(ids.map((id) => campus.db.auditEvents.doc(id).create({ ...event, id })));

  const firstPage = await listAuditEvents(campus, admin);
  const secondPage = await listAuditEvents(campus, admin, firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(
    ids.toSorted(),
  );
  expect(secondPage.nextCursor).toBeNull();
});
