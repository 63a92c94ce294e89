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

test('check 2: after an admin activates a merchant, Refresh opens Merchant Home', async () => {
  const campus = await createCampus();
  const merchant = await createMerchant(campus, { status: 'pending', shopName: 'Green Bowl' });
  const merchantPhone = await launchApp(campus, { account: merchant });
  await merchantPhone.screen.findByText('Pending');
  // Without this, the listener would open Merchant Home before Refresh is pressed.
  jest.spyOn(merchantPhone.services.users, 'subscribeToUser').mockReturnValue(() => undefined);
  await pressButton('Refresh', merchantPhone.screen);
  await merchantPhone.screen.findByText('Not activated yet.');
  const adminPhone = await launchApp(campus, { account: await createAdmin(campus) });

  await pressButton('Activate Green Bowl', adminPhone.screen);
  await adminPhone.screen.findByText('Green Bowl is now active.');
  await pressButton('Refresh', merchantPhone.screen);

  expect(await merchantPhone.screen.findByRole('button', { name: 'Charge' })).toBeOnTheScreen();
});
