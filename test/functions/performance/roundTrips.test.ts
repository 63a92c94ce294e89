import { Firestore } from 'firebase-admin/firestore';
import { PROFILER_SETTINGS, takeProfile } from '@/benchmark/functions/profiler';
import { createDatabase } from '@/functions/src/database/database';
import { getTimezone } from '@/functions/src/settings/campusConfiguration';
import { arrangeValidCall } from '@/test/fixtures/validCalls';

/** Profiles one call on an instance that has already read the timezone. */
async function profileCall(name) {
  const { campus, send } = await arrangeValidCall(name);
  const db = createDatabase(new Firestore({ projectId: campus.projectId, ...PROFILER_SETTINGS }));
  campus.dependencies.db = db;
  await getTimezone(db);
  takeProfile();
  await send();
  return takeProfile();
}

test.each([
  ['issueQrToken', 2],
  ['admitStudent', 2],
  ['requestVoucher', 2],
  ['getMerchant', 2],
  ['createPayment', 2],
  ['admitStudentByCard', 3],
  ['issueVoucherByCard', 3],
  ['createCharge', 3],
  ['approvePayment', 3],
])('%s makes %i Firestore round trips and runs no query', async (name, expectedCount) => {
  const profile = await profileCall(name);

  expect(profile).toMatchObject({ roundTripCount: expectedCount, queryCount: 0 });
});

test('the admission count reads two documents and runs no query', async () => {
  const profile = await profileCall('getAdmissionCounts');

  expect(profile).toMatchObject({ readCount: 2, queryCount: 0 });
});
