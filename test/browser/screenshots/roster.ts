import { createAdmin, createRosterRow } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import {
  createFileStudent,
  createFileStudents,
  formatRosterCsv,
  importRoster,
} from '@/test/fixtures/roster';

import { openApp, pressControl, waitForText } from '../support/app';
import { capture } from '../support/capture';
import { setNextPickedFile } from '../support/device';
import { delayRequests, failRequests } from '../support/network';
import { test } from '../support/test';

const FILE_NAME = 'Residence list 2027.csv';
const DUPLICATE_EMAIL = 'sndlovu@campus.example';

const STORED_STUDENTS = [
  createFileStudent(901, { studentNumber: 'MKNLER004', fullName: 'Lerato Mokoena' }),
  createFileStudent(902, {
    studentNumber: 'VWSNOM001',
    fullName: 'Nomthandazo Van der Westhuizen-Mahlalela',
  }),
  createFileStudent(903, { studentNumber: 'PTLAIS007', fullName: 'Aisha Patel' }),
  createFileStudent(904, { studentNumber: 'VNTJOH002', fullName: 'Johan Venter' }),
];

const FILE_STUDENTS = [
  { ...STORED_STUDENTS[0], diningPlan: 'Weekday lunch' },
  { ...STORED_STUDENTS[1], residence: 'Aloe Court', cardCode: '6001000902' },
  STORED_STUDENTS[2],
  createFileStudent(905, { diningPlan: 'Half board' }),
  createFileStudent(906, { cardCode: '6.001E+09' }),
  createFileStudent(907, { fullName: 'AndrÃ© du Preez' }),
  createFileStudent(908, { fullName: 'Sizwe Ndlovu', email: DUPLICATE_EMAIL }),
  ...createFileStudents(739),
];

test('import a roster', async ({ page }) => {
  const campus = await createCampus();
  const admin = await createAdmin(campus);
  await importRoster(campus, admin, STORED_STUDENTS);
  await openApp(page, campus, admin);
  await pressControl(page, 'People');

  await pressControl(page, 'Import roster');
  await waitForText(page, 'Columns');
  await capture(page, 'admin-roster-start');

  await setNextPickedFile(page, FILE_NAME, 'Student number,Full name,Residence');
  await pressControl(page, 'Choose a file');
  await waitForText(page, 'missing columns');
  await capture(page, 'admin-roster-refused');

  await setNextPickedFile(page, FILE_NAME, formatRosterCsv(STORED_STUDENTS));
  const releasePreview = await delayRequests(page, 'previewRosterImport');
  await pressControl(page, 'Choose a file');
  await waitForText(page, 'Checking your file');
  await capture(page, 'admin-roster-loading');
  releasePreview();
  await waitForText(page, 'Unchanged 4');
  await capture(page, 'admin-roster-unchanged');

  await setNextPickedFile(page, FILE_NAME, formatRosterCsv(FILE_STUDENTS));
  await pressControl(page, 'Choose another file');
  await waitForText(page, 'Invalid 3');
  await capture(page, 'admin-roster-invalid');
  await pressControl(page, 'Changed');
  await capture(page, 'admin-roster-changed');

  await pressControl(page, 'Remove dining plans');
  await pressControl(page, 'Import 742 students');
  await waitForText(page, 'Import and remove plans');
  await capture(page, 'admin-roster-confirm');

  await createRosterRow(campus, { studentNumber: 'NDLSIP020', email: DUPLICATE_EMAIL });
  const releaseFirstChunk = await delayRequests(page, 'applyRosterImport');
  const firstRequest = page.waitForRequest(/applyRosterImport$/);
  await pressControl(page, 'Import and remove plans');
  await firstRequest;
  const restoreRequests = await failRequests(page, 'applyRosterImport');
  releaseFirstChunk();
  await waitForText(page, 'Import paused');
  await capture(page, 'admin-roster-paused');

  await restoreRequests();
  const releaseOtherChunks = await delayRequests(page, 'applyRosterImport');
  await pressControl(page, 'Continue importing');
  await waitForText(page, 'Keep Skaftin open');
  await capture(page, 'admin-roster-progress');

  releaseOtherChunks();
  await waitForText(page, 'Roster imported');
  await capture(page, 'admin-roster-done');
});
