import { expect } from '@playwright/test';

import { createEmail } from '@/test/fixtures/accounts';
import { createEmptyProject } from '@/test/fixtures/campus';
import { createFileStudent, createFileStudents } from '@/test/fixtures/roster';

import { fillField, pressControl, waitForText } from '../support/app';
import { moveToForeground } from '../support/device';
import { test } from '../support/test';
import { holdTimeouts } from '../support/timeoutGate';
import { registerAccount, setUpAdmin, submitSignIn } from './accountSteps';
import { addDiningPlan, addResidences, importRoster, setVoucherValue } from './adminSteps';
import { chooseResidence, showEntryCode, showShopCode, typeDigits } from './steps';

test('a university runs a semester, from an empty project to the month-end report', async ({
  openPhone,
}) => {
  test.slow();
  const campus = createEmptyProject({ date: '2027-02-16', time: '07:00' });
  const [admin, student, scanner, merchant] = await Promise.all(
    Array.from({ length: 4 }, () => openPhone(campus)),
  );
  const rosterStudent = createFileStudent(7000, {
    fullName: 'Lerato Mokoena',
    email: createEmail(),
  });

  await test.step('the first admin signs in and sets up the campus', async () => {
    await submitSignIn(admin.page, await setUpAdmin(campus));
    await addResidences(admin.page, ['Protea House', 'Aloe Court']);
    await addDiningPlan(admin.page, 'Full board');
    await setVoucherValue(admin.page, '90');
  });

  await test.step('the admin imports 7,000 students', async () => {
    await importRoster(admin.page, [...createFileStudents(6999), rosterStudent]);
    await waitForText(admin.page, /^Students added7\s000$/);
    await pressControl(admin.page, 'Done');
  });

  await test.step('a student, a scanner and a merchant register', async () => {
    await registerAccount(student.page, 'Student', rosterStudent.email, {
      'Full name': 'Lerato Mokoena',
      'Student number': rosterStudent.studentNumber,
    });
    await registerAccount(scanner.page, 'Scanner', createEmail(), {
      'Full name': 'Sibongile Dlamini',
    });
    await registerAccount(merchant.page, 'Merchant', createEmail(), {
      'Full name': 'Thabo Nkosi',
      'Shop name': 'Kota Corner',
    });
    await waitForText(scanner.page, 'Waiting for activation');
    await waitForText(merchant.page, 'Waiting for activation');
  });

  await test.step('the admin activates the scanner and the merchant', async () => {
    await moveToForeground(admin.page);
    await pressControl(admin.page, 'Activate Sibongile Dlamini');
    await pressControl(admin.page, 'Activate Kota Corner');
    await waitForText(admin.page, 'No one is waiting');
  });

  await test.step('the student requests a voucher', async () => {
    await pressControl(student.page, 'Request voucher');
    await waitForText(student.page, 'R90.00 left of R90.00');
  });

  await test.step('the scanner admits the student to breakfast', async () => {
    await chooseResidence(scanner.page, 'Protea House');
    await scanner.aimCameraAt(await showEntryCode(student.page));
    await holdTimeouts(scanner.page);
    await pressControl(scanner.page, 'Scan entry');
    await waitForText(scanner.page, /^Admitted$/);
    await scanner.close();
    await pressControl(student.page, 'Close');
  });

  await test.step('the student pays the shop R80.00', async () => {
    await student.aimCameraAt(await showShopCode(merchant.page));
    await pressControl(merchant.page, 'Close');
    await pressControl(student.page, /^Pay$/);
    await typeDigits(student.page, '80');
    await pressControl(student.page, 'Pay R80.00');
    await waitForText(student.page, 'Paid to Kota Corner');
  });

  await test.step('the merchant refunds R10.00', async () => {
    await pressControl(merchant.page, 'Lerato M.');
    await pressControl(merchant.page, /^Refund$/);
    await typeDigits(merchant.page, '10');
    await pressControl(merchant.page, 'Refund R10.00');
    await pressControl(merchant.page, 'Confirm refund');
    await waitForText(merchant.page, 'Refunded to');
    await pressControl(merchant.page, 'Done');
  });

  await test.step('the merchant adds bank details and withdraws R55.00', async () => {
    await pressControl(merchant.page, /^Withdraw$/);
    await pressControl(merchant.page, 'Add bank details');
    await fillField(merchant.page, 'Account holder', 'Kota Corner (Pty) Ltd');
    await fillField(merchant.page, 'Account number', '001 234 57890');
    await pressControl(merchant.page, /^Bank$/);
    await pressControl(merchant.page, 'Capitec');
    await pressControl(merchant.page, 'Save bank details');
    await waitForText(merchant.page, 'Bank details saved');
    await pressControl(merchant.page, 'Back');
    await typeDigits(merchant.page, '55');
    await pressControl(merchant.page, 'Withdraw R55.00');
    await pressControl(merchant.page, 'Confirm withdrawal');
    await waitForText(merchant.page, 'Processing');
  });

  await test.step('the admin creates a payout batch and marks it paid', async () => {
    await pressControl(admin.page, 'Payouts');
    await pressControl(admin.page, 'Create batch · R55.00');
    await pressControl(admin.page, /^Create batch$/);
    await pressControl(admin.page, 'Kota Corner');
    await fillField(admin.page, 'Bank reference', 'EFT-20533');
    await pressControl(admin.page, 'Mark as paid');
    await waitForText(admin.page, 'This batch is done');
    await pressControl(admin.page, 'Back');
    await pressControl(admin.page, 'Back');
  });

  await test.step("in March, February's report accounts for every cent", async () => {
    campus.setTime('09:00', '2027-03-01');
    await moveToForeground(admin.page);
    await waitForText(admin.page, 'Monday 1 March');
    await pressControl(admin.page, 'Reports');
    await pressControl(admin.page, 'Previous month');

    await waitForText(admin.page, 'R70.00 in takings · 1 meal');
    await waitForText(admin.page, 'Every cent is accounted for');
    await waitForText(admin.page, '1 payment R10.00 refunded');
    for (const expectedLine of [
      'Opening balance, R0.00',
      'Vouchers issued, R90.00',
      'Paid out to shops, −R55.00',
      'Closing balance, R35.00',
      'In wallets, R35.00',
      'Withdrawals in progress, R0.00',
      'Breakfast, 1',
    ]) {
      await expect(admin.page.getByLabel(expectedLine, { exact: true })).toBeVisible();
    }
  });
});
