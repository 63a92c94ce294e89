import { createRosterRow, createStudent } from '@/test/fixtures/accounts';
import { createCampusWithAdmin, setAdmissionCounts } from '@/test/fixtures/reports';

test("counts today's vouchers without the cancelled ones", async () => {
  const { campus, admin } = await createCampusWithAdmin();
  const students = await Promise.all([
    createStudent(campus),
    createStudent(campus),
    createStudent(campus),
  ]);
  for (const student of students) await campus.call(student, 'requestVoucher');
  await campus.call(students[0], 'cancelVoucher');

  const { days } = await campus.call(admin, 'getCampusOverview');

  expect(days.at(-1)).toEqual({
    date: '2027-02-16',
    voucherCount: 2,
    voucherCents: 9000,
    admissionCount: 0,
  });
});

test('sums the admissions of every residence on each of the last seven campus dates', async () => {
  const { campus, admin } = await createCampusWithAdmin({ time: '00:30' });
  await setAdmissionCounts(campus, { residenceId: 'protea-house', date: '2027-02-09', lunch: 99 });
  await setAdmissionCounts(campus, { residenceId: 'protea-house', date: '2027-02-10', lunch: 5 });
  await setAdmissionCounts(campus, {
    residenceId: 'protea-house',
    date: '2027-02-16',
    breakfast: 3,
    dinner: 4,
  });
  await setAdmissionCounts(campus, { residenceId: 'aloe-court', date: '2027-02-16', breakfast: 1 });

  const { days } = await campus.call(admin, 'getCampusOverview');

  expect(days.map(({ admissionCount }) => admissionCount)).toEqual([5, 0, 0, 0, 0, 0, 8]);
});

test('reports no roster for a new university', async () => {
  const { campus, admin } = await createCampusWithAdmin();

  expect(await campus.call(admin, 'getCampusOverview')).toMatchObject({ hasRoster: false });
});

test('reports a roster once it has a row', async () => {
  const { campus, admin } = await createCampusWithAdmin();
  await createRosterRow(campus);

  expect(await campus.call(admin, 'getCampusOverview')).toMatchObject({ hasRoster: true });
});
