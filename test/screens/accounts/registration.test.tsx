import { screen } from '@testing-library/react-native';
import { RefusalError } from '@skaftin/domain/refusals';
import { ConnectionError } from '@/src/services/connectionError';
import { createEmail, createLogin, createMerchant, createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { getUser } from '@/test/fixtures/registration';
import { fillStudentRegistration } from '@/test/support/accountForms';
import { pressButton, pressElement, typeInto } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';

const LINK_SENT = /^Link sent/;

let campus;
beforeEach(async () => {
  campus = await createCampus();
});

test('an empty form shows an error beside each field', async () => {
  await launchApp(campus);
  await pressButton('Create an account');
  await pressElement('radio', 'Merchant');

  await pressButton('Create account');

  expect(await screen.findByText('Enter a full name.')).toBeOnTheScreen();
  expect(screen.getByText("Enter your shop's name.")).toBeOnTheScreen();
  expect(screen.getByText('Enter an email address.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a password.')).toBeOnTheScreen();
});

test('a student can register with an email and no student number', async () => {
  await launchApp(campus);
  await fillStudentRegistration(createEmail());
  await typeInto('Student number', '');

  await pressButton('Create account');

  expect(await screen.findByText('Verify your email')).toBeOnTheScreen();
});

test('an exhausted sign-up quota suggests another network', async () => {
  const phone = await launchApp(campus);
  jest
    .spyOn(phone.services.auth, 'createLogin')
    .mockRejectedValue(new RefusalError('too_many_requests', 'throttled'));
  await fillStudentRegistration(createEmail());

  await pressButton('Create account');

  expect(await screen.findByText(/on this network. Use mobile data/)).toBeOnTheScreen();
});

test('a registered email is refused and the input stays', async () => {
  const { email } = await createStudent(campus);
  await launchApp(campus);
  await fillStudentRegistration(email);

  await pressButton('Create account');

  expect(await screen.findByHintText(/^That email already has/)).toHaveDisplayValue(email);
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Lerato Mokoena');
});

test('a failure after the login was created keeps the details and shows the error', async () => {
  const phone = await launchApp(campus);
  jest.spyOn(phone.services.callables, 'call').mockRejectedValueOnce(new ConnectionError());
  await fillStudentRegistration(createEmail());

  await pressButton('Create account');

  expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
  expect(screen.getByText('Finish your account')).toBeOnTheScreen();
  expect(screen.getByLabelText('Student number')).toHaveDisplayValue('MKNLER004');
});

test('a retry continues with the login that a lost response had created', async () => {
  const phone = await launchApp(campus);
  jest.spyOn(phone.services.auth, 'createLogin').mockImplementationOnce(async (email, password) => {
    await campus.dependencies.auth.createUser({ email, password });
    throw new ConnectionError();
  });
  await fillStudentRegistration(createEmail());
  await pressButton('Create account');
  await screen.findByText('No connection, try again');

  await pressButton('Create account');

  expect(await screen.findByText(LINK_SENT)).toBeOnTheScreen();
});

test('Verify Email opens although the users listener has stalled', async () => {
  const phone = await launchApp(campus);
  jest.spyOn(phone.services.users, 'subscribeToUser').mockReturnValue(() => undefined);
  await fillStudentRegistration(createEmail());

  await pressButton('Create account');

  expect(await screen.findByText(LINK_SENT)).toBeOnTheScreen();
});

test('an interrupted registration resumes at the next sign-in', async () => {
  const login = await createLogin(campus, { emailVerified: false });
  await launchApp(campus, { account: login });
  await pressElement('radio', 'Scanner');
  await typeInto('Full name', 'Sibongile Dlamini');

  await pressButton('Finish');

  expect(await screen.findByText(LINK_SENT)).toBeOnTheScreen();
  expect(await getUser(campus, login)).toMatchObject({ role: 'scanner', studentNumber: null });
});

test('Start again deletes the account and reopens Register with its details', async () => {
  const merchant = await createMerchant(campus, { status: 'pending' });
  await launchApp(campus, { account: merchant });
  await pressButton('Start again');

  await pressButton('Delete and start again');

  expect(await screen.findByText('Create your account')).toBeOnTheScreen();
  expect(screen.getByLabelText('Shop name')).toHaveDisplayValue('Kota Corner');
  expect(await getUser(campus, merchant)).toBeUndefined();
});

test('Back after Start again opens Welcome', async () => {
  await launchApp(campus, { account: await createMerchant(campus, { status: 'pending' }) });
  await pressButton('Start again');
  await pressButton('Delete and start again');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Create an account' })).toBeOnTheScreen();
});
