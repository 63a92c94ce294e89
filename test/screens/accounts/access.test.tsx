import { act, screen } from '@testing-library/react-native';
import { createEmail, createScanner, createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { getEmailLinks } from '@/test/fixtures/registration';
import { submitSignIn } from '@/test/support/accountForms';
import { registerCleanup } from '@/test/support/cleanup';
import { pressButton, typeInto } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';

let campus;
beforeEach(async () => {
  campus = await createCampus();
});

test('a student signs in with a lowercase student number', async () => {
  const student = await createStudent(campus, { studentNumber: 'MKNLER004' });
  await launchApp(campus);

  await submitSignIn(' mknler004 ', student.password);

  expect(await screen.findByText('Hi, Lerato')).toBeOnTheScreen();
});

test('a wrong password shows an error and keeps the email', async () => {
  const { email } = await createStudent(campus);
  await launchApp(campus);

  await submitSignIn(email, 'wrong-password');

  expect(await screen.findByText(/^Those details don't match an account/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Student number or email')).toHaveDisplayValue(email);
});

test.each([
  ['a registered', async () => (await createStudent(campus)).email, 1],
  ['an unknown', async () => createEmail(), 0],
])('Forgot password confirms %s email', async (_title, getEmail, expectedLinkCount) => {
  const email = await getEmail();
  await launchApp(campus);
  await pressButton('Sign in');
  await pressButton('Forgot password?');
  await typeInto('Email', email);

  await pressButton('Send reset link');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  expect(await getEmailLinks(email, 'PASSWORD_RESET')).toHaveLength(expectedLinkCount);
});

test.each([
  ['rejected', 'Account not approved'],
  ['suspended', 'Account suspended'],
])('a %s account can sign out from its own screen', async (status, title) => {
  await launchApp(campus, { account: await createScanner(campus, { status }) });
  await screen.findByText(title);

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Create an account' })).toBeOnTheScreen();
});

test('the saved balance shows before Firebase Auth has finished starting', async () => {
  const student = await createStudent(campus, { balanceCents: 1250 });
  const phone = await launchApp(campus, { account: student });
  await screen.findByText('R12.50');
  delayAuthStartup(phone.device.services.storage);

  await phone.restart();

  expect(await screen.findByText('R12.50')).toBeOnTheScreen();
});

/** Holds Firebase Auth's read of its persisted user until the test has ended. */
function delayAuthStartup(storage) {
  const { getItem } = storage;
  const testEnd = new Promise((resolve) => {
    registerCleanup(async () => await act(async () => resolve()));
  });
  jest.spyOn(storage, 'getItem').mockImplementation(async (key) => {
    if (key.startsWith('firebase:authUser')) await testEnd;
    return getItem(key);
  });
}
