import {
  createAdmin,
  createMerchant,
  createRosterRow,
  createScanner,
  createStudent,
  issueQrPayload,
} from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { openApp, pressControl, waitForText } from '../support/app';
import { capture } from '../support/capture';
import { scanCode } from '../support/device';
import { delayRequests, failRequests, setOnline } from '../support/network';
import { LONG_EMAIL, LONG_NAME, reserveEmail } from '../support/sampleData';
import { test } from '../support/test';

test('search people', async ({ page }) => {
  const campus = await createCampus();
  await createStudent(campus, { studentNumber: 'MKNLER004' });
  await createStudent(campus, { name: 'Aisha Patel', studentNumber: 'PTLAIS007' });
  await createStudent(campus, {
    name: 'Johan Venter',
    studentNumber: 'VNTJOH002',
    status: 'suspended',
  });
  await createStudent(campus, {
    name: LONG_NAME,
    studentNumber: 'VWSNOM001',
    email: await reserveEmail(campus, LONG_EMAIL),
    balanceCents: 12_345_678,
  });
  await createMerchant(campus, {
    name: 'Busi Khoza',
    shopName: 'Green Bowl',
    status: 'rejected',
    email: await reserveEmail(campus, 'owner@greenbowl.example'),
  });
  await createRosterRow(campus, { fullName: 'Nomsa Zulu', studentNumber: 'ZLUNOM015' });
  const releaseSearch = await delayRequests(page, 'searchPeople');
  await openApp(page, campus, await createAdmin(campus));

  await pressControl(page, 'People');
  await waitForText(page, 'Audit log');
  await capture(page, 'admin-people-loading');
  releaseSearch();
  await waitForText(page, 'Aisha Patel');
  await capture(page, 'admin-people-list');

  const restoreAudit = await failRequests(page, 'listAuditEvents');
  await pressControl(page, 'Audit log');
  await waitForText(page, "That didn't load");
  await capture(page, 'admin-audit-error');
  await restoreAudit();
  await pressControl(page, 'Try again');
  await waitForText(page, 'No changes yet');
  await capture(page, 'admin-audit-empty');
  await pressControl(page, 'Back');

  await pressControl(page, 'Green Bowl');
  await waitForText(page, 'Activate account');
  await capture(page, 'admin-person-rejected');
  await pressControl(page, 'Back');

  await page.getByLabel('Search people').fill('xyz');
  await waitForText(page, 'Nobody found');
  await capture(page, 'admin-people-empty');

  const restoreSearch = await failRequests(page, 'searchPeople');
  await page.getByLabel('Search people').fill('nom');
  await waitForText(page, "That didn't load");
  await capture(page, 'admin-people-error');
  await restoreSearch();
  await pressControl(page, 'Try again');

  const releasePerson = await delayRequests(page, 'getPerson');
  await pressControl(page, LONG_NAME);
  await capture(page, 'admin-person-loading');
  releasePerson();
  await waitForText(page, 'Wallet balance');
  await capture(page, 'admin-person-long');
  await pressControl(page, 'Back');

  await setOnline(page, false);
  await waitForText(page, "You're offline");
  await capture(page, 'admin-people-offline');
});

test('manage a student', async ({ page }) => {
  const campus = await createCampus();
  const student = await createStudent(campus, {
    studentNumber: 'MKNLER004',
    cardCode: '6001000417',
    email: await reserveEmail(campus, 'l.mokoena@campus.example'),
  });
  await createRosterRow(campus, { fullName: 'Sipho Ndlovu', cardCode: '6001001278' });
  await campus.call(student, 'requestVoucher');
  await campus.call(await createScanner(campus), 'admitStudent', {
    qrPayload: await issueQrPayload(campus, student),
    residenceId: 'protea-house',
    meal: 'breakfast',
  });
  await openApp(page, campus, await createAdmin(campus));
  await pressControl(page, 'People');

  await pressControl(page, 'Lerato Mokoena');
  await waitForText(page, 'Wallet balance');
  await capture(page, 'admin-person-student');
  await page.getByText('+R45.00').scrollIntoViewIfNeeded();
  await capture(page, 'admin-person-activity');

  await pressControl(page, 'Edit student');
  await pressControl(page, 'Residence');
  await pressControl(page, 'Aloe Court');
  await capture(page, 'admin-student-edit');
  await pressControl(page, 'Save student');

  await pressControl(page, 'Replace card');
  await waitForText(page, 'Scan the barcode');
  await capture(page, 'admin-card-scanning');
  await scanCode(page, '6001001278');
  await pressControl(page, 'Use this card');
  await waitForText(page, 'belongs to another student');
  await capture(page, 'admin-card-taken');
  await page.getByLabel('Card code', { exact: true }).fill('6001002001');
  await pressControl(page, 'Use this card');

  await pressControl(page, 'Suspend account');
  await waitForText(page, 'Suspend Lerato Mokoena?');
  await capture(page, 'admin-person-suspend');
  await pressControl(page, 'Suspend account');
  await waitForText(page, 'Reinstate account');

  await pressControl(page, 'Back');
  await pressControl(page, 'Audit log');
  await waitForText(page, 'Suspended an account');
  await capture(page, 'admin-audit-list');
});

test('add and link a student', async ({ page }) => {
  const campus = await createCampus();
  await createStudent(campus, {
    name: 'Sips Ndlovu',
    studentNumber: 'NDLSIP020',
    email: await reserveEmail(campus, 'sips@mail.example'),
    isLinked: false,
  });
  await openApp(page, campus, await createAdmin(campus));
  await pressControl(page, 'People');

  await pressControl(page, 'Add student');
  await page.getByLabel('Student number').fill('NDLSIP020');
  await page.getByLabel('Full name').fill('Sipho Ndlovu');
  await pressControl(page, 'Save student');
  await waitForText(page, 'Choose a residence.');
  await capture(page, 'admin-student-invalid');

  await page.getByLabel('Email').fill('ndlsip020@campus.example');
  for (const name of ['Residence', 'Aloe Court', 'Dining plan', 'Full board', 'Save student']) {
    await pressControl(page, name);
  }
  await waitForText(page, 'Link an account');
  await capture(page, 'admin-person-unregistered');

  await pressControl(page, 'Link an account');
  await waitForText(page, '@mail.example');
  await capture(page, 'admin-link-search');
  await pressControl(page, 'Sips Ndlovu');
  await waitForText(page, 'Is this the same person?');
  await capture(page, 'admin-link-confirm');
});
