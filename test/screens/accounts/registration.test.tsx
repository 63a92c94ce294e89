import { RefusalError } from '@skaftin/domain/refusals';
import { act, screen } from '@testing-library/react-native';
import { ConnectionError } from '@/src/services/connectionError';
import { createEmail, createLogin, createMerchant, createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { getEmailLinks, getUser, openVerificationLink } from '@/test/fixtures/registration';
import { fillStudentRegistration, submitSignIn } from '@/test/support/accountForms';
import { pressButton, pressElement, typeInto } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';

const LINK_SENT = /^Link sent/;
const RESEND_COUNTDOWN = /^Resend email in \d+ s$/;

let campus;
beforeEach(async () => {
  campus = await createCampus();
});

async function launchUnverifiedStudent() {
  const student = await createStudent(campus, { emailVerified: false, isLinked: false });
  const phone = await launchApp(campus, { account: student });
  await screen.findByText(LINK_SENT);
  return { student, phone };
}

describe('Register', () => {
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

  test('a registered email is refused and the input stays', async () => {
    const { email } = await createStudent(campus);
    await launchApp(campus);
    await fillStudentRegistration(email);

    await pressButton('Create account');

    expect(await screen.findByText(/^That email already has an account/)).toBeOnTheScreen();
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
    jest
      .spyOn(phone.services.auth, 'createLogin')
      .mockImplementationOnce(async (email, password) => {
        await campus.dependencies.auth.createUser({ email, password });
        throw new ConnectionError();
      });
    await fillStudentRegistration(createEmail());
    await pressButton('Create account');
    await screen.findByText('No connection, try again');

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
});

describe('Verify Email', () => {
  test('a restart keeps the resend countdown and sends no second email', async () => {
    const { student, phone } = await launchUnverifiedStudent();

    await phone.restart();

    expect(await screen.findByRole('button', { name: RESEND_COUNTDOWN })).toBeDisabled();
    expect(await getEmailLinks(student.email, 'VERIFY_EMAIL')).toHaveLength(1);
  });

  test('Resend sends another email after 60 s', async () => {
    const { student } = await launchUnverifiedStudent();
    const getRealNow = Date.now;
    const dateSpy = jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + 60_000);

    await pressButton('Resend email').finally(() => dateSpy.mockRestore());

    await screen.findByRole('button', { name: RESEND_COUNTDOWN, busy: false });
    expect(await getEmailLinks(student.email, 'VERIFY_EMAIL')).toHaveLength(2);
  });

  test('a throttled first send is shown, with the resend countdown', async () => {
    const student = await createStudent(campus, { emailVerified: false, isLinked: false });
    const phone = await launchApp(campus);
    jest
      .spyOn(phone.services.auth, 'sendVerificationEmail')
      .mockRejectedValue(new RefusalError('too_many_requests', 'throttled'));

    await submitSignIn(student.email, student.password);

    expect(await screen.findByText("We couldn't send the email")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: RESEND_COUNTDOWN })).toBeDisabled();
  });

  test('returning to the app after opening the link opens Home', async () => {
    const { student, phone } = await launchUnverifiedStudent();
    await act(async () => phone.device.moveToBackground());
    await openVerificationLink(student.email);

    await act(async () => phone.device.moveToForeground());

    expect(await screen.findByText('Hi, Lerato')).toBeOnTheScreen();
  });

  test("verification on another device replaces this device's stale token", async () => {
    const { student } = await launchUnverifiedStudent();
    await openVerificationLink(student.email);
    const identity = { ...student.identity, isEmailVerified: true };

    await campus.call({ identity }, 'confirmRegistration');

    expect(await screen.findByText('R0.00')).toBeOnTheScreen();
  });
});
