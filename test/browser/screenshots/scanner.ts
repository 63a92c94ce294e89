import { createStudent, issueQrPayload } from '@/test/fixtures/accounts';
import { createAdmissionParties } from '@/test/fixtures/admissions';
import { openApp, pressControl, waitForText } from '../support/app';
import { capture } from '../support/capture';
import { scanCode, setCameraPermission } from '../support/device';
import { setOnline } from '../support/network';
import { test } from '../support/test';

const LONG_NAME = 'Nomthandazo-Precious van der Westhuizens';

test('scanner entry', async ({ page }) => {
  const { campus, scanner, student } = await createAdmissionParties({
    settings: { isCardAdmissionEnabled: true },
  });
  await campus.db.admissionCounts
    .doc('protea-house_2027-02-16')
    .set({ breakfast: 305, lunch: 214, dinner: 212 });
  await openApp(page, campus, scanner);
  await waitForText(page, "Where you're scanning");
  await capture(page, 'scanner-home-empty');

  await pressControl(page, 'Choose your dining hall');
  await capture(page, 'scanner-home-picker');

  await pressControl(page, 'Protea House');
  await waitForText(page, '731');
  await capture(page, 'scanner-home-ready');

  await pressControl(page, 'Scan entry');
  await capture(page, 'scanner-entry-camera');

  const lunchStudent = await createStudent(campus, {
    name: LONG_NAME,
    diningPlanId: 'weekday-lunch',
  });
  for (const [account, text, state] of [
    [student, 'Full board', 'admitted'],
    [student, 'Already admitted', 'refused'],
    [lunchStudent, 'Not eligible', 'long'],
  ]) {
    await scanCode(page, await issueQrPayload(campus, account));
    await waitForText(page, text);
    await capture(page, `scanner-entry-${state}`);
  }

  await pressControl(page, 'Use student card');
  await capture(page, 'scanner-entry-card');

  await setOnline(page, false);
  await scanCode(page, student.cardCode);
  await waitForText(page, 'No connection');
  await capture(page, 'scanner-entry-offline');

  await pressControl(page, 'Back to camera');
  await pressControl(page, 'Close');
  await capture(page, 'scanner-home-offline');

  await setOnline(page, true);
  await setCameraPermission(page, 'blocked');
  await pressControl(page, 'Scan entry');
  await waitForText(page, 'Settings');
  await capture(page, 'scanner-entry-blocked');
});

test('scanner voucher: issue after the cut-off', async ({ page }) => {
  const { campus, scanner, student } = await createAdmissionParties({
    time: '11:15',
    student: { studentNumber: 'MKNLER004' },
  });
  await openApp(page, campus, scanner);
  await pressControl(page, 'Issue voucher');
  await scanCode(page, '9999999999');
  await waitForText(page, "We don't know this card");
  await capture(page, 'scanner-voucher-unknown');

  await scanCode(page, student.cardCode);
  await waitForText(page, "can't be cancelled");
  await capture(page, 'scanner-voucher-issue');

  await pressControl(page, 'Issue voucher · R45.00');
  await waitForText(page, 'Voucher issued');
  await capture(page, 'scanner-voucher-issued');

  await pressControl(page, 'Next student');
  await scanCode(page, student.cardCode);
  await waitForText(page, 'already been issued');
  await capture(page, 'scanner-voucher-refused');
});

test('scanner voucher: cancel by student number', async ({ page }) => {
  const { campus, scanner, student } = await createAdmissionParties({
    time: '07:48',
    student: { name: LONG_NAME },
  });
  await campus.call(student, 'requestVoucher');
  await openApp(page, campus, scanner);
  await pressControl(page, 'Cancel voucher');
  await pressControl(page, 'Type student number');
  await page.getByRole('textbox').fill('NOBODY001');
  await pressControl(page, 'Find student');
  await waitForText(page, 'No student has that number');
  await capture(page, 'scanner-voucher-typed');

  await page.getByRole('textbox').fill(student.studentNumber);
  await pressControl(page, 'Find student');
  await waitForText(page, 'will leave');
  await capture(page, 'scanner-voucher-cancel');

  await setOnline(page, false);
  await waitForText(page, "You're offline");
  await capture(page, 'scanner-voucher-offline');
});
