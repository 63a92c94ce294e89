import { screen } from '@testing-library/react-native';
import { createAdmin, createMerchant, createRosterRow } from '../fixtures/accounts';
import { createCampus } from '../fixtures/campus';
import { openVerificationLink } from '../fixtures/registration';
import { fillStudentRegistration } from '../support/accountForms';
import { pressButton } from '../support/interactions';
import { launchApp } from '../support/launchApp';

test('check 1: a new student is held on Verify Email, then sees a zero balance', async () => {
  const campus = await createCampus();
  const { email } = await createRosterRow(campus, { studentNumber: 'MKNLER004' });
  await launchApp(campus);

  await fillStudentRegistration(email);
  await pressButton('Create account');
  await screen.findByText(/^Link sent/);
  await pressButton("I've verified");

  expect(await screen.findByText(/^Not verified yet/)).toBeOnTheScreen();
  expect(screen.getByText('Verify your email')).toBeOnTheScreen();

  await openVerificationLink(email);
  await pressButton("I've verified");

  expect(await screen.findByText('R0.00')).toBeOnTheScreen();
  expect(screen.getByText('Hi, Lerato')).toBeOnTheScreen();
});

async function launchPendingMerchant() {
  const campus = await createCampus();
  const merchant = await createMerchant(campus, { status: 'pending', shopName: 'Green Bowl' });
  const merchantPhone = await launchApp(campus, { account: merchant });
  await screen.findByText('Pending');
  return { campus, merchant, merchantPhone };
}

/** A refresh replaces the `users` listener, here with one that delivers nothing. */
async function stallUserListener(phone) {
  jest.spyOn(phone.services.users, 'subscribeToUser').mockReturnValue(() => undefined);
  await pressButton('Refresh');
  await screen.findByText('Not activated yet.');
}

test('check 2: an admin activates a merchant, and Merchant Home opens', async () => {
  const { campus, merchantPhone } = await launchPendingMerchant();
  await launchApp(campus, { account: await createAdmin(campus) });

  await pressButton('Activate Green Bowl');

  expect(await screen.findByText('Green Bowl is now active.')).toBeOnTheScreen();
  expect(await merchantPhone.screen.findAllByRole('button', { name: 'Charge' })).toHaveLength(1);
});

test('check 2: Refresh opens Merchant Home when the listener missed the activation', async () => {
  const { campus, merchant, merchantPhone } = await launchPendingMerchant();
  await stallUserListener(merchantPhone);
  await campus.call(await createAdmin(campus), 'activateAccount', { userId: merchant.id });

  await pressButton('Refresh');

  expect(await screen.findByRole('button', { name: 'Charge' })).toBeOnTheScreen();
});
