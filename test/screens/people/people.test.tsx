import { screen, waitForElementToBeRemoved, within } from '@testing-library/react-native';
import {
  createAdmin,
  createMerchant,
  createRosterRow,
  createStudent,
} from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { createFileStudent, createFileStudents, storeStudents } from '@/test/fixtures/roster';
import {
  pressButton,
  pressElement,
  pressTab,
  scanCode,
  typeInto,
} from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';

async function openPeople(campus) {
  const phone = await launchApp(campus, { account: await createAdmin(campus) });
  await pressTab('People');
  return phone;
}

async function openStudent(options = {}) {
  const campus = await createCampus();
  await createStudent(campus, options);
  const phone = await openPeople(campus);
  await pressButton(/^Lerato Mokoena/);
  return { campus, phone };
}

async function confirmAction(label) {
  await pressButton(label);
  await pressButton(label, within(await screen.findByTestId('action-confirmation')));
}

async function selectOption(fieldLabel, optionLabel) {
  await pressButton(new RegExp(`^${fieldLabel}`));
  await pressElement('radio', optionLabel);
}

test('narrows the list to the search text', async () => {
  const campus = await createCampus();
  await createStudent(campus);
  await openPeople(campus);
  await screen.findByText('Naledi Khumalo');

  await typeInto('Search people', 'mokoena');

  await waitForElementToBeRemoved(() => screen.queryByText('Naledi Khumalo'));
  expect(await screen.findByText('Lerato Mokoena')).toBeOnTheScreen();
});

test('finds a student whose match comes after an empty page', async () => {
  const campus = await createCampus();
  const students = [
    ...createFileStudents(500),
    createFileStudent(501, { fullName: 'Student Zed' }),
  ];
  await storeStudents(campus, students);
  await openPeople(campus);

  await typeInto('Search people', 'student zed');

  expect(await screen.findByText('Student Zed')).toBeOnTheScreen();
});

test("shows a student's plan, balance and recent activity", async () => {
  await openStudent({ balanceCents: 4500 });

  expect(await screen.findByText('Full board')).toBeOnTheScreen();
  expect(screen.getByText('R45.00')).toBeOnTheScreen();
  expect(screen.getByText('+R45.00')).toBeOnTheScreen();
});

test('adds a student and opens their details', async () => {
  await openPeople(await createCampus());
  await pressButton('Add student');
  await typeInto('Student number', ' ndlsip020');
  await typeInto('Full name', 'Sipho Ndlovu');
  await typeInto('Email', 'Sipho@roster.example');
  await selectOption('Residence', 'Aloe Court');
  await selectOption('Dining plan', 'Full board');

  await pressButton('Save student');

  await screen.findByText('Link an account');
  expect(screen.getByText('NDLSIP020')).toBeOnTheScreen();
});

test('shows an edited plan on the details screen', async () => {
  await openStudent();
  await pressElement(/button|link/, 'Edit student');
  await selectOption('Dining plan', 'No dining plan');

  await pressButton('Save student');

  expect(await screen.findByText('None')).toBeOnTheScreen();
});

test('keeps a taken email in the form, with the reason', async () => {
  const { campus } = await openStudent();
  await createRosterRow(campus, { email: 'taken@roster.example' });
  await pressElement(/button|link/, 'Edit student');
  await typeInto('Email', 'taken@roster.example');

  await pressButton('Save student');

  expect(
    await screen.findByHintText('Another student on the roster has this email address.'),
  ).toHaveDisplayValue('taken@roster.example');
});

test('replaces a card with a scanned one', async () => {
  const { phone } = await openStudent();
  await pressButton('Replace card');
  await scanCode(phone, 'A5001009999B');

  await pressButton('Use this card');

  expect(await screen.findByText('5001009999')).toBeOnTheScreen();
});

test('restores a blocked card after a second confirmation', async () => {
  await openStudent({ cardCode: '5001000417' });
  await confirmAction('Block lost card');
  await pressButton('Add a card');
  await pressButton('Type the card code');
  await typeInto('Card code', '5001 000 417');
  await pressButton('Use this card');

  await pressButton('Unblock and use this card');

  expect(await screen.findByText('5001000417')).toBeOnTheScreen();
});

test('links an account to a roster row', async () => {
  const { campus } = await openStudent({ isLinked: false });
  await createRosterRow(campus, { studentNumber: 'MKNLER004' });
  await pressElement(/button|link/, 'Link to the roster');
  await pressButton(/MKNLER004/);

  await pressButton('Link account');

  expect(await screen.findByText('Full board')).toBeOnTheScreen();
});

test('lists a suspension in the audit log', async () => {
  await openStudent();
  await confirmAction('Suspend account');
  await screen.findByText('Reinstate account');
  await pressButton('Back');

  await pressButton('Audit log');

  expect(await screen.findByText('Suspended an account')).toBeOnTheScreen();
});

test('activates an account that was rejected by mistake', async () => {
  const campus = await createCampus();
  await createMerchant(campus, { status: 'rejected' });
  await openPeople(campus);
  await pressButton(/^Kota Corner/);

  await confirmAction('Activate account');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});
