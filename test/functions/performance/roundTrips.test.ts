import { Firestore } from 'firebase-admin/firestore';
import { PROFILER_SETTINGS, takeProfile } from '@/benchmark/functions/profiler';
import { createDatabase } from '@/functions/src/database/database';
import { expireBalances } from '@/functions/src/ledger/expiry';
import { getTimezone } from '@/functions/src/settings/campusConfiguration';
import { createCampus } from '@/test/fixtures/campus';
import { createStudentWallets } from '@/test/fixtures/reports';
import { arrangeValidCall } from '@/test/fixtures/validCalls';

/** Profiles `action` on an instance that has already read the timezone. */
async function profileAction(campus, action) {
  const db = createDatabase(new Firestore({ projectId: campus.projectId, ...PROFILER_SETTINGS }));
  campus.dependencies.db = db;
  await getTimezone(db);
  takeProfile();
  await action();
  return takeProfile();
}

async function profileCall(name) {
  const { campus, send } = await arrangeValidCall(name);
  return profileAction(campus, send);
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

test('the expiry of 100 inactive wallets runs only the query that lists them', async () => {
  const campus = await createCampus({ settings: { monthEndExpiryEnabledAt: 0 } });
  await createStudentWallets(campus, 100);
  campus.setTime('00:01', '2027-03-01');

  const profile = await profileAction(campus, () => expireBalances(campus.dependencies));

  expect(profile).toMatchObject({ queryCount: 1, writeCount: 201 });
});
