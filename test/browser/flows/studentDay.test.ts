import { expect } from '@playwright/test';

import { createMerchant, createScanner, createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { getBalanceCents } from '@/test/fixtures/storedData';

import { pressControl, waitForText } from '../support/app';
import { test } from '../support/test';
import { holdTimeouts } from '../support/timeoutGate';
import { chooseResidence, showEntryCode, showShopCode, typeDigits } from './steps';

test('a student gets a voucher, is scanned in and pays a shop, across three phones', async ({
  openPhone,
}) => {
  const campus = await createCampus();
  const [student, scanner, merchant] = await Promise.all([
    openPhone(campus, await createStudent(campus)),
    openPhone(campus, await createScanner(campus)),
    openPhone(campus, await createMerchant(campus)),
  ]);

  await test.step('the student requests a voucher', async () => {
    await pressControl(student.page, 'Request voucher');
    await waitForText(student.page, 'R45.00 left of R45.00');
  });

  await test.step("the scanner's camera reads the entry code", async () => {
    await chooseResidence(scanner.page, 'Protea House');
    await scanner.aimCameraAt(await showEntryCode(student.page));
    await holdTimeouts(scanner.page);
    await pressControl(scanner.page, 'Scan entry');
    await waitForText(scanner.page, /^Admitted$/);
    await waitForText(scanner.page, 'Lerato Mokoena');
    await pressControl(student.page, 'Close');
  });

  await test.step("the student's camera reads the shop code", async () => {
    await student.aimCameraAt(await showShopCode(merchant.page));
    await pressControl(merchant.page, 'Close');
    await pressControl(student.page, /^Pay$/);
    await waitForText(student.page, 'Kota Corner');
  });

  await test.step('the payment arrives on Merchant Home', async () => {
    await typeDigits(student.page, '30');
    await pressControl(student.page, 'Pay R30.00');
    await expect(student.page.getByTestId('receipt')).toContainText('R15.00');
    await waitForText(merchant.page, '+R30.00');
  });
});

test("a merchant's camera reads the entry code, and the student approves the charge", async ({
  openPhone,
}) => {
  const campus = await createCampus();
  const studentAccount = await createStudent(campus, { balanceCents: 4500 });
  const [student, merchant] = await Promise.all([
    openPhone(campus, studentAccount),
    openPhone(campus, await createMerchant(campus)),
  ]);
  await pressControl(merchant.page, 'Charge');
  await typeDigits(merchant.page, '22');
  await merchant.aimCameraAt(await showEntryCode(student.page));
  await pressControl(merchant.page, 'Charge R22.00');

  await pressControl(student.page, 'Approve');

  await waitForText(student.page, 'Paid to Kota Corner');
  expect(await getBalanceCents(campus, studentAccount)).toBe(2300);
});
