import { screen } from '@testing-library/react-native';
import { createAdmin, createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import {
  createFileStudent,
  createFileStudents,
  formatRosterCsv,
  getRosterRow,
  getStudentProfile,
  storeStudents,
} from '@/test/fixtures/roster';
import { createSheet, createWorkbookFile } from '@/test/fixtures/rosterFiles';
import { pressButton, pressElement, pressTab } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';

async function openRosterImport() {
  const campus = await createCampus();
  const admin = await createAdmin(campus);
  const phone = await launchApp(campus, { account: admin });
  await pressTab('People');
  await pressButton('Import roster');
  return { campus, phone };
}

async function chooseFile(phone, content, sizeBytes = undefined) {
  const base64 = Buffer.from(content).toString('base64');
  phone.device.setNextPickedFile({ name: 'Roster 2027', base64, sizeBytes });
  await pressButton('Choose a file');
}

test('imports a workbook', async () => {
  const { campus, phone } = await openRosterImport();
  await chooseFile(phone, createWorkbookFile({ Roster: createSheet() }));

  await pressButton('Import 2 students');

  expect(await screen.findByText('Roster imported')).toBeOnTheScreen();
  expect((await getRosterRow(campus, '0845120')).fullName).toBe("Daniël O'Reilly");
});

test('opens the preview on the invalid rows', async () => {
  const { phone } = await openRosterImport();

  await chooseFile(
    phone,
    formatRosterCsv([createFileStudent(1), createFileStudent(2, { diningPlan: 'Gold' })]),
  );

  expect(await screen.findByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText(/Unknown dining plan "Gold"/)).toBeOnTheScreen();
});

test('has nothing to apply for a file that was already imported', async () => {
  const { campus, phone } = await openRosterImport();
  await storeStudents(campus, createFileStudents(2));

  await chooseFile(phone, formatRosterCsv(createFileStudents(2)));

  expect(await screen.findByRole('button', { name: 'Apply changes' })).toBeDisabled();
});

test('removes the plans of absent students after a confirmation', async () => {
  const { campus, phone } = await openRosterImport();
  const student = await createStudent(campus);
  await chooseFile(phone, formatRosterCsv(createFileStudents(1)));
  await pressElement('switch', 'Remove dining plans');
  await pressButton('Import 1 student');

  await pressButton('Import and remove plans');

  await screen.findByText('Roster imported');
  expect((await getStudentProfile(campus, student)).diningPlanId).toBeNull();
});

test('continues after a lost response and counts each student once', async () => {
  const { phone } = await openRosterImport();
  await chooseFile(phone, formatRosterCsv(createFileStudents(3)));
  phone.dropNextResponse('applyRosterImport');
  await pressButton('Import 3 students');

  await pressButton('Continue importing');

  await screen.findByText('Roster imported');
  expect(screen.getByText('3')).toBeOnTheScreen();
});

test('refuses a file over 10 MB without uploading it', async () => {
  const { phone } = await openRosterImport();

  await chooseFile(phone, '', 10 * 1024 * 1024 + 1);

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(phone.getCallCount('previewRosterImport')).toBe(0);
});

test('shares the template', async () => {
  const { phone } = await openRosterImport();

  await pressButton('Share the template');

  expect(phone.device.sharedFiles).toMatchObject([
    {
      name: 'roster-template.csv',
      text: 'Student number,Full name,Email,Residence,Dining plan,Card code\r\n',
    },
  ]);
});
