import { createStudent } from '@/test/fixtures/accounts';
import { admitStudent, createAdmissionParties, RECESS, SATURDAY } from '@/test/fixtures/admissions';
import { createCampus } from '@/test/fixtures/campus';
import { createPaymentParties, payMerchant } from '@/test/fixtures/payments';
import { openApp, pressControl, waitForText } from '../support/app';
import { capture } from '../support/capture';
import { moveToForeground } from '../support/device';
import { openLoadingHome } from '../support/loadingHome';
import { delayRequests, failRequests, setOnline } from '../support/network';
import { test } from '../support/test';

test('student home: loading', async ({ page }) => {
  const campus = await createCampus();
  await openLoadingHome(page, campus, await createStudent(campus));
  await waitForText(page, 'Wallet balance');
  await capture(page, 'student-home-loading');
});

test('student home: request and cancel', async ({ page }) => {
  const campus = await createCampus();
  await openApp(page, campus, await createStudent(campus, { balanceCents: 1250 }));
  await waitForText(page, 'Request before');
  await capture(page, 'student-home-requestable');

  const restoreRequests = await failRequests(page, 'requestVoucher');
  await pressControl(page, 'Request voucher');
  await waitForText(page, 'No connection');
  await capture(page, 'student-home-error');

  await restoreRequests();
  await pressControl(page, 'Request voucher');
  await waitForText(page, 'Active');
  await capture(page, 'student-home-active');

  await pressControl(page, 'Cancel voucher');
  await capture(page, 'student-home-cancelling');

  await pressControl(page, 'Yes, cancel it');
  await waitForText(page, 'Was R45.00');
  await capture(page, 'student-home-cancelled');
});

test('student home: spending', async ({ page }) => {
  const parties = await createPaymentParties();
  await payMerchant(parties, 1000);
  await openApp(page, parties.campus, parties.student);
  await waitForText(page, 'R35.00 left');
  await setOnline(page, false);
  await waitForText(page, 'last updated');
  await capture(page, 'student-home-offline');

  parties.campus.setTime('12:20');
  await payMerchant(parties, 3500);
  await setOnline(page, true);
  await waitForText(page, 'R0.00 left');
  await waitForText(page, 'cut-off has passed');
  await capture(page, 'student-home-spent');
});

test('student home: after the cut-off', async ({ page }) => {
  const parties = await createAdmissionParties({ time: '07:12' });
  await admitStudent(parties, 'breakfast');
  parties.campus.setTime('12:20');
  await openApp(page, parties.campus, parties.student);
  await waitForText(page, 'cut-off has passed');
  await capture(page, 'student-home-cutoff');
});

test('student home: both policies, with a long name and balance', async ({ page }) => {
  const settings = { voucherReplacesLunch: true, monthEndExpiryEnabledAt: 1 };
  const campus = await createCampus({ date: '2027-02-24', settings });
  const name = 'Nomthandazo-Precious van der Westhuizens';
  const student = await createStudent(campus, { name, balanceCents: 12_341_178 });
  await campus.call(student, 'requestVoucher');
  await openApp(page, campus, student);
  await waitForText(page, 'Spend your balance');
  await capture(page, 'student-home-long');

  await pressControl(page, 'Show entry code');
  await waitForText(page, 'New code in');
  await capture(page, 'student-entry-long');
});

const UNAVAILABLE_STATES = [
  { state: 'unlinked', text: 'No dining plan yet', student: { isLinked: false } },
  { state: 'ineligible', text: 'Not in plan', student: { diningPlanId: 'breakfast-and-dinner' } },
  {
    state: 'weekend',
    text: 'weekdays only',
    date: SATURDAY,
    student: { diningPlanId: 'weekday-lunch' },
  },
  { state: 'closed', text: 'Meals resume', settings: { closedRanges: [RECESS] } },
];

for (const { state, text, ...options } of UNAVAILABLE_STATES) {
  test(`student home: ${state}`, async ({ page }) => {
    const campus = await createCampus(options);
    await openApp(page, campus, await createStudent(campus, options.student));
    await waitForText(page, text);
    await capture(page, `student-home-${state}`);
  });
}

test('student entry code', async ({ page }) => {
  const campus = await createCampus({ time: '18:04' });
  await openApp(page, campus, await createStudent(campus, { studentNumber: 'MKNLER004' }));
  await waitForText(page, 'Lunch voucher');
  await setOnline(page, false);
  await pressControl(page, 'Show entry code');
  await waitForText(page, 'No entry code yet');
  await capture(page, 'student-entry-unavailable');

  const releaseRequests = await delayRequests(page, 'issueQrToken');
  await setOnline(page, true);
  await waitForText(page, 'Protea House');
  await capture(page, 'student-entry-loading');

  releaseRequests();
  await waitForText(page, 'New code in');
  await capture(page, 'student-entry-live');

  await setOnline(page, false);
  await waitForText(page, 'will expire in');
  await capture(page, 'student-entry-offline');

  await failRequests(page, 'issueQrToken');
  campus.advanceClock(30_000);
  await setOnline(page, true);
  await moveToForeground(page);
  await waitForText(page, 'This code has expired');
  await capture(page, 'student-entry-expired');
});
