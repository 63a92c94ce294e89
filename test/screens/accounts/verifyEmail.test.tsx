import { act, screen } from '@testing-library/react-native';
import { RefusalError } from '@skaftin/domain/refusals';
import { ConnectionError } from '@/src/services/connectionError';
import { createEmail, createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { getEmailLinks, openVerificationLink } from '@/test/fixtures/registration';
import { fillStudentRegistration, submitSignIn } from '@/test/support/accountForms';
import { pressButton } from '@/test/support/interactions';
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

test("a failed send stays marked as not sent after I've verified", async () => {
  const student = await createStudent(campus, { emailVerified: false, isLinked: false });
  const phone = await launchApp(campus);
  jest.spyOn(phone.services.auth, 'sendVerificationEmail').mockRejectedValue(new ConnectionError());
  await submitSignIn(student.email, student.password);
  await screen.findByText('Link not sent');

  await pressButton("I've verified");

  await screen.findByText(/^Not verified yet/);
  expect(screen.getByText('Link not sent')).toBeOnTheScreen();
});

test("I've verified opens Home although the users listener has stalled", async () => {
  const email = createEmail();
  const phone = await launchApp(campus);
  jest.spyOn(phone.services.users, 'subscribeToUser').mockReturnValue(() => undefined);
  await fillStudentRegistration(email);
  await pressButton('Create account');
  await screen.findByText(LINK_SENT);
  await openVerificationLink(email);

  await pressButton("I've verified");

  expect(await screen.findByText('Hi, Lerato')).toBeOnTheScreen();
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
