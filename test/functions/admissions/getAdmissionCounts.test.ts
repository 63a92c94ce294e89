import { createStudent } from '@/test/fixtures/accounts';
import { admitStudent, createAdmissionParties } from '@/test/fixtures/admissions';

function getCounts({ campus, scanner }) {
  return campus.call(scanner, 'getAdmissionCounts', { residenceId: 'protea-house' });
}

test("counts each meal's admissions at the requested residence only", async () => {
  const parties = await createAdmissionParties({ isClockFrozen: true, time: '07:48' });
  const { campus } = parties;
  await admitStudent(parties, 'breakfast');
  campus.setTime('18:04');
  await admitStudent(parties);
  await admitStudent({ ...parties, student: await createStudent(campus) });
  await admitStudent({ ...parties, student: await createStudent(campus) }, 'dinner', 'aloe-court');

  expect(await getCounts(parties)).toEqual({ breakfast: 1, lunch: 0, dinner: 2 });
});

test.each([
  ['2027-02-16', '23:59:59.999', 1],
  ['2027-02-17', '00:00:00.000', 0],
])('on %s at %s the dinner count is %i', async (date, time, expectedCount) => {
  const parties = await createAdmissionParties({ isClockFrozen: true });
  await admitStudent(parties);
  parties.campus.setTime(time, date);

  expect(await getCounts(parties)).toEqual({ breakfast: 0, lunch: 0, dinner: expectedCount });
});
